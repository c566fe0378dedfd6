import { Badge } from '@components/States/Badge'
import { FLOATING_SHADOW } from '@constants/theme'
import { MISSING_DEPTH_CHART_NOTICE } from '@features/Map/Notices/layerNotices'
import { useAnnouncement } from '@hooks/useAnnouncement'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

type MissingChartBadgeProps = { style: StyleProp<ViewStyle> }

export function MissingChartBadge({ style }: MissingChartBadgeProps): ReactNode {
  const { icon, title, tone } = MISSING_DEPTH_CHART_NOTICE
  useAnnouncement(title)

  return (
    <View style={[styles.badge, style]}>
      <Badge icon={icon} label={title} tone={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, boxShadow: FLOATING_SHADOW, pointerEvents: 'none' }
})

import { Badge } from '@components/States/Badge'
import { FLOATING_SHADOW } from '@constants/theme'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

// On a narrow phone, a full label below two banners would cover the user's position.
const LABELS = {
  depthChart: { full: 'Depth chart unavailable', narrow: 'No depth data' },
  zones: { full: 'Fishing zones unavailable', narrow: 'No zone data' }
}

type LayerNoticeProps = { layerName: keyof typeof LABELS; style?: StyleProp<ViewStyle> }

/** Says that a layer which is turned on is missing from the map. */
export function LayerNotice({ layerName, style }: LayerNoticeProps): ReactNode {
  const label = LABELS[layerName][useIsNarrowWindow() ? 'narrow' : 'full']

  return (
    <View style={[styles.notice, style]}>
      <Badge icon={CloudOff} label={label} tone="warning" />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'flex-start', borderRadius: 6, boxShadow: FLOATING_SHADOW, pointerEvents: 'none' }
})

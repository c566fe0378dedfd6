import { Badge } from '@components/States/Badge'
import { FLOATING_SHADOW } from '@constants/theme'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

type LayerNoticeProps = { layerName: string; style?: StyleProp<ViewStyle> }

/** Says that a layer which is turned on is missing from the map. */
export function LayerNotice({ layerName, style }: LayerNoticeProps): ReactNode {
  return (
    <View style={[styles.notice, style]}>
      <Badge icon={CloudOff} label={`${layerName} unavailable`} tone="warning" />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'flex-start', borderRadius: 6, boxShadow: FLOATING_SHADOW, pointerEvents: 'none' }
})

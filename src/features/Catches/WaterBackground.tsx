import { RADIUS } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

type WaterBackgroundProps = { children: ReactNode; style: StyleProp<ViewStyle> }

export function WaterBackground({ children, style }: WaterBackgroundProps): ReactNode {
  const { colors } = useTheme()

  return (
    <View style={[styles.frame, { backgroundColor: colors.primaryTint }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg height="100%" preserveAspectRatio="none" viewBox="0 0 100 100" width="100%">
          <G fill={colors.precipitation} fillOpacity={0.09}>
            <Path d="M0 20Q25 10 50 18T100 14V100H0Z" />
            <Path d="M0 52Q25 62 50 54T100 56V100H0Z" />
            <Path d="M0 84Q25 74 50 82T100 78V100H0Z" />
          </G>
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  frame: { borderRadius: RADIUS.control, justifyContent: 'center', overflow: 'hidden' }
})

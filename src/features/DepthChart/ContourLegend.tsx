import { AppText } from '@components/AppText'
import { FLOATING_SHADOW, RADIUS, SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { CONTOUR_STYLES } from './contourStyles'

type ContourLegendProps = { style: StyleProp<ViewStyle> }

export function ContourLegend({ style }: ContourLegendProps): ReactNode {
  const { colors } = useTheme()

  return (
    <View
      accessible
      aria-label="Depth lines saved on this phone"
      style={[styles.legend, { backgroundColor: colors.surface }, style]}
    >
      {CONTOUR_STYLES.map(({ color, label, width }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[color], height: width }]} />
          <AppText isCompact variant="footnote">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  entry: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  legend: {
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    pointerEvents: 'none'
  },
  swatch: { width: SPACING.md }
})

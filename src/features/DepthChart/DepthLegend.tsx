import { ChartLabel } from '@components/Charts/ChartLabel'
import { SPACING, type Theme } from '@constants/theme'
import type { DepthChart } from '@domain/entities/ChartedDepth'
import { useStyles } from '@hooks/useTheme'
import range from 'lodash/range'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Path, Svg } from 'react-native-svg'

const SWATCH_HEIGHT = 16
const HATCH_WIDTH = 72
const HATCH_PATH = range(0, HATCH_WIDTH + SWATCH_HEIGHT, 6)
  .map(x => `M${x},0l-${SWATCH_HEIGHT},${SWATCH_HEIGHT}`)
  .join('')

type DepthLegendProps = { chart: DepthChart }

export function DepthLegend({ chart: { bands, color, unsurveyedColor } }: DepthLegendProps): ReactNode {
  const styles = useStyles(buildStyles)

  return (
    <View
      accessible
      aria-label="Legend: the stronger the blue, the shallower the water. Hatched water is not surveyed"
      style={styles.legend}
    >
      <View style={styles.scale}>
        <View style={styles.swatches}>
          {bands.map(({ minDepthFt, opacity }) => (
            <View key={minDepthFt} style={[styles.band, { backgroundColor: color, opacity }]} />
          ))}
        </View>
        <View style={styles.labels}>
          {bands.map(({ maxDepthFt, minDepthFt }) => (
            <ChartLabel key={minDepthFt} maxFontSizeMultiplier={1} style={styles.band}>
              {maxDepthFt === null ? `${minDepthFt}+` : minDepthFt}
              {minDepthFt === 0 && ' ft'}
            </ChartLabel>
          ))}
        </View>
      </View>
      <View>
        <View style={styles.swatches}>
          <Svg height={SWATCH_HEIGHT} width={HATCH_WIDTH}>
            <Path d={HATCH_PATH} stroke={unsurveyedColor} />
          </Svg>
        </View>
        <ChartLabel maxFontSizeMultiplier={1}>Not surveyed</ChartLabel>
      </View>
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    band: { flex: 1 },
    labels: { flexDirection: 'row' },
    legend: { flexDirection: 'row', gap: SPACING.sm },
    scale: { flex: 1 },
    swatches: {
      backgroundColor: colors.mapWater,
      borderColor: colors.controlBorder,
      borderRadius: SPACING.xs,
      borderWidth: 1,
      flexDirection: 'row',
      height: SWATCH_HEIGHT,
      marginBottom: 2,
      overflow: 'hidden'
    }
  })

import { ChartLabel } from '@components/Charts/ChartLabel'
import { SPACING } from '@constants/theme'
import type { RadarFramePage } from '@domain/entities/Radar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type RadarLegendProps = { stops: RadarFramePage['legend'] }

export function RadarLegend({ stops }: RadarLegendProps): ReactNode {
  return (
    <View
      accessible
      aria-label="Legend: blue is light rain, yellow is moderate, red and pink are heavy"
      style={styles.legend}
    >
      <ChartLabel>Light</ChartLabel>
      <View style={styles.scale}>
        {stops.map(({ color }) => (
          <View key={color} style={[styles.stop, { backgroundColor: color }]} />
        ))}
      </View>
      <ChartLabel>Heavy</ChartLabel>
    </View>
  )
}

const styles = StyleSheet.create({
  legend: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: SPACING.xs, marginRight: SPACING.md },
  scale: { borderRadius: 4, flexDirection: 'row', flexGrow: 1, overflow: 'hidden' },
  stop: { flexGrow: 1, height: 8, width: 6 }
})

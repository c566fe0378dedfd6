import { SPACING, type ColorName } from '@constants/theme'
import type { LocalTime } from '@domain/entities/LocalTime'
import { formatHour } from '@domain/formatting/formatLocalTime'
import { useLayoutSize } from '@hooks/useLayoutSize'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Scrubber } from '../Fields/Scrubber'
import type { Domain } from './chartGeometry'
import { ChartLabel } from './ChartLabel'
import { HourAxis } from './HourAxis'
import { HourlyPlot, type HourlySeries } from './HourlyPlot'

export type HourlyChartRow = {
  domain: Domain
  height: number
  label: string
  /** The text for each hour, shown beside `label` while that hour is selected. */
  readouts: string[]
  series: HourlySeries[]
}

/** Shades the hours from `startIndex` up to, but not including, `endIndex` in every row. Only its top has a border. */
export type HourlyChartBand = { borderColor?: ColorName; color: ColorName; endIndex: number; startIndex: number }

type HourlyChartProps = {
  bands?: HourlyChartBand[]
  /** Consecutive hours. A day on which the clocks change has 23 or 25. */
  hourStarts: LocalTime[]
  label: string
  onSelect: (index: number) => void
  rows: HourlyChartRow[]
  selectedIndex: number
}

/** Rows of plots over one time axis, with one cursor that scrubs them all. */
export function HourlyChart({
  bands = [],
  hourStarts,
  label,
  onSelect,
  rows,
  selectedIndex
}: HourlyChartProps): ReactNode {
  const { colors } = useTheme()
  const { onLayout, width } = useLayoutSize()
  const hourCount = hourStarts.length
  const selectedStart = hourStarts[selectedIndex]
  const rowTexts = rows.map(row => `${row.label} ${row.readouts[selectedIndex]}`)

  return (
    <Scrubber
      itemCount={hourCount}
      label={label}
      onSelect={onSelect}
      selectedIndex={selectedIndex}
      valueText={[selectedStart && formatHour(selectedStart), ...rowTexts].join('. ')}
    >
      <View onLayout={onLayout}>
        {bands.map(({ borderColor, color, endIndex, startIndex }) => (
          <View
            key={`${color}:${startIndex}`}
            style={[
              styles.band,
              borderColor && { borderColor: colors[borderColor], borderTopWidth: 3 },
              {
                backgroundColor: colors[color],
                left: (startIndex * width) / hourCount,
                width: ((endIndex - startIndex) * width) / hourCount
              }
            ]}
          />
        ))}
        {rows.map(({ label: rowLabel, readouts, ...plotProps }) => (
          <View key={rowLabel}>
            <View style={styles.rowHeader}>
              <ChartLabel style={styles.rowLabel} variant="caption">
                {rowLabel}
              </ChartLabel>
              <ChartLabel color="text" variant="captionStrong">
                {readouts[selectedIndex]}
              </ChartLabel>
            </View>
            <HourlyPlot {...plotProps} hourCount={hourCount} selectedIndex={selectedIndex} width={width} />
          </View>
        ))}
      </View>
      <HourAxis hourStarts={hourStarts} selectedIndex={selectedIndex} width={width} />
    </Scrubber>
  )
}

const styles = StyleSheet.create({
  band: { borderRadius: SPACING.xs, bottom: 0, position: 'absolute', top: 0 },
  rowHeader: {
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    paddingBottom: 2,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm
  },
  rowLabel: { flexShrink: 1 }
})

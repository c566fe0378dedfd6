import { SPACING, type Theme } from '@constants/theme'
import type { LocalTime } from '@domain/entities/LocalTime'
import { formatHour } from '@domain/formatting/formatLocalTime'
import { useLayoutSize } from '@hooks/useLayoutSize'
import { useStyles } from '@hooks/useTheme'
import type { IndexRun } from '@utils/findIndexRuns'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Scrubber } from '../Fields/Scrubber'
import type { Domain } from './chartGeometry'
import { ChartLabel } from './ChartLabel'
import { HourAxis } from './HourAxis'
import { getRunBounds } from './hourlyGeometry'
import { HourlyPlot, type HourlyChartBand, type HourlySeries } from './HourlyPlot'

export type HourlyChartRow = {
  domain: Domain
  height: number
  label: string
  /** The text for each hour, shown beside `label` while that hour is selected. */
  readouts: string[]
  series: HourlySeries[]
}

type HourlyChartProps = {
  bands: HourlyChartBand[]
  /** These hours get one green box around all rows. */
  highlightedRun?: IndexRun
  /** Consecutive hours. A day on which the clocks change has 23 or 25. */
  hourStarts: LocalTime[]
  label: string
  onSelect: (index: number) => void
  rows: HourlyChartRow[]
  selectedIndex: number
}

/** Rows of plots over one time axis, with one cursor that scrubs them all. */
export function HourlyChart({
  bands,
  highlightedRun,
  hourStarts,
  label,
  onSelect,
  rows,
  selectedIndex
}: HourlyChartProps): ReactNode {
  const styles = useStyles(buildStyles)
  const { onLayout, width } = useLayoutSize()
  const hourCount = hourStarts.length
  const highlightBounds = highlightedRun && getRunBounds(highlightedRun, hourCount, width)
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
        {rows.map(({ label: rowLabel, readouts, ...plotProps }) => (
          <Fragment key={rowLabel}>
            <View style={styles.rowHeader}>
              <ChartLabel style={[styles.rowText, styles.rowLabel]} variant="caption">
                {rowLabel}
              </ChartLabel>
              <ChartLabel color="text" style={styles.rowText} variant="captionStrong">
                {readouts[selectedIndex]}
              </ChartLabel>
            </View>
            <HourlyPlot
              {...plotProps}
              bands={bands}
              hourCount={hourCount}
              selectedIndex={selectedIndex}
              width={width}
            />
          </Fragment>
        ))}
        {highlightBounds && (
          <>
            <View style={[styles.highlight, styles.highlightOutline, highlightBounds]} />
            <View style={[styles.highlight, styles.highlightTint, highlightBounds]} />
          </>
        )}
      </View>
      <HourAxis hourStarts={hourStarts} selectedIndex={selectedIndex} width={width} />
    </Scrubber>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    highlight: { borderRadius: SPACING.xs, bottom: -2, pointerEvents: 'none', position: 'absolute', top: 0 },
    highlightOutline: { borderColor: colors.fishingExcellent, borderWidth: 1, zIndex: 1 },
    highlightTint: { backgroundColor: colors.bestWindow, zIndex: 3 },
    rowHeader: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingBottom: 2,
      paddingHorizontal: 2,
      paddingTop: SPACING.sm,
      zIndex: 2
    },
    rowLabel: { flexShrink: 1 },
    // By `zIndex`, this background masks the outline where it would cross the text, but not the tint.
    rowText: { backgroundColor: colors.surface, paddingHorizontal: 3 }
  })

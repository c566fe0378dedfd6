import { FONT_FAMILY, SPACING, type ColorName } from '@constants/theme'
import { getLocalHour, type LocalTime } from '@domain/entities/LocalTime'
import { formatHour } from '@domain/formatting/formatLocalTime'
import { useLayoutSize } from '@hooks/useLayoutSize'
import { useTheme } from '@hooks/useTheme'
import clamp from 'lodash/clamp'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Scrubber } from '../Fields/Scrubber'
import type { Domain } from './chartGeometry'
import { ChartLabel } from './ChartLabel'
import { getHourCenterX, HourlyPlot, type HourlySeries } from './HourlyPlot'

const AXIS_LABEL_WIDTH = 48
const AXIS_LABEL_OVERHANG = 8
const MIN_AXIS_LABEL_DISTANCE = 40
const MAX_AXIS_LABEL_COUNT = 5
const AXIS_STEPS_HOURS = [1, 2, 3, 6, 12]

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
              <ChartLabel variant="caption">{rowLabel}</ChartLabel>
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

type HourAxisProps = { hourStarts: LocalTime[]; selectedIndex: number; width: number }

function HourAxis({ hourStarts, selectedIndex, width }: HourAxisProps): ReactNode {
  const stepHours = AXIS_STEPS_HOURS.find(step => hourStarts.length / step <= MAX_AXIS_LABEL_COUNT) ?? 24

  function getLabelLeft(index: number): number {
    const left = getHourCenterX(index, hourStarts.length, width) - AXIS_LABEL_WIDTH / 2

    return clamp(left, -AXIS_LABEL_OVERHANG, width - AXIS_LABEL_WIDTH + AXIS_LABEL_OVERHANG)
  }

  function isLabelShown(start: LocalTime, index: number): boolean {
    const isClearOfCursor = Math.abs(getLabelLeft(index) - getLabelLeft(selectedIndex)) >= MIN_AXIS_LABEL_DISTANCE

    return index === selectedIndex || (getLocalHour(start) % stepHours === 0 && isClearOfCursor)
  }

  return (
    <View style={styles.axis}>
      {hourStarts.map(
        (start, index) =>
          isLabelShown(start, index) && (
            <ChartLabel
              color={index === selectedIndex ? 'text' : 'textMuted'}
              isCentered
              key={start.utc}
              style={[styles.axisLabel, index === selectedIndex && styles.cursorLabel, { left: getLabelLeft(index) }]}
            >
              {formatHour(start)}
            </ChartLabel>
          )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  axis: { height: 24 },
  axisLabel: { position: 'absolute', top: SPACING.xs, width: AXIS_LABEL_WIDTH },
  band: { borderRadius: SPACING.xs, bottom: 0, position: 'absolute', top: 0 },
  cursorLabel: { fontFamily: FONT_FAMILY.bold },
  rowHeader: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: 2,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm
  }
})

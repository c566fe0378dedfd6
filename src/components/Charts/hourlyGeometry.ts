import { getLocalHour, type LocalTime } from '@domain/entities/LocalTime'
import type { IndexRun } from '@utils/findIndexRuns'
import clamp from 'lodash/clamp'
import { createScale, PLOT_INSET, type ChartPoint, type Domain } from './chartGeometry'

export const AXIS_LABEL_WIDTH = 48

const AXIS_LABEL_OVERHANG = 8
const MIN_AXIS_LABEL_DISTANCE = 44
const MAX_AXIS_LABEL_COUNT = 5
const AXIS_STEPS_HOURS = [1, 2, 3, 6, 12]

export type PlotFrame = { domain: Domain; height: number; width: number }

type HorizontalBounds = { left: number; width: number }

type AxisLabel = { isSelected: boolean; left: number; start: LocalTime }

export function getHourCenterX(index: number, hourCount: number, width: number): number {
  return ((index + 0.5) * width) / hourCount
}

export function getRunBounds({ endIndex, startIndex }: IndexRun, hourCount: number, width: number): HorizontalBounds {
  return { left: (startIndex * width) / hourCount, width: ((endIndex - startIndex) * width) / hourCount }
}

export function getHourlyPoints(
  values: (number | null)[],
  { domain, height, width }: PlotFrame
): (ChartPoint | null)[] {
  // A scale that starts at zero starts on the baseline.
  const getY = createScale(domain, domain.min === 0 ? height : height - PLOT_INSET, PLOT_INSET)

  return values.map((value, index) =>
    value === null ? null : { x: getHourCenterX(index, values.length, width), y: getY(value) }
  )
}

/** The selected hour, and evenly spaced hours whose labels do not overlap its label. */
export function listAxisLabels(hourStarts: LocalTime[], selectedIndex: number, width: number): AxisLabel[] {
  const stepHours = AXIS_STEPS_HOURS.find(step => hourStarts.length / step <= MAX_AXIS_LABEL_COUNT) ?? 24
  const selectedLeft = getLabelLeft(selectedIndex, hourStarts.length, width)

  return hourStarts
    .map((start, index) => ({
      isSelected: index === selectedIndex,
      left: getLabelLeft(index, hourStarts.length, width),
      start
    }))
    .filter(
      ({ isSelected, left, start }) =>
        isSelected ||
        (getLocalHour(start) % stepHours === 0 && Math.abs(left - selectedLeft) >= MIN_AXIS_LABEL_DISTANCE)
    )
}

function getLabelLeft(index: number, hourCount: number, width: number): number {
  const left = getHourCenterX(index, hourCount, width) - AXIS_LABEL_WIDTH / 2

  return clamp(left, -AXIS_LABEL_OVERHANG, width - AXIS_LABEL_WIDTH + AXIS_LABEL_OVERHANG)
}

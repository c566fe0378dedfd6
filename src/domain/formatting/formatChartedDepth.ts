import { offsetDepthRange, type ChartedDepth, type DepthChart, type DepthRange } from '@domain/entities/ChartedDepth'
import { formatFeet } from './formatLevel'

export type DepthText = { detail: string; figure: string; suffix?: string }

/** `levelOffsetFt` is the lake's height above the chart's reference level, or null if it is not known for today. */
export function formatChartedDepth(
  { coverage, maxDepthFt, minDepthFt }: ChartedDepth,
  levelOffsetFt: number | null
): DepthText {
  if (minDepthFt === null || maxDepthFt === null) {
    return coverage === 'land'
      ? { detail: 'The chart shows land here.', figure: 'Shore' }
      : { detail: 'The survey missed this water. It may be shallow.', figure: 'Not surveyed' }
  }

  const chartedText = formatDepthRange({ maxDepthFt, minDepthFt })
  if (levelOffsetFt === null) {
    return { detail: 'Not adjusted to today’s lake level.', figure: chartedText, suffix: 'charted' }
  }

  const currentRange = offsetDepthRange({ maxDepthFt, minDepthFt }, levelOffsetFt)
  const detail = `Charted ${chartedText} · ${formatLevelOffset(levelOffsetFt)}`
  if (currentRange.maxDepthFt <= 0) {
    return { detail, figure: 'Likely dry', suffix: 'today' }
  }

  return {
    detail,
    figure: formatDepthRange(currentRange),
    suffix: currentRange.minDepthFt < 0 ? 'today, may be dry' : 'today'
  }
}

export function formatChartSource({ referenceLevelFt, source }: DepthChart): string {
  const levelText =
    referenceLevelFt === null ? 'an unknown lake level' : `a lake level of ${formatFeet(referenceLevelFt)}`

  return `Depths in feet at ${levelText}.\nSource: ${source}.`
}

function formatDepthRange({ maxDepthFt, minDepthFt }: DepthRange): string {
  return `${Math.max(minDepthFt, 0)}–${maxDepthFt} ft`
}

function formatLevelOffset(offsetFt: number): string {
  return offsetFt === 0
    ? 'lake at chart level'
    : `lake ${formatFeet(Math.abs(offsetFt))} ${offsetFt < 0 ? 'lower' : 'higher'}`
}

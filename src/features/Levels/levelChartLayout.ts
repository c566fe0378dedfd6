import { createScale, getFittedDomain, PLOT_INSET, type ChartPoint } from '@components/Charts/chartGeometry'
import { LEVEL_HISTORY_MS, type LevelPoint } from '@domain/entities/LakeLevel'
import { getTimestampMs } from '@domain/entities/LocalTime'

const MIN_LEVEL_SPAN_FT = 2
const POOL_LABEL_HEIGHT = 18
const POOL_LABEL_GAP = 2
const MAX_CONNECTED_INTERVAL_MS = 48 * 3_600_000

export type LevelChartInput = {
  height: number
  normalPoolFt: number | null
  now: Date
  points: LevelPoint[]
  width: number
}

type LevelChartLayout = {
  /** One for each reading. */
  chartPoints: ChartPoint[]
  /** `chartPoints`, with a null for each outage of the gauge. */
  linePoints: (ChartPoint | null)[]
  normalPool: { labelTop: number; y: number } | null
}

/** The time axis ends at `now`, so the line of a stalled gauge stops short. */
export function buildLevelChartLayout({ height, normalPoolFt, now, points, width }: LevelChartInput): LevelChartLayout {
  const timeDomain = { max: now.getTime(), min: now.getTime() - LEVEL_HISTORY_MS }
  const levelDomain = getFittedDomain([normalPoolFt, ...points.map(point => point.levelFt)], MIN_LEVEL_SPAN_FT)
  // The label takes the side of the normal pool's line that the latest level leaves free.
  const isLabelAbove = normalPoolFt === null || (points.at(-1)?.levelFt ?? 0) <= normalPoolFt
  const getX = createScale(timeDomain, PLOT_INSET, width - PLOT_INSET)
  const getY = isLabelAbove
    ? createScale(levelDomain, height - PLOT_INSET, POOL_LABEL_HEIGHT)
    : createScale(levelDomain, height - POOL_LABEL_HEIGHT, PLOT_INSET)
  const labelOffset = isLabelAbove ? -POOL_LABEL_HEIGHT : POOL_LABEL_GAP
  const chartPoints = points.map(({ levelFt, readAt }) => ({ x: getX(getTimestampMs(readAt)), y: getY(levelFt) }))

  return {
    chartPoints,
    linePoints: chartPoints.flatMap((point, index) => (isAfterOutage(points, index) ? [null, point] : [point])),
    normalPool: normalPoolFt === null ? null : { labelTop: getY(normalPoolFt) + labelOffset, y: getY(normalPoolFt) }
  }
}

/** The index of the reading nearest to `ratio` of the time axis, which runs from 0 to 1. */
export function findNearestPointIndex(points: LevelPoint[], ratio: number, now: Date): number {
  const timestampMs = now.getTime() - (1 - ratio) * LEVEL_HISTORY_MS
  const intervalsMs = points.map(point => Math.abs(getTimestampMs(point.readAt) - timestampMs))

  return intervalsMs.indexOf(Math.min(...intervalsMs))
}

function isAfterOutage(points: LevelPoint[], index: number): boolean {
  const point = points[index]
  const previous = points[index - 1]

  return (
    point !== undefined &&
    previous !== undefined &&
    getTimestampMs(point.readAt) - getTimestampMs(previous.readAt) > MAX_CONNECTED_INTERVAL_MS
  )
}

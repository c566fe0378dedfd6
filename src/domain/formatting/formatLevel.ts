import type { LevelChange, LevelPoint, LevelReading } from '@domain/entities/LakeLevel'
import { formatAge } from '@utils/formatAge'
import { formatDepth } from './formatHazard'
import { formatMonthDay } from './formatLocalTime'

// Smaller differences round to 0.0 ft.
const MIN_SHOWN_DIFFERENCE_FT = 0.05

export function formatFeet(feet: number): string {
  return `${feet.toLocaleString('en-US', { maximumFractionDigits: 1, minimumFractionDigits: 1 })} ft`
}

/** The level against normal pool, as "3.2 ft" and "low", or the gauge's own value for a lake without a normal pool. */
export function formatLevelHeadline({ differenceFromNormalPoolFt, levelFt }: LevelReading): {
  figure: string
  suffix: string
} {
  if (differenceFromNormalPoolFt === null) {
    return { figure: formatFeet(levelFt), suffix: 'level' }
  }
  if (Math.abs(differenceFromNormalPoolFt) < MIN_SHOWN_DIFFERENCE_FT) {
    return { figure: 'Normal', suffix: 'pool' }
  }

  return {
    figure: formatFeet(Math.abs(differenceFromNormalPoolFt)),
    suffix: differenceFromNormalPoolFt < 0 ? 'low' : 'high'
  }
}

/** "USGS · updated 25 minutes ago". */
export function formatReadingSource({ isManual, readAt, source }: LevelReading, now: Date): string {
  return `${isManual ? `Manual reading by ${source}` : source} · updated ${formatAge(readAt.utc, now)}`
}

/** The text equivalent of the 30-day chart. */
export function formatLevelTrend(points: LevelPoint[]): string {
  const [firstPoint, ...laterPoints] = points
  const lastPoint = laterPoints.at(-1)
  if (!firstPoint || !lastPoint) {
    return 'There are too few readings in the last 30 days to show a trend.'
  }

  const levelsFt = points.map(point => point.levelFt)
  const changeFt = lastPoint.levelFt - firstPoint.levelFt
  const directionText = `${changeFt < 0 ? 'Down' : 'Up'} ${formatFeet(Math.abs(changeFt))}`
  const changeText = Math.abs(changeFt) < MIN_SHOWN_DIFFERENCE_FT ? 'No net change' : directionText
  const rangeText = `Low ${formatFeet(Math.min(...levelsFt))}, high ${formatFeet(Math.max(...levelsFt))}`

  return `${changeText} since ${formatMonthDay(firstPoint.readAt)}.\n${rangeText}.`
}

/** "The lake is 1.4 ft lower than when this was reported". A stale reading is worded in the past tense. */
export function formatLevelChange({ changeFt, isStale }: LevelChange): string {
  const subject = isStale ? 'At its last reading, the lake was' : 'The lake is'

  return Math.abs(changeFt) < MIN_SHOWN_DIFFERENCE_FT
    ? `${subject} at the same level as when this was reported`
    : `${subject} ${formatFeet(Math.abs(changeFt))} ${changeFt < 0 ? 'lower' : 'higher'} than when this was reported`
}

/** Today's depth of a hazard that was reported at `depthFt`, with the age of the reading behind it. */
export function formatDepthEstimate(
  { estimatedDepthFt, isStale, reading }: LevelChange,
  depthFt: number | null,
  now: Date
): string {
  const readingText = `Level read ${formatAge(reading.readAt.utc, now)}`
  if (depthFt === null || estimatedDepthFt === null) {
    return isStale ? `${readingText}, so it may be out of date.` : `${readingText}.`
  }

  return `It was ${formatDepth(depthFt)} then, so about ${formatDepth(estimatedDepthFt)} now. ${readingText}.`
}

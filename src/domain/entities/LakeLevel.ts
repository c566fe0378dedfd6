import type { ApiSchemas } from '@/types/api'
import round from 'lodash/round'
import type { LocalHazard } from './Hazard'
import { getTimestampMs } from './LocalTime'

export type LakeLevels = ApiSchemas['LakeLevels']
export type LevelPoint = ApiSchemas['LevelPoint']
export type LevelReading = ApiSchemas['LevelReading']

export const LEVEL_HISTORY_MS = 30 * 86_400_000

const SIGNIFICANT_CHANGE_FT = 1

/** How the lake has moved between a hazard's report and `reading`. */
export type LevelChange = {
  /** Positive when the lake has risen. */
  changeFt: number
  /** Null without a reported depth, and while the reading is stale. */
  estimatedDepthFt: number | null
  isStale: boolean
  reading: LevelReading
}

export function isReadingStale(reading: LevelReading, now: Date): boolean {
  return now.getTime() > Date.parse(reading.staleAt)
}

/** Low water exposes hazards and high water hides them, so both directions count. */
export function isFarFromNormalPool({ differenceFromNormalPoolFt }: LevelReading): boolean {
  return Math.abs(differenceFromNormalPoolFt ?? 0) >= SIGNIFICANT_CHANGE_FT
}

/** The points of the 30 days before `now`. A cached series starts earlier. */
export function listRecentLevels({ series }: LakeLevels, now: Date): LevelPoint[] {
  return series.filter(point => getTimestampMs(point.readAt) >= now.getTime() - LEVEL_HISTORY_MS)
}

export function getLevelChange(
  {
    depthFt,
    levelFtAtDepth = null,
    levelFtAtReport = null
  }: Pick<LocalHazard, 'depthFt' | 'levelFtAtDepth' | 'levelFtAtReport'>,
  reading: LevelReading,
  now: Date
): LevelChange | null {
  if (levelFtAtReport === null) {
    return null
  }

  const changeFt = round(reading.levelFt - levelFtAtReport, 2)
  const isStale = isReadingStale(reading, now)

  return {
    changeFt,
    estimatedDepthFt:
      depthFt === null || levelFtAtDepth === null || isStale
        ? null
        : round(depthFt + reading.levelFt - levelFtAtDepth, 2),
    isStale,
    reading
  }
}

export function isChangeSignificant({ changeFt }: LevelChange): boolean {
  return Math.abs(changeFt) >= SIGNIFICANT_CHANGE_FT
}

/** Whether the lake has risen enough to cover a hazard that was visible when it was reported. */
export function canRiseHideHazard({ changeFt }: LevelChange): boolean {
  return changeFt >= SIGNIFICANT_CHANGE_FT
}

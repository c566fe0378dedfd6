import type { FishingFactor, FishingRating, FishingWindow } from '@domain/entities/Fishing'
import { getLocalDate, getWallClock, hasTimePassed } from '@domain/entities/LocalTime'
import type { SpeedUnit } from '@domain/entities/Settings'
import { formatRemainingTimeRange } from './formatLocalTime'
import { CLARITY_NAMES, formatPercent, formatSpeed } from './formatWeather'

export const RATING_NAMES: Record<FishingRating, string> = {
  excellent: 'Excellent',
  fair: 'Fair',
  good: 'Good',
  poor: 'Poor'
}

const WIND_STRENGTH_NAMES = { calm: 'Too calm', light: 'Light wind', strong: 'Too windy' }

export function formatFactor(factor: FishingFactor, speedUnit: SpeedUnit): string {
  switch (factor.kind) {
    case 'pressure':
      return `Pressure ${factor.trend ?? 'trend unknown'}`
    case 'wind':
      return factor.strength
        ? `${WIND_STRENGTH_NAMES[factor.strength]}, ${formatSpeed(factor.windSpeedMps, speedUnit)}`
        : 'Wind unknown'
    case 'sun':
      return factor.event ? `Near ${factor.event}` : 'Not near sunrise or sunset'
    case 'cloud':
      return `Cloud cover ${factor.cloudCoverPercent === null ? 'unknown' : formatPercent(factor.cloudCoverPercent)}`
    case 'clarity':
      return factor.clarity ? `${CLARITY_NAMES[factor.clarity]} water` : 'Water clarity unknown'
  }
}

/** "7 – 9 PM · Good". A future window that does not start on `date` gets its weekday. */
export function formatFishingWindow(fishingWindow: FishingWindow, date: string, now: Date): string {
  const { rating, start } = fishingWindow
  const text = `${formatRemainingTimeRange(fishingWindow, now)} · ${RATING_NAMES[rating]}`

  return hasTimePassed(start, now) || getLocalDate(start) === date
    ? text
    : `${getWallClock(start).format('ddd')} ${text}`
}

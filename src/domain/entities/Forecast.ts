import type { ApiSchemas } from '@/types/api'
import maxBy from 'lodash/maxBy'
import { getTimestampMs, hasTimePassed, isRangeWithin } from './LocalTime'

export type Forecast = ApiSchemas['Forecast']
export type ForecastDay = ApiSchemas['ForecastDay']
export type ForecastHour = ApiSchemas['ForecastHour']
export type DetailedForecastDay = ApiSchemas['DetailedForecastDay']
export type DetailedForecastHour = ApiSchemas['DetailedForecastHour']
export type WeatherCaution = ApiSchemas['WeatherCaution']
export type CautionPeriod = Omit<WeatherCaution, 'showFrom'>
export type WeatherCondition = ApiSchemas['WeatherCondition']

/** A forecast without its past. It has at least one hour. */
export type RemainingForecast = Forecast & { hours: [ForecastHour, ...ForecastHour[]] }

const HOUR_MS = 3_600_000
export const BASIC_HOUR_COUNT = 24
// Twice the lifetime of the server's cache.
const MAX_CURRENT_FORECAST_AGE_MS = HOUR_MS

// Most severe first.
const ADVERSE_CONDITIONS: WeatherCondition[] = ['thunderstorm', 'freezing_rain', 'snow', 'rain', 'drizzle', 'fog']
const SKY_CONDITIONS: WeatherCondition[] = ['overcast', 'partly_cloudy', 'clear']

/** Drops the hours and days that have ended, and the Pro fields unless `isPro`. Returns null when no hour is left. */
export function getRemainingForecast(forecast: Forecast, now: Date, isPro: boolean): RemainingForecast | null {
  const detailedDays =
    isPro && forecast.detailedDays
      ? forecast.detailedDays
          .map(day => ({ ...day, hours: listRemainingHours(day.hours, now) }))
          .filter(day => day.hours.length > 0)
      : null
  // The detailed days reach further, so a cached Pro forecast still has 24 hours after days without a signal.
  const hours = detailedDays?.flatMap(day => day.hours) ?? listRemainingHours(forecast.hours, now)
  const days = detailedDays ?? forecast.days.filter(day => getTimestampMs(day.end) > now.getTime())
  const [firstHour, ...laterHours] = hours.slice(0, BASIC_HOUR_COUNT)

  return firstHour ? { ...forecast, days, detailedDays, hours: [firstHour, ...laterHours] } : null
}

export function listRemainingHours<Hour extends Pick<ForecastHour, 'start'>>(hours: Hour[], now: Date): Hour[] {
  return hours.filter(hour => getTimestampMs(hour.start) + HOUR_MS > now.getTime())
}

export function isCurrentHour({ start }: Pick<ForecastHour, 'start'>, now: Date): boolean {
  const elapsedMs = now.getTime() - getTimestampMs(start)

  return elapsedMs >= 0 && elapsedMs < HOUR_MS
}

export function isForecastOutdated(forecast: Pick<Forecast, 'fetchedAt' | 'isFallback'>, now: Date): boolean {
  return forecast.isFallback || now.getTime() - getTimestampMs(forecast.fetchedAt) > MAX_CURRENT_FORECAST_AGE_MS
}

/** The remaining cautions that are near enough to be shown as current. */
export function findCurrentCautions(cautions: WeatherCaution[], now: Date): WeatherCaution[] {
  const nearCautions = cautions.filter(({ showFrom }) => Date.parse(showFrom) <= now.getTime())

  return findRemainingCautions(nearCautions, now)
}

/**
 * Returns the unended `cautions`, which are most important first, without each one that lies within an earlier entry.
 * Leaving out any other would present the end of a caution as an all-clear.
 */
export function findRemainingCautions(cautions: WeatherCaution[], now: Date): WeatherCaution[] {
  return cautions.filter(
    (caution, index) =>
      !hasTimePassed(caution.end, now) && !cautions.slice(0, index).some(other => isRangeWithin(caution, other))
  )
}

export function hasWindCaution({ cautionKinds }: ForecastHour): boolean {
  return cautionKinds.includes('wind') || cautionKinds.includes('gusts')
}

/** The worst weather of `hours`, or else their most frequent sky. An unknown hour rules out calling them fair. */
export function getOverallCondition(hours: ForecastHour[]): WeatherCondition | null {
  const countHours = (condition: WeatherCondition | null): number =>
    hours.filter(hour => hour.condition === condition).length
  const skyCondition = countHours(null) > 0 ? undefined : maxBy(SKY_CONDITIONS, countHours)

  return ADVERSE_CONDITIONS.find(condition => countHours(condition) > 0) ?? skyCondition ?? null
}

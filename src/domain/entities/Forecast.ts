import type { ApiSchemas } from '@/types/api'
import maxBy from 'lodash/maxBy'
import { getTimestampMs } from './LocalTime'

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
const BASIC_HOUR_COUNT = 24
// Twice the lifetime of the server's cache.
const MAX_CURRENT_FORECAST_AGE_MS = HOUR_MS

// Most severe first.
const ADVERSE_CONDITIONS: WeatherCondition[] = ['thunderstorm', 'freezing_rain', 'snow', 'rain', 'drizzle', 'fog']
const SKY_CONDITIONS: WeatherCondition[] = ['overcast', 'partly_cloudy', 'clear']

/** Drops the hours and days that have ended, and the Pro fields unless `isPro`. Returns null when no hour is left. */
export function getRemainingForecast(forecast: Forecast, now: Date, isPro: boolean): RemainingForecast | null {
  const isHourRemaining = (hour: ForecastHour): boolean => getTimestampMs(hour.start) + HOUR_MS > now.getTime()
  const detailedDays =
    isPro && forecast.detailedDays
      ? forecast.detailedDays
          .map(day => ({ ...day, hours: day.hours.filter(isHourRemaining) }))
          .filter(day => day.hours.length > 0)
      : null
  // The detailed days reach further, so a cached Pro forecast still has 24 hours after days without a signal.
  const hours = detailedDays?.flatMap(day => day.hours) ?? forecast.hours.filter(isHourRemaining)
  const days = detailedDays ?? forecast.days.filter(day => getTimestampMs(day.end) > now.getTime())
  const [firstHour, ...laterHours] = hours.slice(0, BASIC_HOUR_COUNT)

  return firstHour ? { ...forecast, days, detailedDays, hours: [firstHour, ...laterHours] } : null
}

export function isCurrentHour({ start }: Pick<ForecastHour, 'start'>, now: Date): boolean {
  const elapsedMs = now.getTime() - getTimestampMs(start)

  return elapsedMs >= 0 && elapsedMs < HOUR_MS
}

export function isForecastOutdated(forecast: Pick<Forecast, 'fetchedAt' | 'isFallback'>, now: Date): boolean {
  return forecast.isFallback || now.getTime() - getTimestampMs(forecast.fetchedAt) > MAX_CURRENT_FORECAST_AGE_MS
}

/** Returns the most important current caution, then each lesser one that starts before all those listed ahead of it. */
export function findCurrentCautions(cautions: WeatherCaution[], now: Date): WeatherCaution[] {
  return cautions
    .filter(({ end, showFrom }) => Date.parse(showFrom) <= now.getTime() && now.getTime() < getTimestampMs(end))
    .filter(({ start }, index, currentCautions) =>
      currentCautions.slice(0, index).every(other => getTimestampMs(start) < getTimestampMs(other.start))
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

import type { ApiSchemas } from '@/types/api'
import type {
  CautionPeriod,
  DetailedForecastDay,
  DetailedForecastHour,
  ForecastHour,
  WeatherCondition
} from '@domain/entities/Forecast'
import { getTimestampMs, type LocalTime } from '@domain/entities/LocalTime'
import type { SpeedUnit, TemperatureUnit, WeatherUnits } from '@domain/entities/Settings'
import sortBy from 'lodash/sortBy'
import { formatClockTime, formatWeekdayTime } from './formatLocalTime'
import { formatCompassPoint } from './formatPosition'

/** Stands for a missing value, which must never read as zero. */
const UNKNOWN_VALUE = '–'

const MILLIMETERS_PER_INCH = 25.4

const SPEED_UNITS: Record<SpeedUnit, { label: string; metersPerSecond: number }> = {
  kmh: { label: 'km/h', metersPerSecond: 1000 / 3600 },
  knots: { label: 'kn', metersPerSecond: 1852 / 3600 },
  mph: { label: 'mph', metersPerSecond: 0.44704 }
}

const CONDITION_NAMES: Record<WeatherCondition, string> = {
  clear: 'Clear',
  drizzle: 'Drizzle',
  fog: 'Fog',
  freezing_rain: 'Freezing rain',
  overcast: 'Overcast',
  partly_cloudy: 'Partly cloudy',
  rain: 'Rain',
  snow: 'Snow',
  thunderstorm: 'Thunderstorms'
}

const CAUTION_NAMES: Record<CautionPeriod['kind'], string> = {
  gusts: 'Strong gusts',
  thunder: 'Thunderstorms possible',
  wind: 'Strong wind'
}

export const CLARITY_NAMES: Record<ApiSchemas['WaterClarity'], string> = {
  clear: 'Clear',
  muddy: 'Muddy',
  stained: 'Stained'
}

export function formatTemperature(temperatureC: number | null, unit: TemperatureUnit): string {
  if (temperatureC === null) {
    return UNKNOWN_VALUE
  }

  return `${Math.round(unit === 'celsius' ? temperatureC : temperatureC * 1.8 + 32)}°`
}

/** The number alone, for a view that shows the unit separately. */
export function formatSpeedValue(speedMps: number | null, unit: SpeedUnit): string {
  return speedMps === null ? UNKNOWN_VALUE : String(Math.round(speedMps / SPEED_UNITS[unit].metersPerSecond))
}

export function formatSpeedUnit(unit: SpeedUnit): string {
  return SPEED_UNITS[unit].label
}

export function formatSpeed(speedMps: number | null, unit: SpeedUnit): string {
  return speedMps === null ? UNKNOWN_VALUE : `${formatSpeedValue(speedMps, unit)} ${formatSpeedUnit(unit)}`
}

export function formatPrecipitation(precipitationMm: number | null): string {
  if (precipitationMm === null) {
    return UNKNOWN_VALUE
  }
  if (precipitationMm === 0) {
    return '0 in'
  }

  const inches = precipitationMm / MILLIMETERS_PER_INCH

  return inches < 0.005 ? 'Trace' : `${inches.toFixed(2)} in`
}

export function formatPressure(pressureHpa: number | null): string {
  return pressureHpa === null ? UNKNOWN_VALUE : `${pressureHpa.toFixed(1)} hPa`
}

export function formatPercent(percent: number | null): string {
  return percent === null ? UNKNOWN_VALUE : `${Math.round(percent)}%`
}

export function formatCondition(condition: WeatherCondition | null): string {
  return condition ? CONDITION_NAMES[condition] : 'Sky unknown'
}

/** "Wind 8 mph from the SW". */
export function formatWind({ windDirectionDegrees, windSpeedMps }: ForecastHour, unit: SpeedUnit): string {
  if (windSpeedMps === null) {
    return 'Wind unknown'
  }

  const speedText = `Wind ${formatSpeed(windSpeedMps, unit)}`

  return windDirectionDegrees === null ? speedText : `${speedText} from the ${formatCompassPoint(windDirectionDegrees)}`
}

/** "SW 8 mph · gusts 14". */
export function formatWindWithGusts(
  { windDirectionDegrees, windGustMps, windSpeedMps }: DetailedForecastHour,
  unit: SpeedUnit
): string {
  const speedText = `${formatSpeed(windSpeedMps, unit)} · gusts ${formatSpeedValue(windGustMps, unit)}`

  return windDirectionDegrees === null ? speedText : `${formatCompassPoint(windDirectionDegrees)} ${speedText}`
}

/** `time` is null on a polar day or night. */
export function formatSunTime(time: LocalTime | null): string {
  return time ? formatClockTime(time) : 'None'
}

/** "Thunderstorms possible from 3 PM", or "Strong wind until 6 PM" once it has started. */
export function formatCaution({ end, kind, start }: CautionPeriod, now: Date): string {
  return now.getTime() < getTimestampMs(start)
    ? `${CAUTION_NAMES[kind]} from ${formatWeekdayTime(start, now)}`
    : `${CAUTION_NAMES[kind]} until ${formatWeekdayTime(end, now)}`
}

/** One sentence for each caution, earliest first. */
export function formatCautionSentences(cautions: CautionPeriod[], now: Date): string[] {
  return sortBy(cautions, ({ start }) => getTimestampMs(start)).map(caution => `${formatCaution(caution, now)}.`)
}

/** The text equivalent of an hour's column. */
export function formatHourSummary(hour: ForecastHour, { speedUnit, temperatureUnit }: WeatherUnits): string {
  return [
    formatCondition(hour.condition),
    hour.temperatureC === null ? 'Temperature unknown' : formatTemperature(hour.temperatureC, temperatureUnit),
    formatWind(hour, speedUnit),
    formatPrecipitationTotal(hour.precipitationMm)
  ].join('. ')
}

/** The text equivalent of a day's charts. */
export function formatDaySummary(day: DetailedForecastDay, { speedUnit, temperatureUnit }: WeatherUnits): string {
  const { maxTemperatureC, maxWindGustMps, maxWindSpeedMps, minTemperatureC, totalPrecipitationMm } = day
  const temperatureText =
    maxTemperatureC === null
      ? 'Temperature partly unknown'
      : `${formatTemperature(minTemperatureC, temperatureUnit)} to ${formatTemperature(maxTemperatureC, temperatureUnit)}`
  const formatPeakSpeed = (speedMps: number | null): string =>
    speedMps === null ? 'partly unknown' : `up to ${formatSpeed(speedMps, speedUnit)}`

  return `${temperatureText}. Wind ${formatPeakSpeed(maxWindSpeedMps)}, gusts ${formatPeakSpeed(maxWindGustMps)}. ${formatPrecipitationTotal(totalPrecipitationMm)}.`
}

function formatPrecipitationTotal(totalMm: number | null): string {
  if (totalMm === null) {
    return 'Precipitation unknown'
  }

  return totalMm === 0 ? 'No precipitation expected' : `${formatPrecipitation(totalMm)} of precipitation`
}

import { getFittedDomain, getZeroBasedDomain } from '@components/Charts/chartGeometry'
import type { HourlyChartRow } from '@components/Charts/HourlyChart'
import type { HourlyChartBand } from '@components/Charts/HourlyPlot'
import type { DetailedForecastHour, ForecastHour } from '@domain/entities/Forecast'
import type { SpeedUnit, TemperatureUnit, WeatherUnits } from '@domain/entities/Settings'
import {
  formatPercent,
  formatPrecipitation,
  formatPressure,
  formatTemperature,
  formatWindWithGusts
} from '@domain/formatting/formatWeather'
import { findIndexRuns } from '@utils/findIndexRuns'

// The smallest range of each scale. With them a calm day looks calm, and days can be compared.
export const MIN_TEMPERATURE_SPAN_C = 6
const MIN_WIND_SPAN_MPS = 12
const MIN_PRECIPITATION_SPAN_MM = 4
const MIN_PRESSURE_SPAN_HPA = 8

const WIND_PLOT_HEIGHT = 76
const PLOT_HEIGHT = 40

export function buildNightBands(hours: Pick<ForecastHour, 'isDay'>[]): HourlyChartBand[] {
  return findIndexRuns(hours, hour => hour.isDay === false).map(run => ({ ...run, color: 'night' }))
}

export function buildDayRows(hours: DetailedForecastHour[], units: WeatherUnits): HourlyChartRow[] {
  return [
    buildWindRow(hours, units.speedUnit),
    buildPrecipitationRow(hours),
    buildTemperatureRow(hours, units.temperatureUnit),
    buildPressureRow(hours),
    buildCloudRow(hours)
  ]
}

export function buildWindRow(hours: DetailedForecastHour[], unit: SpeedUnit): HourlyChartRow {
  const speedsMps = hours.map(hour => hour.windSpeedMps)
  const gustsMps = hours.map(hour => hour.windGustMps)

  return {
    domain: getZeroBasedDomain([...speedsMps, ...gustsMps], MIN_WIND_SPAN_MPS),
    height: WIND_PLOT_HEIGHT,
    label: 'Wind and gusts',
    readouts: hours.map(hour => formatWindWithGusts(hour, unit)),
    series: [
      { color: 'textMuted', mark: 'dashedLine', values: gustsMps },
      { color: 'primary', mark: 'area', values: speedsMps }
    ]
  }
}

export function buildPrecipitationRow(hours: ForecastHour[]): HourlyChartRow {
  const values = hours.map(hour => hour.precipitationMm)

  return {
    domain: getZeroBasedDomain(values, MIN_PRECIPITATION_SPAN_MM),
    height: PLOT_HEIGHT,
    label: 'Precipitation',
    readouts: hours.map(({ precipitationMm, precipitationProbabilityPercent: percent }) =>
      percent
        ? `${formatPrecipitation(precipitationMm)} · ${formatPercent(percent)} chance`
        : formatPrecipitation(precipitationMm)
    ),
    series: [
      {
        barColors: values.map(value => (value ? 'precipitation' : 'controlBorder')),
        color: 'precipitation',
        mark: 'bars',
        values
      }
    ]
  }
}

function buildTemperatureRow(hours: ForecastHour[], unit: TemperatureUnit): HourlyChartRow {
  const values = hours.map(hour => hour.temperatureC)

  return buildLineRow('Temperature', values, MIN_TEMPERATURE_SPAN_C, value => formatTemperature(value, unit))
}

function buildPressureRow(hours: DetailedForecastHour[]): HourlyChartRow {
  const values = hours.map(hour => hour.pressureHpa)

  return buildLineRow('Pressure', values, MIN_PRESSURE_SPAN_HPA, formatPressure)
}

function buildCloudRow(hours: DetailedForecastHour[]): HourlyChartRow {
  const values = hours.map(hour => hour.cloudCoverPercent)

  return {
    domain: { max: 100, min: 0 },
    height: PLOT_HEIGHT,
    label: 'Cloud cover',
    readouts: values.map(formatPercent),
    series: [{ color: 'textMuted', mark: 'area', values }]
  }
}

function buildLineRow(
  label: string,
  values: (number | null)[],
  minSpan: number,
  formatValue: (value: number | null) => string
): HourlyChartRow {
  return {
    domain: getFittedDomain(values, minSpan),
    height: PLOT_HEIGHT,
    label,
    readouts: values.map(formatValue),
    series: [{ color: 'primary', mark: 'line', values }]
  }
}

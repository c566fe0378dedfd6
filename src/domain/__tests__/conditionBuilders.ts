import type { DetailedForecastDay, DetailedForecastHour, Forecast, WeatherCaution } from '@domain/entities/Forecast'
import type { LocalFuelReport } from '@domain/entities/FuelReport'
import type { LevelReading } from '@domain/entities/LakeLevel'
import type { LocalTime } from '@domain/entities/LocalTime'
import type { LocalMarina } from '@domain/entities/Marina'
import range from 'lodash/range'
import { NOW, ORIGIN, USER_ID } from './builders'

export function addHours(hourCount: number): Date {
  return new Date(NOW.getTime() + hourCount * 3_600_000)
}

/** `NOW` is Tuesday 7 AM at the lake. */
export function buildLocalTime(hoursFromNow: number): LocalTime {
  return { utc: addHours(hoursFromNow).toISOString(), utcOffsetMinutes: -300 }
}

export function buildHour(overrides: Partial<DetailedForecastHour> = {}): DetailedForecastHour {
  return {
    cautionKinds: [],
    cloudCoverPercent: 10,
    condition: 'clear',
    isDay: true,
    precipitationMm: 0,
    precipitationProbabilityPercent: 0,
    pressureHpa: 1015,
    start: buildLocalTime(0),
    temperatureC: 20,
    windDirectionDegrees: 225,
    windGustMps: 6,
    windSpeedMps: 4,
    ...overrides
  }
}

function buildHours(startHoursFromNow: number, endHoursFromNow: number): DetailedForecastHour[] {
  return range(startHoursFromNow, endHoursFromNow).map(offset => buildHour({ start: buildLocalTime(offset) }))
}

export function buildDay(overrides: Partial<DetailedForecastDay> = {}): DetailedForecastDay {
  return {
    date: '2027-06-01',
    dawn: null,
    dusk: null,
    end: buildLocalTime(17),
    hours: buildHours(0, 17),
    maxTemperatureC: 25,
    maxWindGustMps: 6,
    maxWindSpeedMps: 4,
    minTemperatureC: 15,
    sunrise: null,
    sunset: null,
    totalPrecipitationMm: 0,
    ...overrides
  }
}

/** A Pro response with 24 basic hours and 41 detailed hours over two days. */
export function buildForecast(overrides: Partial<Forecast> = {}): Forecast {
  const days = [buildDay(), buildDay({ date: '2027-06-02', end: buildLocalTime(41), hours: buildHours(17, 41) })]

  return {
    attribution: { text: 'Weather data by Example', url: 'https://example.com/' },
    cautions: [],
    days,
    detailedDays: days,
    fetchedAt: buildLocalTime(0),
    hours: buildHours(0, 24),
    isFallback: false,
    lakeId: 'lake-1',
    ...overrides
  }
}

export function buildCaution(
  kind: WeatherCaution['kind'],
  startHoursFromNow: number,
  endHoursFromNow: number
): WeatherCaution {
  return {
    end: buildLocalTime(endHoursFromNow),
    kind,
    showFrom: addHours(startHoursFromNow - 12).toISOString(),
    start: buildLocalTime(startHoursFromNow)
  }
}

export function buildReading(overrides: Partial<LevelReading> = {}): LevelReading {
  return {
    differenceFromNormalPoolFt: -3.2,
    isManual: false,
    isProvisional: true,
    levelFt: 399.8,
    qualifierLabels: [],
    readAt: buildLocalTime(0),
    source: 'USGS',
    staleAt: addHours(48).toISOString(),
    ...overrides
  }
}

export function buildMarina(overrides: Partial<LocalMarina> = {}): LocalMarina {
  return {
    ...ORIGIN,
    fuelReports: [],
    id: 'marina-1',
    lakeId: 'lake-1',
    name: 'Test Marina',
    services: [],
    ...overrides
  }
}

export function buildFuelReport(overrides: Partial<LocalFuelReport> = {}): LocalFuelReport {
  return {
    authorId: USER_ID,
    fuelType: 'regular',
    id: 'report-1',
    isFlaggedByMe: false,
    marinaId: 'marina-1',
    pricePerGal: 4.29,
    reportedAt: NOW.toISOString(),
    staleAt: addHours(14 * 24).toISOString(),
    status: 'active',
    ...overrides
  }
}

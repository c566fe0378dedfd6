import { NOW } from '@domain/__tests__/builders'
import { buildCaution, buildDay, buildHour } from '@domain/__tests__/conditionBuilders'
import { DEFAULT_SETTINGS } from '@domain/entities/Settings'
import {
  formatCaution,
  formatCautionSentences,
  formatDaySummary,
  formatHourSummary,
  formatPrecipitation,
  formatSpeed,
  formatTemperature
} from '../formatWeather'

it.each([
  [22.2, 'fahrenheit', '72°'],
  [22.2, 'celsius', '22°'],
  [-0.2, 'celsius', '0°'],
  [null, 'fahrenheit', '–']
] as const)('formats %s °C in %s as %j', (temperatureC, unit, expected) => {
  expect(formatTemperature(temperatureC, unit)).toBe(expected)
})

it.each([
  [10, 'mph', '22 mph'],
  [10, 'knots', '19 kn'],
  [10, 'kmh', '36 km/h'],
  [null, 'mph', '–']
] as const)('formats %s m/s in %s as %j', (speedMps, unit, expected) => {
  expect(formatSpeed(speedMps, unit)).toBe(expected)
})

it.each([
  [0, '0 in'],
  [0.1, 'Trace'],
  [6.1, '0.24 in'],
  [null, '–']
])('formats %s mm of precipitation as %j', (precipitationMm, expected) => {
  expect(formatPrecipitation(precipitationMm)).toBe(expected)
})

describe('formatCaution', () => {
  it('gives the start of a caution ahead', () => {
    expect(formatCaution(buildCaution('thunder', 8, 10), NOW)).toBe('Thunderstorms possible from 3 PM')
  })

  it('gives the end of a caution in progress', () => {
    expect(formatCaution(buildCaution('wind', 0, 22), NOW)).toBe('Strong wind until Wed 5 AM')
  })
})

describe('formatCautionSentences', () => {
  it('orders the cautions by their start', () => {
    expect(formatCautionSentences([buildCaution('wind', 8, 10), buildCaution('gusts', 7, 9)], NOW)).toEqual([
      'Strong gusts from 2 PM.',
      'Strong wind from 3 PM.'
    ])
  })
})

describe('formatHourSummary', () => {
  it('does not describe missing values as calm or dry', () => {
    const hour = buildHour({ precipitationMm: null, windSpeedMps: null })

    expect(formatHourSummary(hour, DEFAULT_SETTINGS)).toBe('Clear. 68°. Wind unknown. Precipitation unknown')
  })
})

describe('formatDaySummary', () => {
  it('gives the temperature range, peak wind and precipitation', () => {
    expect(formatDaySummary(buildDay(), DEFAULT_SETTINGS)).toBe(
      '59° to 77°. Wind up to 9 mph, gusts up to 13 mph. No precipitation expected.'
    )
  })

  it('does not describe missing values as calm or dry', () => {
    const day = buildDay({ maxWindGustMps: null, totalPrecipitationMm: null })

    expect(formatDaySummary(day, DEFAULT_SETTINGS)).toContain('gusts partly unknown. Precipitation unknown.')
  })
})

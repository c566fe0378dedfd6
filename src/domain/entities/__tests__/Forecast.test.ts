import { NOW } from '@domain/__tests__/builders'
import { addHours, buildCaution, buildForecast, buildHour, buildLocalTime } from '@domain/__tests__/conditionBuilders'
import {
  findCurrentCautions,
  getOverallCondition,
  getRemainingForecast,
  isForecastOutdated,
  type WeatherCondition
} from '../Forecast'

describe('getRemainingForecast', () => {
  it.each([
    [2.99, 2],
    [3, 3]
  ])('starts at the current hour after %d hours', (elapsedHours, expectedStartHours) => {
    const forecast = getRemainingForecast(buildForecast(), addHours(elapsedHours), false)

    expect(forecast?.hours[0].start).toEqual(buildLocalTime(expectedStartHours))
  })

  it('drops a day at the lake’s midnight', () => {
    expect(getRemainingForecast(buildForecast(), addHours(17), false)?.days).toMatchObject([{ date: '2027-06-02' }])
  })

  it('is null once the last basic hour has ended', () => {
    expect(getRemainingForecast(buildForecast(), addHours(24), false)).toBeNull()
  })

  it('fills 24 hours from the detailed days for a Pro user', () => {
    expect(getRemainingForecast(buildForecast(), addHours(10), true)?.hours).toHaveLength(24)
  })

  it('removes cached detailed days after a lapse', () => {
    expect(getRemainingForecast(buildForecast(), NOW, false)?.detailedDays).toBeNull()
  })
})

describe('isForecastOutdated', () => {
  it.each([
    [1, false, false],
    [1.01, false, true],
    [0, true, true]
  ])('at an age of %d hours with isFallback %s is %s', (ageHours, isFallback, expected) => {
    expect(isForecastOutdated(buildForecast({ isFallback }), addHours(ageHours))).toBe(expected)
  })
})

describe('findCurrentCautions', () => {
  it.each([
    [12, 14, 1],
    [13, 14, 0],
    [-2, 1, 1],
    [-2, 0, 0]
  ])('for a caution from hour %d to %d returns %d', (startHours, endHours, expectedCount) => {
    expect(findCurrentCautions([buildCaution('wind', startHours, endHours)], NOW)).toHaveLength(expectedCount)
  })

  it('keeps wind that starts before the thunder', () => {
    const cautions = [buildCaution('thunder', 10, 12), buildCaution('wind', 0, 3)]

    expect(findCurrentCautions(cautions, NOW)).toEqual(cautions)
  })

  it('keeps a second storm after the current one', () => {
    const cautions = [buildCaution('thunder', -1, 1), buildCaution('thunder', 2, 7)]

    expect(findCurrentCautions(cautions, NOW)).toEqual(cautions)
  })

  it('keeps wind between two storms', () => {
    const cautions = [buildCaution('thunder', 0, 1), buildCaution('thunder', 8, 9), buildCaution('wind', 3, 6)]

    expect(findCurrentCautions(cautions, NOW)).toEqual(cautions)
  })

  it('omits wind that starts and ends with the thunder', () => {
    const cautions = [buildCaution('thunder', 2, 4), buildCaution('wind', 2, 4)]

    expect(findCurrentCautions(cautions, NOW)).toMatchObject([{ kind: 'thunder' }])
  })
})

describe('getOverallCondition', () => {
  it.each<[(WeatherCondition | null)[], WeatherCondition | null]>([
    [['clear', 'clear', 'rain', 'thunderstorm'], 'thunderstorm'],
    [['clear', 'clear', 'overcast'], 'clear'],
    [['clear', 'clear', null], null],
    [['rain', null], 'rain']
  ])('of %j is %s', (conditions, expected) => {
    expect(getOverallCondition(conditions.map(condition => buildHour({ condition })))).toBe(expected)
  })
})

import { NOW } from '@domain/__tests__/builders'
import { buildCaution, buildForecast, buildLocalTime } from '@domain/__tests__/conditionBuilders'
import { buildWeatherNotices } from '../buildWeatherNotices'

const THUNDER_CAUTION = buildCaution('thunder', 4, 6)

describe('cautions', () => {
  const forecast = buildForecast({
    cautions: [THUNDER_CAUTION, buildCaution('wind', 7, 9), buildCaution('gusts', 1, 2)]
  })

  it('lists them in time order', () => {
    expect(buildWeatherNotices(forecast, false, NOW)).toMatchObject([
      { title: 'Strong gusts from 8 AM' },
      { title: 'Thunderstorms possible from 11 AM' },
      { title: 'Strong wind from 2 PM' }
    ])
  })

  it('makes only a caution that is neither the first nor the most severe secondary', () => {
    expect(buildWeatherNotices(forecast, false, NOW).map(notice => notice.isSecondary)).toEqual([false, false, true])
  })

  it('names the kind of a secondary caution after the most severe one', () => {
    expect(buildWeatherNotices(forecast, false, NOW).at(1)?.suffix).toMatch(/^\+\swind$/)
  })

  it.each([
    [0, ''],
    [3, '3 h old']
  ])('gives a forecast that is %d hours old the suffix "%s"', (ageHours, expectedSuffix) => {
    const agedForecast = buildForecast({ cautions: [THUNDER_CAUTION], fetchedAt: buildLocalTime(-ageHours) })

    expect(buildWeatherNotices(agedForecast, false, NOW)).toMatchObject([{ suffix: expectedSuffix }])
  })
})

describe('without a caution', () => {
  it('gives no notice while the forecast is current', () => {
    expect(buildWeatherNotices(buildForecast(), false, NOW)).toEqual([])
  })

  it('gives the age of the cached forecast during an outage', () => {
    const forecast = buildForecast({ fetchedAt: buildLocalTime(-3) })

    expect(buildWeatherNotices(forecast, true, NOW)).toMatchObject([{ title: 'Forecast saved 3 hours ago' }])
  })

  it('refers to official sources during an outage with nothing cached', () => {
    expect(buildWeatherNotices(null, true, NOW)).toMatchObject([
      { title: 'Forecast unavailable – check official sources' }
    ])
  })
})

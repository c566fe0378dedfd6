import type { LakeLevels } from '@domain/entities/LakeLevel'
import { expect } from '@playwright/test'
import { KINGFISHER_LAKE_POSITION, OSPREY_LAKE_POSITION } from '../../dev/demoPositions'
import { dragScrubber, pressButton, scrollLakeHome, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('free conditions', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ url: '/lake' })

  await waitForText(page, 'Stained')
  await waitForText(page, '3.2 ft')
  await saveScreenshot('lake-conditions')
  await pressButton(page, /3\.2 ft/)
  await dragScrubber(page, 'Lake level over 30 days', 0.7)
  await saveScreenshot('lake-level-history')
  await pressButton(page, 'Close sheet')
  await scrollLakeHome(page, 1000)
  await saveScreenshot('lake-conditions-collapsed')
})

test('Pro conditions', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ url: '/lake', user: await backend.createUser({ plan: 'pro_annual' }) })

  await pressButton(page, /^Today\./)
  await scrollLakeHome(page, 2000)
  await saveScreenshot('lake-week')
  await page
    .getByRole('button', { name: /Wind up to/ })
    .nth(3)
    .click()
  await page.getByText('Drag the chart').evaluate(element => element.scrollIntoView({ block: 'center' }))
  await dragScrubber(page, /hour by hour/, 0.8)
  await page.getByLabel(/hour by hour/).evaluate(element => element.scrollIntoView({ block: 'center' }))
  await expect(page.getByLabel(/hour by hour/)).toHaveAttribute('aria-valuetext', /^[678] PM/)
  await saveScreenshot('lake-day-charts')
})

test('conditions during a weather outage', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ position: OSPREY_LAKE_POSITION, url: '/lake' })
  await waitForText(page, 'Sunrise')
  await backend.setProvider('weather', { cacheAgeMinutes: 190, failureMode: 'unavailable' })
  await page.addInitScript(() => localStorage.removeItem('queryCache'))
  await page.reload()

  await waitForText(page, 'Forecast from')
  await waitForText(page, 'may be out of date')
  await saveScreenshot('lake-stale')
  await updateSimulation({ position: KINGFISHER_LAKE_POSITION })
  await waitForText(page, 'Forecast unavailable')
  await saveScreenshot('lake-unavailable')
  await page.getByRole('tab', { name: 'Marinas' }).click()
  await waitForText(page, 'No marinas listed')
  await saveScreenshot('marinas-empty')
})

test('no chosen lake, then a lake while loading', async ({ openApp, page, saveScreenshot }) => {
  await page.route(/\/(levels|forecast)$/, () => {})
  await openApp({ locationPermission: 'denied', url: '/lake' })

  await waitForText(page, 'Choose a lake')
  await saveScreenshot('lake-none')
  await pressButton(page, 'Find a lake')
  await pressButton(page, /Heron Reservoir/)
  await waitForText(page, 'Supported')
  await saveScreenshot('lake-loading')
})

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Asia/Kolkata' })

  test('a lake without a normal pool, in metric units', async ({ openApp, page, saveScreenshot }) => {
    await page.route('**/levels', async route => {
      const response = await route.fetch()
      const levels: LakeLevels = await response.json()
      const latest = { ...levels.latest, differenceFromNormalPoolFt: null }
      await route.fulfill({ json: { ...levels, latest, normalPoolFt: null }, response })
    })
    await openApp({ settings: { speedUnit: 'knots', temperatureUnit: 'celsius' }, url: '/lake' })

    await waitForText(page, 'No normal pool on record')
    await waitForText(page, 'Times are local to the lake')
    await expect(page.getByLabel(/^Sunrise [678]:\d\d AM/)).toBeVisible()
    await saveScreenshot('lake-no-normal-pool')
  })
})

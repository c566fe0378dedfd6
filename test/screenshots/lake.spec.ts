import type { Forecast } from '@domain/entities/Forecast'
import type { LakeLevels } from '@domain/entities/LakeLevel'
import { expect, type Route } from '@playwright/test'
import { KINGFISHER_LAKE_POSITION, LOON_POND_POSITION, OSPREY_LAKE_POSITION } from '../../dev/demoPositions'
import { dragScrubber, pressButton, scrollLakeHome, waitForText } from './support/actions'
import { test } from './support/fixtures'
import { openLakeTab, scrollLakeHomeTo } from './support/lakeHome'
import { pauseRequests } from './support/pauseRequests'

async function lengthenNames(route: Route): Promise<void> {
  const response = await route.fetch()
  const body = (await response.text())
    .replaceAll('Heron Reservoir', 'Lake O’ the Cherokees and Upper Neosho Reservoir')
    .replaceAll('Cedar Point Marina', 'Cedar Point Yacht Harbor, Boatyard and Fuel Dock')
  await route.fulfill({ body, response })
}

/** Sets `fields` in the server's response. */
async function overrideFields(route: Route, fields: Partial<Forecast | LakeLevels>): Promise<void> {
  const response = await route.fetch()
  await route.fulfill({ json: { ...(await response.json()), ...fields }, response })
}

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
  await page.route('**/forecast', route => overrideFields(route, { detailedDays: null }))
  await openApp({ url: '/lake', user: await backend.createUser({ plan: 'pro_annual' }) })

  await scrollLakeHomeTo(page, page.getByText('The 7-day forecast didn’t load'))
  await saveScreenshot('lake-week-error')
  await page.unroute('**/forecast')
  await pressButton(page, 'Retry')
  await pressButton(page, /^Today\./)
  await scrollLakeHomeTo(page, page.getByText(/^\d-day forecast$/))
  await saveScreenshot('lake-week')
  await page
    .getByRole('button', { name: /Wind up to/ })
    .nth(3)
    .click()
  await scrollLakeHomeTo(page, page.getByText('Drag the chart'))
  await dragScrubber(page, /hour by hour/, 0.8)
  await expect(page.getByLabel(/hour by hour/)).toHaveAttribute('aria-valuetext', /^[678] PM/)
  await saveScreenshot('lake-day-charts')
})

test('conditions during a weather outage', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await backend.getForecast('Osprey Lake')
  await backend.setProvider('weather', { cacheAgeMinutes: 190, failureMode: 'unavailable' })
  await openApp({ position: OSPREY_LAKE_POSITION, url: '/lake' })

  await waitForText(page, 'Forecast from')
  await waitForText(page, 'may be out of date')
  await saveScreenshot('lake-stale')
  await openLakeTab(page, 'Fishing')
  await waitForText(page, 'Outlook right now')
  await saveScreenshot('fishing-stale')
  await openLakeTab(page, 'Conditions')
  await updateSimulation({ position: KINGFISHER_LAKE_POSITION })
  await waitForText(page, 'Forecast unavailable')
  await saveScreenshot('lake-unavailable')
  await openLakeTab(page, 'Marinas')
  await waitForText(page, 'No marinas listed')
  await saveScreenshot('marinas-empty')
  await page.route('**/levels', route => overrideFields(route, { latest: null, series: [] }))
  await updateSimulation({ position: LOON_POND_POSITION })
  await waitForText(page, 'The gauge has no reading yet')
  await saveScreenshot('lake-no-reading')
})

test('no chosen lake, then a lake while loading and offline', async ({
  openApp,
  page,
  saveScreenshot,
  updateSimulation
}) => {
  const resumeRequests = await pauseRequests(page, /\/(levels|forecast)$/)
  await openApp({ locationPermission: 'denied', url: '/lake' })

  await waitForText(page, 'Choose a lake')
  await saveScreenshot('lake-none')
  await pressButton(page, 'Find a lake')
  await pressButton(page, /Heron Reservoir/)
  await waitForText(page, 'Supported')
  await saveScreenshot('lake-loading')
  await resumeRequests()
  await waitForText(page, '3.2 ft')
  await updateSimulation({ isOnline: false })
  await openLakeTab(page, 'Fishing')
  await waitForText(page, 'No connection')
  await saveScreenshot('fishing-error')
  await openLakeTab(page, 'Marinas')
  await waitForText(page, 'No connection')
  await saveScreenshot('marinas-error')
})

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Asia/Kolkata' })

  test('a lake with long names and no normal pool, in metric units', async ({ openApp, page, saveScreenshot }) => {
    await page.route('**/levels', async route => {
      const response = await route.fetch()
      const levels: LakeLevels = await response.json()
      const latest = { ...levels.latest, differenceFromNormalPoolFt: null }
      await route.fulfill({ json: { ...levels, latest, normalPoolFt: null }, response })
    })
    await page.route(/\/v1\/lakes(\?|\/[^/]+(\/marinas)?$)/, lengthenNames)
    await openApp({ settings: { speedUnit: 'knots', temperatureUnit: 'celsius' }, url: '/lake' })

    await waitForText(page, 'No normal pool on record')
    await waitForText(page, 'Times are local to the lake')
    await expect(page.getByLabel(/^Sunrise [678]:\d\d AM/)).toBeVisible()
    await saveScreenshot('lake-no-normal-pool')
    await openLakeTab(page, 'Marinas')
    await waitForText(page, 'Cedar Point Yacht Harbor')
    await saveScreenshot('marinas-long-names')
  })
})

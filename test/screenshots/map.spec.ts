import { LOON_POND_POSITION } from '../../dev/demoPositions'
import { pressButton, waitForHazards, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('map with the expanded list', async ({ openApp, page, saveScreenshot }) => {
  await openApp()
  await waitForHazards(page)

  await pressButton(page, /Hazards near you/)
  await saveScreenshot('map-list')
})

test('map layers', async ({ openApp, page, saveScreenshot }) => {
  await openApp()
  await waitForHazards(page)

  await pressButton(page, 'Map layers')
  await saveScreenshot('map-layers')
})

test('map of an empty lake', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ position: LOON_POND_POSITION })

  await waitForText(page, 'No hazards reported here')
  await saveScreenshot('map-empty')
})

test('map while loading', async ({ openApp, page, saveScreenshot }) => {
  await page.route('**/v1/lakes/*/hazards*', () => {})
  await openApp()

  await waitForText(page, 'Heron Reservoir')
  await saveScreenshot('map-loading')
})

test('map offline with nothing saved', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ isOnline: false })

  await waitForText(page, 'Offline – showing cached area')
  await saveScreenshot('map-offline-empty')
})

test('map without location', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ locationPermission: 'denied' })

  await pressButton(page, 'Search lakes')
  await pressButton(page, /Heron Reservoir/)
  await waitForHazards(page)
  await saveScreenshot('map-no-location')
  await pressButton(page, 'Show my position')
  await waitForText(page, 'Location is off')
  await saveScreenshot('map-location-help')
})

test('lake search', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ url: '/lake-search' })

  await waitForText(page, 'Loon Pond')
  await saveScreenshot('lake-search')
  await page.getByLabel('Lake name').fill('Zzyzx')
  await waitForText(page, 'No lakes found')
  await saveScreenshot('lake-search-empty')
})

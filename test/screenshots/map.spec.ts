import { expect } from '@playwright/test'
import { LOON_POND_POSITION } from '../../dev/demoPositions'
import { pressButton, waitForHazards, waitForText } from './support/actions'
import { test } from './support/fixtures'
import { pauseRequests } from './support/pauseRequests'

const LAKE_SEARCH_URL = /\/v1\/lakes($|\?(lat|query)=)/
const LONG_LAKE_NAME = 'Franklin D. Roosevelt Memorial Reservoir, North Arm'

test('map and its sheets', async ({ openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp()
  await waitForHazards(page)
  await waitForText(page, 'Thunderstorms possible')
  await saveScreenshot('map')

  await pressButton(page, /Thunderstorms possible/)
  await saveScreenshot('map-notices')
  await pressButton(page, 'Close sheet')
  await pressButton(page, 'Map layers')
  await saveScreenshot('map-layers')
  await pressButton(page, 'Close sheet')
  await updateSimulation({ accuracyMeters: 120 })
  await waitForText(page, 'Weak GPS')
  await saveScreenshot('map-weak-gps')
  await updateSimulation({ accuracyMeters: 5 })
  await expect(page.getByText('Weak GPS')).toBeHidden()
  await pressButton(page, /Hazards near you/)
  await expect(page.getByRole('button', { expanded: true })).toBeVisible()
  await saveScreenshot('map-list')
})

test('map of an empty lake, then of a cluster', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ position: LOON_POND_POSITION })
  await waitForText(page, 'No hazards reported here')
  await waitForText(page, '0.4 ft high')
  await saveScreenshot('map-empty')

  const author = await backend.createUser()
  await author.reportHazard({ type: 'rock' })
  await author.reportHazard({ type: 'stump' })
  const cluster = page.getByLabel('Group of 2 hazards')
  await cluster.click()
  await cluster.click()
  await cluster.click()
  await waitForText(page, '2 hazards at this spot')
  await saveScreenshot('map-cluster')
})

test('map while loading, during a weather outage', async ({ backend, openApp, page, saveScreenshot }) => {
  await backend.setProvider('weather', { failureMode: 'unavailable' })
  await pauseRequests(page, '**/v1/lakes/*/hazards*')
  await openApp()

  await waitForText(page, 'Loading hazards')
  await waitForText(page, 'Forecast unavailable')
  await saveScreenshot('map-loading')
})

test('map offline with nothing saved', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ isOnline: false })

  await waitForText(page, 'Offline – showing cached area')
  await saveScreenshot('map-offline-empty')
  await pressButton(page, 'Search lakes')
  await waitForText(page, 'No connection')
  await saveScreenshot('lake-search-error')
})

test('map without location', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ locationPermission: 'denied' })
  await waitForText(page, 'Your position isn’t known yet')
  await saveScreenshot('map-no-lake')

  await pressButton(page, /Hazards near you/)
  await expect(page.getByRole('button', { expanded: true })).toBeVisible()
  await pressButton(page, 'Search lakes')
  await pressButton(page, /Heron Reservoir/)
  await expect(page.getByRole('button', { expanded: false, name: /Lake hazards/ })).toBeVisible()
  await waitForHazards(page)
  await waitForText(page, 'Thunderstorms possible')
  await saveScreenshot('map-no-location')
  await pressButton(page, 'Show my position')
  await waitForText(page, 'Location is off')
  await saveScreenshot('map-location-help')
})

test('lake search', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const moderator = await backend.createUser({ role: 'moderator' })
  const path = { lake_id: (await backend.getLake('Lake Avocet')).id }
  await moderator.api.PATCH('/v1/moderation/lakes/{lake_id}', { body: { name: LONG_LAKE_NAME }, params: { path } })
  const resumeRequests = await pauseRequests(page, LAKE_SEARCH_URL)
  await openApp({ url: '/lake-search' })
  await page.getByLabel('Lake name').fill('Zzyzx')
  await expect(page.getByRole('progressbar').last()).toBeVisible()
  await saveScreenshot('lake-search-loading')

  await resumeRequests()
  await waitForText(page, 'No lakes found')
  await saveScreenshot('lake-search-empty')
  await pressButton(page, 'Clear search')
  await waitForText(page, 'Loon Pond')
  await saveScreenshot('lake-search')
  const distancesKm = await page.getByText(/^[\d.]+ km$/).evaluateAll(labels =>
    // The list recycles its rows, so their order in the document is not that on the screen.
    labels
      .toSorted((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map(label => parseFloat(label.textContent))
  )
  expect(distancesKm.length).toBeGreaterThan(5)
  expect(distancesKm).toEqual(distancesKm.toSorted((first, second) => first - second))
  await updateSimulation({ isOnline: false })
  await waitForText(page, 'showing lakes saved on this phone')
  await saveScreenshot('lake-search-offline')
  await updateSimulation({ isOnline: true })
  await pressButton(page, /^Franklin D\. Roosevelt/)
  await waitForText(page, `From the middle of ${LONG_LAKE_NAME}`)
  await waitForHazards(page)
  await saveScreenshot('map-long-lake-name')
})

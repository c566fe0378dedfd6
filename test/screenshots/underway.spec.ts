import { getDestination } from '@domain/entities/Position'
import { expect, type Page, type Route } from '@playwright/test'
import { HERON_RESERVOIR_POSITION, LAND_POSITION, LOON_POND_POSITION } from '../../dev/demoPositions'
import type { TestBackend } from '../support/createTestBackend'
import { pressButton, waitForHazards, waitForText } from './support/actions'
import { test } from './support/fixtures'

const COURSE_DEGREES = 12
const CRUISING = { courseDegrees: COURSE_DEGREES, speedMps: 13 }

function getPositionAhead(distanceMeters: number, angleDegrees = 0) {
  return getDestination(HERON_RESERVOIR_POSITION, distanceMeters, COURSE_DEGREES + angleDegrees)
}

async function reportHazards(backend: TestBackend): Promise<void> {
  const author = await backend.createUser()
  await author.reportHazard({
    ...getPositionAhead(160, 2),
    depthFt: 2,
    note: 'Just left of the boat lane.',
    type: 'stump'
  })
  await author.reportHazard({ ...getPositionAhead(230, 24), type: 'rock' })
  await author.reportHazard({ ...getPositionAhead(130, -44), type: 'shallow' })
}

async function waitForSoundHintRemoval(page: Page): Promise<void> {
  await expect(page.getByText('Turn the volume up')).toBeHidden()
}

async function setVisibility(page: Page, visibilityState: DocumentVisibilityState): Promise<void> {
  await page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value })
    document.dispatchEvent(new Event('visibilitychange'))
  }, visibilityState)
}

test.use({ hasDemoHazards: false })

// Headless Chromium has no voices, so it would fail each utterance.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    speechSynthesis.speak = utterance => {
      utterance.dispatchEvent(new Event('start'))
      utterance.dispatchEvent(new Event('end'))
    }
  })
)

test('underway trip', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await reportHazards(backend)
  await openApp({ ...CRUISING, position: getPositionAhead(-140), user: await backend.createUser() })
  await waitForHazards(page)

  await pressButton(page, 'Underway')
  await waitForText(page, 'Keep a lookout')
  await saveScreenshot('underway')
  await updateSimulation({ position: HERON_RESERVOIR_POSITION })
  await waitForText(page, 'Stump ahead')
  await waitForSoundHintRemoval(page)
  await saveScreenshot('underway-warning')

  await pressButton(page, 'Mark hazard here')
  await updateSimulation({ courseDegrees: null, position: getPositionAhead(170, 8), speedMps: 0 })
  await waitForText(page, '2 hazards nearby')
  await saveScreenshot('underway-stopped')

  await pressButton(page, 'Turn voice off')
  await updateSimulation({ hasGpsSignal: false })
  await waitForText(page, 'No GPS signal')
  await pressButton(page, 'Mark hazard here')
  await saveScreenshot('underway-no-gps')

  await pressButton(page, 'Leave Underway')
  await saveScreenshot('underway-end')
  await pressButton(page, 'End trip')
  await waitForText(page, 'Still there?')
  await saveScreenshot('underway-review')
  await pressButton(page, 'Finish later')
  await waitForText(page, '2 marked hazards to report')
  await saveScreenshot('underway-marks-banner')
})

test('underway with old or missing data', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await reportHazards(backend)
  await openApp({ ...CRUISING, position: LAND_POSITION, url: '/underway' })
  await waitForText(page, 'No mapped lake here')
  await saveScreenshot('underway-no-lake')

  await updateSimulation({ isOnline: false, position: HERON_RESERVOIR_POSITION })
  await waitForText(page, 'Hazards not loaded')
  await saveScreenshot('underway-not-loaded')

  await updateSimulation({ isOnline: true })
  await waitForText(page, 'Stump ahead')
  await expect(page.getByText('Hazards not loaded')).toBeHidden()
  await updateSimulation({ accuracyMeters: 120, isOnline: false })
  await page.clock.setSystemTime(Date.now() + 8.5 * 86_400_000)
  await page.reload()
  await waitForText(page, 'Hazards last updated 1 week ago')
  await saveScreenshot('underway-old-data')

  await setVisibility(page, 'hidden')
  await waitForText(page, 'Finding your position')
  await saveScreenshot('underway-acquiring')
  await setVisibility(page, 'visible')
  await waitForText(page, 'Warnings were off')
  await waitForText(page, 'Stump ahead')
  await saveScreenshot('underway-resumed')
})

test('underway without location', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ locationPermission: 'denied', url: '/underway' })
  await waitForText(page, 'Location is off')
  await saveScreenshot('underway-no-location')

  await pressButton(page, 'SOS, get help')
  await saveScreenshot('help-no-location')

  await page.goto('/marked-hazards')
  await waitForText(page, 'No marks left to finish')
  await saveScreenshot('underway-review-empty')
})

test('underway with approximate location', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ locationPermission: 'approximate', url: '/underway' })
  await waitForText(page, 'Precise location is off')
  await saveScreenshot('underway-approximate')
})

test('underway with a toast', async ({ backend, openApp, page, saveScreenshot }) => {
  await (await backend.createUser()).reportHazard(getDestination(LOON_POND_POSITION, 160, COURSE_DEGREES))
  const user = await backend.createUser({ plan: 'pro_annual' })
  const routePromise = new Promise<Route>(resolve => void page.route(/offline-pack\/data/, resolve))
  await openApp({ ...CRUISING, position: LOON_POND_POSITION, url: '/offline-lakes', user })
  await pressButton(page, 'Download a lake')
  await page.getByLabel('Lake name').fill('Loon Pond')
  await pressButton(page, /^Loon Pond.*acres/)
  await pressButton(page, /^Download · /)
  const route = await routePromise
  await pressButton(page, 'Back')
  await pressButton(page, 'Underway')
  await waitForText(page, 'Rock ahead')

  await route.continue()
  await waitForText(page, 'Loon Pond is ready offline')
  await saveScreenshot('underway-toast')
})

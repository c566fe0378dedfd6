import type { Route } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { HERON_RESERVOIR_POSITION } from '../../dev/demoPositions'
import type { TestBackend } from '../support/createTestBackend'
import { voteAsNewUsers } from '../support/voteAsNewUsers'
import { pressButton, waitForText } from './support/actions'
import { expireToast } from './support/expireToast'
import { test } from './support/fixtures'
import { markHazardImported } from './support/markHazardImported'

async function reportStump(backend: TestBackend, ageHours = 200) {
  const author = await backend.createUser()
  const { id } = await author.reportHazard({
    depthFt: 2,
    lat: 32.8095,
    lng: -101.5877,
    note: 'Big one just left of the boat lane. Hard to see in any chop.',
    observedAt: new Date(Date.now() - ageHours * 3_600_000).toISOString(),
    type: 'stump'
  })

  return { author, id, url: `/hazards/${id}` }
}

test('hazard detail', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const { id, url } = await reportStump(backend)
  await voteAsNewUsers(backend, id, 'confirm', 2)
  await page.clock.install()
  await openApp({ url, user: await backend.createUser() })

  await waitForText(page, 'Reported by')
  await saveScreenshot('hazard')
  await pressButton(page, 'Mark gone')
  await saveScreenshot('hazard-gone-prompt')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Flag')
  await saveScreenshot('hazard-flag-prompt')
  await updateSimulation({ isOnline: false })
  await pressButton(page, 'Flag report')
  await pressButton(page, 'Confirm')
  await expireToast(page)
  await page.getByText('You flagged this report').scrollIntoViewIfNeeded()
  await saveScreenshot('hazard-voted')
})

test('hazard detail after the lake rose', async ({ backend, openApp, page, saveScreenshot }) => {
  const { url } = await reportStump(backend, 60 * 24)
  await openApp({ url })

  await waitForText(page, 'higher than when this was reported')
  await pressButton(page, 'Mark gone')
  await saveScreenshot('hazard-gone-prompt-risen')
})

test('hazard detail of a gone hazard with a photo', async ({ backend, openApp, page, saveScreenshot }) => {
  const { author, id, url } = await reportStump(backend)
  await author.uploadHazardPhoto(id)
  await voteAsNewUsers(backend, id, 'gone', 3)
  await openApp({ url })

  await waitForText(page, 'Boaters say this is gone')
  await saveScreenshot('hazard-gone')
  await pressButton(page, 'View photo full screen')
  await saveScreenshot('hazard-photo')
})

test('hazard detail under review', async ({ backend, openApp, page, saveScreenshot }) => {
  const { author, id, url } = await reportStump(backend)
  await voteAsNewUsers(backend, id, 'flag', 3)
  await openApp({ url, user: author })

  await waitForText(page, 'Under review')
  await saveScreenshot('hazard-under-review')
})

test('hazard detail while loading, failed, removed and imported', async ({
  backend,
  openApp,
  page,
  saveScreenshot,
  testServer,
  updateSimulation
}) => {
  const author = await backend.createUser()
  const { id } = await author.reportHazard({ ...HERON_RESERVOIR_POSITION, note: 'Submerged bridge pier.' })
  await markHazardImported(testServer.databaseName, id, 'State lake survey')
  const interceptedRoute = new Promise<Route>(resolve => void page.route('**/v1/hazards/*', resolve, { times: 1 }))
  await openApp({ url: `/hazards/${randomUUID()}` })

  const route = await interceptedRoute
  await saveScreenshot('hazard-loading')
  await updateSimulation({ isOnline: false })
  await route.abort()
  await waitForText(page, 'No connection')
  await saveScreenshot('hazard-error')
  await updateSimulation({ isOnline: true })
  await waitForText(page, 'no longer on the map')
  await saveScreenshot('hazard-missing')
  await pressButton(page, 'Go back')
  await pressButton(page, /From State lake survey/)
  await waitForText(page, 'Source: State lake survey')
  await page.getByText('Source: State lake survey').scrollIntoViewIfNeeded()
  await saveScreenshot('hazard-imported')
})

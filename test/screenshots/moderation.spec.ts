import { expect } from '@playwright/test'
import { HERON_RESERVOIR_POSITION } from '../../dev/demoPositions'
import { voteAsNewUsers } from '../support/voteAsNewUsers'
import { pressButton, waitForText } from './support/actions'
import { test } from './support/fixtures'
import { pauseRequests } from './support/pauseRequests'

const QUEUE_URL = /\/v1\/moderation\/queue/

test('moderation of a hazard', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const author = await backend.createUser()
  const { id } = await author.reportHazard({
    ...HERON_RESERVOIR_POSITION,
    note: 'Big one just left of the boat lane. Hard to see in any chop.',
    type: 'stump'
  })
  await author.uploadHazardPhoto(id)
  await voteAsNewUsers(backend, id, 'flag', 3)
  await openApp({ url: '/moderation', user: await backend.createUser({ role: 'moderator' }) })

  await waitForText(page, 'Hidden by flags')
  await saveScreenshot('moderation')
  await updateSimulation({ isOnline: false })
  await pressButton(page, 'Dismiss')
  await waitForText(page, 'Can’t reach Covewatch')
  await expect(page.getByText('Depth chart unavailable'), 'no notice covers the pin').toBeHidden()
  await page.getByRole('button', { name: 'Dismiss' }).scrollIntoViewIfNeeded()
  await saveScreenshot('moderation-decision-failed')
  await updateSimulation({ isOnline: true })
  await pressButton(page, 'Hide')
  await saveScreenshot('moderation-hide-prompt')
  await pressButton(page, 'Hide report')
  await waitForText(page, 'Nothing to review')
  await saveScreenshot('moderation-decided')
})

test('moderation of a fuel price', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const moderator = await backend.createUser({ role: 'moderator' })
  const reports = await backend.listFuelReports('Pelican Reservoir')
  await Promise.all(reports.map(report => moderator.flagFuelReport(report.id)))
  const resumeRequests = await pauseRequests(page, QUEUE_URL)
  await openApp({ url: '/moderation', user: moderator })

  await page.getByRole('progressbar', { name: 'Loading' }).waitFor()
  await saveScreenshot('moderation-loading')
  await resumeRequests()
  await waitForText(page, 'Pelican Harbor')
  await saveScreenshot('moderation-fuel')
  await updateSimulation({ isOnline: false })
  await page.getByRole('radio', { name: 'Hidden' }).click()
  await waitForText(page, 'No connection')
  await saveScreenshot('moderation-offline')
  await page.getByRole('radio', { name: 'Flagged' }).click()
  await waitForText(page, 'Couldn’t refresh')
  await saveScreenshot('moderation-stale')
})

test('moderation with an empty queue', async ({ backend, openApp, page, saveScreenshot }) => {
  const moderator = await backend.createUser({ role: 'moderator' })
  const { id } = await (await backend.createUser()).reportHazard({ note: 'Boat for sale, call me' })
  await moderator.voteOnHazard(id, 'flag')
  await moderator.api.POST('/v1/moderation/hazards/{hazard_id}/decisions', {
    body: { decision: 'hide' },
    params: { path: { hazard_id: id } }
  })
  await page.route(QUEUE_URL, route => route.fulfill({ status: 503 }))
  await openApp({ url: '/moderation', user: moderator })

  await waitForText(page, 'That didn’t load')
  await saveScreenshot('moderation-error')
  await page.unroute(QUEUE_URL)
  await pressButton(page, 'Retry')
  await waitForText(page, 'Nothing to review')
  await saveScreenshot('moderation-empty')
  await page.getByRole('radio', { name: 'Hidden' }).click()
  await waitForText(page, 'Hidden by a moderator')
  await expect(page.getByLabel('0 flagged'), 'resolved flags are not shown as zero flags').toBeHidden()
  await saveScreenshot('moderation-hidden')
  await pressButton(page, 'Restore')
  await waitForText(page, 'Nothing is hidden')
  await saveScreenshot('moderation-hidden-empty')
})

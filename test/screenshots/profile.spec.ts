import { HERON_RESERVOIR_POSITION } from '../../dev/demoPositions'
import { voteAsNewUsers } from '../support/voteAsNewUsers'
import { pressButton, waitForText } from './support/actions'
import { test } from './support/fixtures'
import { pauseRequests } from './support/pauseRequests'

test('profile of a guest', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ url: '/profile' })

  await waitForText(page, 'browsing as a guest')
  await saveScreenshot('profile-guest')
  await pressButton(page, 'Settings')
  await waitForText(page, 'Distance')
  await saveScreenshot('settings')
  await pressButton(page, 'Back')
  await pressButton(page, 'Safety notice')
  await waitForText(page, 'In an emergency')
  await saveScreenshot('document-safety')
  await pressButton(page, 'Back')
  await pressButton(page, 'Terms of use')
  await page.getByRole('heading', { name: 'Terms of use' }).waitFor()
  await saveScreenshot('document-terms')
  await pressButton(page, 'Back')
  await pressButton(page, 'Privacy')
  await page.getByRole('heading', { exact: true, name: 'Privacy' }).waitFor()
  await saveScreenshot('document-privacy')
  await pressButton(page, 'Back')
  await pressButton(page, 'Data credits')
  await waitForText(page, 'Maps and design')
  await saveScreenshot('document-credits')
})

test('profile of a moderator', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ url: '/profile', user: await backend.createUser({ role: 'moderator' }) })

  await waitForText(page, 'Moderation')
  await saveScreenshot('profile')
  await pressButton(page, 'Edit display name')
  await saveScreenshot('profile-name')
  await pressButton(page, 'Close sheet')
  await pressButton(page, 'My reports')
  await waitForText(page, 'No reports yet')
  await saveScreenshot('my-reports-empty')
  await pressButton(page, 'Back')
  await pressButton(page, 'Uploads')
  await waitForText(page, 'Everything is uploaded')
  await saveScreenshot('uploads-empty')
  await pressButton(page, 'Back')
  await pressButton(page, 'Sign out')
  await saveScreenshot('profile-sign-out')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Delete account')
  await waitForText(page, 'Deleted for good')
  await saveScreenshot('delete-account')
  await pressButton(page, 'Delete my account')
  await saveScreenshot('delete-account-prompt')
})

test('profile with an expired session and a long name', async ({ backend, openApp, page, saveScreenshot }) => {
  const user = await backend.createUser({ email: 'wilhelmina.featherstonehaugh@example.com' })
  await user.api.DELETE('/v1/auth/sessions/current')
  user.session.user.displayName = 'Wilhelmina Featherstone-Haugh'
  await openApp({ url: '/profile', user })

  await waitForText(page, 'Your session has ended')
  await saveScreenshot('sign-in-expired')
  await pressButton(page, 'Close')
  await waitForText(page, 'You’ve been signed out')
  await saveScreenshot('profile-expired')
})

test('my reports', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const user = await backend.createUser()
  await voteAsNewUsers(backend, (await user.reportHazard({ type: 'debris' })).id, 'flag', 3)
  await voteAsNewUsers(backend, (await user.reportHazard({ type: 'stump' })).id, 'confirm', 2)
  await user.reportHazard({ ...HERON_RESERVOIR_POSITION, type: 'shallow' })
  const resumeRequests = await pauseRequests(page, /\/v1\/me\/hazards/)
  await openApp({ isOnline: false, url: '/my-reports', user })

  await waitForText(page, 'No connection')
  await saveScreenshot('my-reports-offline')
  await updateSimulation({ isOnline: true })
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor()
  await saveScreenshot('my-reports-loading')
  await resumeRequests()
  await waitForText(page, 'Under review')
  await saveScreenshot('my-reports')
})

test('unknown link', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ url: '/unknown' })

  await waitForText(page, 'Page not found')
  await saveScreenshot('not-found')
})

import { HERON_RESERVOIR_POSITION } from '../../dev/demoPositions'
import { voteAsNewUsers } from '../support/voteAsNewUsers'
import { pressButton, waitForText } from './support/actions'
import { test } from './support/fixtures'

const SIGNED_IN_SCREENS = [
  { expectedText: 'Distance', name: 'settings', url: '/settings' },
  { expectedText: 'Deleted for good', name: 'delete-account', url: '/delete-account' },
  { expectedText: 'No reports yet', name: 'my-reports-empty', url: '/my-reports' },
  { expectedText: 'Everything is uploaded', name: 'uploads-empty', url: '/uploads' },
  { expectedText: 'In an emergency', name: 'document-safety', url: '/documents/safety' },
  { expectedText: 'Maps and design', name: 'document-credits', url: '/documents/credits' },
  { expectedText: 'Page not found', name: 'not-found', url: '/unknown' }
]

for (const { expectedText, name, url } of SIGNED_IN_SCREENS) {
  test(name, async ({ backend, openApp, page, saveScreenshot }) => {
    await openApp({ url, user: await backend.createUser() })

    await waitForText(page, expectedText)
    await saveScreenshot(name)
  })
}

test('profile of a guest', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ url: '/profile' })

  await waitForText(page, 'browsing as a guest')
  await saveScreenshot('profile-guest')
})

test('profile of a moderator', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ url: '/profile', user: await backend.createUser({ role: 'moderator' }) })

  await waitForText(page, 'Moderation')
  await saveScreenshot('profile')
  await pressButton(page, 'Edit display name')
  await saveScreenshot('profile-name')
})

test('my reports', async ({ backend, openApp, page, saveScreenshot }) => {
  const user = await backend.createUser()
  await voteAsNewUsers(backend, (await user.reportHazard({ type: 'debris' })).id, 'flag', 3)
  await voteAsNewUsers(backend, (await user.reportHazard({ type: 'stump' })).id, 'confirm', 2)
  await user.reportHazard({ ...HERON_RESERVOIR_POSITION, type: 'shallow' })
  await openApp({ url: '/my-reports', user })

  await waitForText(page, 'Under review')
  await saveScreenshot('my-reports')
})

test('my reports offline', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ isOnline: false, url: '/my-reports', user: await backend.createUser() })

  await waitForText(page, 'No connection')
  await saveScreenshot('my-reports-offline')
})

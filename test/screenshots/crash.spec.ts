import { expect } from '@playwright/test'
import { waitForText } from './support/actions'
import { test as baseTest } from './support/fixtures'

// React logs the error that the boundary catches, so only an uncaught one fails this test.
const test = baseTest.extend({
  failOnPageErrors: async ({ page }, provide) => {
    await provide()
    expect(await page.pageErrors()).toEqual([])
  }
})

test('crash screen', async ({ backend, openApp, page, saveScreenshot }) => {
  // An item without its `hazard` makes the card throw while it renders.
  await page.route(/\/v1\/moderation\/queue/, route =>
    route.fulfill({ json: { items: [{ kind: 'hazard' }], nextCursor: null } })
  )
  await openApp({ url: '/moderation', user: await backend.createUser({ role: 'moderator' }) })

  await waitForText(page, 'Something went wrong')
  await saveScreenshot('crash')
})

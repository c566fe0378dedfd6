import { expect } from '@playwright/test'
import { test } from './support/fixtures'

test('safety notice', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ isOnboarded: false })

  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible()
  await saveScreenshot('onboarding-safety')
})

test('map', async ({ openApp, page, saveScreenshot }) => {
  await openApp()

  await expect(page.getByText(/\d+ within 5/)).toBeVisible()
  await expect(page.getByText('Thunderstorms possible')).toBeVisible()
  await saveScreenshot('map')
})

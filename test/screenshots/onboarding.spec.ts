import { createUniqueEmail } from '../support/createTestBackend'
import { pressButton, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('onboarding steps', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ isOnboarded: false, locationPromptResult: 'denied' })

  await waitForText(page, 'Check official sources')
  await saveScreenshot('onboarding-safety')
  await pressButton(page, 'I understand')
  await saveScreenshot('onboarding-account')
  await pressButton(page, 'Continue as a guest')
  await saveScreenshot('onboarding-location')
  await pressButton(page, 'Use my location')
  await waitForText(page, 'Heron Reservoir')
  await saveScreenshot('onboarding-lake')
})

test('sign-in steps', async ({ backend, openApp, page, saveScreenshot }) => {
  const email = createUniqueEmail()
  await openApp({ url: '/sign-in' })

  await pressButton(page, 'Email me a code')
  await waitForText(page, 'Enter your email address')
  await saveScreenshot('sign-in-invalid-email')
  await page.getByLabel('Email', { exact: true }).fill(email)
  await saveScreenshot('sign-in-email')
  await pressButton(page, 'Email me a code')
  await waitForText(page, 'Check your email')
  const code = await backend.getSignInCode(email)
  await page.getByLabel('6-digit code').fill(String(999_999 - Number(code)).padStart(6, '0'))
  await page.getByRole('alert').waitFor()
  await saveScreenshot('sign-in-wrong-code')
  await page.getByLabel('6-digit code').fill(code)
  await waitForText(page, 'What should we call you?')
  await saveScreenshot('sign-in-name')
})

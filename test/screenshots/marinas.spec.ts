import { randomUUID } from 'node:crypto'
import { pressButton, waitForText } from './support/actions'
import { expireToast } from './support/expireToast'
import { test } from './support/fixtures'
import { collapseLakeHeader } from './support/lakeHome'
import { pauseRequests } from './support/pauseRequests'

test('marinas and a fuel report', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const resumeRequests = await pauseRequests(page, /\/marinas$/)
  await page.clock.install()
  await openApp({ url: '/lake?tab=marinas', user: await backend.createUser() })

  await waitForText(page, '3.2 ft')
  await saveScreenshot('marinas-loading')
  await resumeRequests()
  await waitForText(page, '$4.29')
  await collapseLakeHeader(page)
  await saveScreenshot('marinas')
  await pressButton(page, /^Cedar Point Marina/)
  await pressButton(page, /^Regular/)
  await saveScreenshot('marina')
  await pressButton(page, 'Flag Regular at $4.29/gal')
  await saveScreenshot('fuel-flag-prompt')
  await pressButton(page, 'Cancel')

  await updateSimulation({ isOnline: false })
  await pressButton(page, 'Report fuel price')
  await page.getByLabel('Price per gallon').fill('0.50')
  await pressButton(page, 'Submit price')
  await waitForText(page, 'Enter a price between')
  await saveScreenshot('fuel-report-invalid')
  await page.getByLabel('Price per gallon').fill('4.399')
  await pressButton(page, 'Submit price')
  await waitForText(page, 'Pending upload')
  await expireToast(page)
  await saveScreenshot('fuel-report-pending')
  await pressButton(page, 'Report fuel price')
  await page.getByLabel('Price per gallon').fill('4.49')
  await pressButton(page, 'Submit price')
  await waitForText(page, 'once every 6 hours')
  await saveScreenshot('fuel-report-rate-limited')
  await page.goto('/uploads')
  await waitForText(page, 'Regular at $4.399/gal')
  await saveScreenshot('uploads-fuel')
})

test('a removed marina, then a guest’s fuel report', async ({ backend, openApp, page, saveScreenshot }) => {
  const lake = await backend.getLake('Heron Reservoir')
  await openApp({ url: `/lakes/${lake.id}/marinas/${randomUUID()}` })

  await waitForText(page, 'This marina is no longer listed')
  await saveScreenshot('marina-missing')
  await pressButton(page, 'See other marinas')
  await pressButton(page, 'Report fuel price')
  await waitForText(page, 'Sign in to submit')
  await saveScreenshot('fuel-report-guest')
  await page.getByLabel('Price per gallon').fill('4.39')
  await pressButton(page, 'Close')
  await waitForText(page, 'Discard this price?')
  await saveScreenshot('fuel-report-discard')
})

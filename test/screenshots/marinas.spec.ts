import { pressButton, scrollLakeHome, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('marinas and a fuel report', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ url: '/lake?tab=marinas', user: await backend.createUser() })

  await waitForText(page, '$4.29')
  await waitForText(page, '3.2 ft')
  await scrollLakeHome(page, 106)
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
  await saveScreenshot('fuel-report-pending')
  await page.goto('/uploads')
  await waitForText(page, 'Regular at $4.399/gal')
  await saveScreenshot('uploads-fuel')
})

test('a fuel report in moderation', async ({ backend, openApp, page, saveScreenshot }) => {
  const moderator = await backend.createUser({ role: 'moderator' })
  const reports = await backend.listFuelReports('Pelican Reservoir')
  await Promise.all(reports.map(report => moderator.flagFuelReport(report.id)))
  await openApp({ url: '/moderation', user: moderator })

  await waitForText(page, 'Pelican Harbor')
  await saveScreenshot('moderation-fuel')
})

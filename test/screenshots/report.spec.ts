import { HERON_RESERVOIR_POSITION, LAND_POSITION } from '../../dev/demoPositions'
import { TEST_PHOTO_PATH } from '../support/testPhoto'
import { pressButton, startReport, waitForHazards, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('report form', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ user: await backend.createUser() })
  await waitForHazards(page)

  await startReport(page, 'Rock')
  await page.getByLabel('Note').fill('Ledge runs out from the island.')
  await page.getByLabel('Depth in feet').fill('2')
  await saveScreenshot('report')
  await pressButton(page, 'Close')
  await waitForText(page, 'Discard this report?')
  await saveScreenshot('report-discard')
})

test('report with invalid fields', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ accuracyMeters: 80 })
  await waitForHazards(page)

  await pressButton(page, 'Report a hazard')
  await saveScreenshot('report-weak-gps')
  await pressButton(page, 'Pin is right')
  await page.getByLabel('Depth in feet').fill('500')
  await pressButton(page, 'Sign in to submit')
  await waitForText(page, 'Choose what kind of hazard it is')
  await saveScreenshot('report-invalid')
})

test('report on land', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ position: LAND_POSITION, user: await backend.createUser() })
  await waitForText(page, 'No hazards reported here')

  await startReport(page, 'Stump')
  await pressButton(page, 'Submit report')
  await waitForText(page, 'Place the hazard on the water')
  await saveScreenshot('report-on-land')
})

test('report near a duplicate', async ({ backend, openApp, page, saveScreenshot }) => {
  await (await backend.createUser()).reportHazard({ ...HERON_RESERVOIR_POSITION, lat: 32.8086, note: 'Flat boulder.' })
  await openApp({ user: await backend.createUser() })
  await waitForHazards(page)

  await startReport(page, 'Rock')
  await pressButton(page, 'Submit report')
  await waitForText(page, 'Is this the same hazard?')
  await saveScreenshot('report-duplicate')
})

test('report with camera access denied', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ isPhotoAccessDenied: true })
  await waitForHazards(page)

  await startReport(page, 'Debris')
  await pressButton(page, 'Add photo')
  await pressButton(page, 'Take a photo')
  await waitForText(page, 'Camera access is off')
  await saveScreenshot('report-camera-denied')
})

test('report made offline', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ user: await backend.createUser() })
  await waitForHazards(page)
  await updateSimulation({ isOnline: false })

  await startReport(page, 'Debris')
  await page.getByLabel('Note').fill('Floating dock section, drifting east.')
  await pressButton(page, 'Add photo')
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose from gallery')
  await (await fileChooser).setFiles(TEST_PHOTO_PATH)
  await page.getByRole('button', { name: 'Change photo' }).waitFor()
  await saveScreenshot('report-photo')
  await pressButton(page, 'Submit report')
  await waitForText(page, 'Pending upload')
  await saveScreenshot('map-offline-pending')
  await pressButton(page, /^Debris Pending upload/)
  await saveScreenshot('hazard-pending')
  await pressButton(page, 'Uploads')
  await waitForText(page, 'Waiting for a signal')
  await saveScreenshot('uploads-pending')
})

test('report that the server refused', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ isOnline: false, position: LAND_POSITION, user: await backend.createUser() })
  await waitForText(page, 'aren’t saved on your phone')

  await startReport(page, 'Stump')
  await pressButton(page, 'Submit report')
  await waitForText(page, 'Pending upload')
  await updateSimulation({ isOnline: true })
  await waitForText(page, '1 item not uploaded')
  await saveScreenshot('map-not-uploaded')
  await pressButton(page, 'Review')
  await saveScreenshot('uploads-failed')
})

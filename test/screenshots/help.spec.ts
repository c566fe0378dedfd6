import { pressButton, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('help sheet', async ({ openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ hasGpsSignal: false })
  await pressButton(page, 'SOS, get help')
  await waitForText(page, 'Finding your position')
  await saveScreenshot('help-no-position')

  await updateSimulation({ hasGpsSignal: true })
  await waitForText(page, 'Nearest marina')
  await saveScreenshot('help')

  await updateSimulation({ hasGpsSignal: false })
  await page.clock.setSystemTime(Date.now() + 130_000)
  await waitForText(page, 'Your last known position')
  await saveScreenshot('help-old-position')
})

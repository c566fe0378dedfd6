import { dragScrubber, pressButton, waitForHazards, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('radar', async ({ openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp()
  await waitForHazards(page)
  await waitForText(page, 'Thunderstorms possible')
  await saveScreenshot('map-caution')

  await pressButton(page, 'Show radar')
  await waitForText(page, /min ago|just now/)
  await saveScreenshot('map-radar')
  await dragScrubber(page, 'Radar time', 0.3)
  await waitForText(page, /\b(8|9|10)\d min ago/)
  await saveScreenshot('map-radar-past')
  await updateSimulation({ isOnline: false })
  await waitForText(page, 'Radar unavailable')
  await saveScreenshot('map-radar-unavailable')
})

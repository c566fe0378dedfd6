import { dragScrubber, pressButton, waitForHazards, waitForText } from './support/actions'
import { test } from './support/fixtures'
import { pauseRequests } from './support/pauseRequests'

test('radar', async ({ openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp()
  await waitForHazards(page)
  await waitForText(page, 'Thunderstorms possible')
  const resumeRequests = await pauseRequests(page, /radar\/frames/)

  await pressButton(page, 'Show radar')
  await waitForText(page, 'Loading radar')
  await saveScreenshot('map-radar-loading')
  await resumeRequests()
  await waitForText(page, /min ago|just now/)
  await saveScreenshot('map-radar')
  await dragScrubber(page, 'Radar time', 0.3)
  await waitForText(page, /\b(8|9|10)\d min ago/)
  await saveScreenshot('map-radar-past')
  await updateSimulation({ isOnline: false })
  await waitForText(page, 'Radar unavailable')
  await saveScreenshot('map-radar-unavailable')
})

import { expect, type Page } from '@playwright/test'
import { pressButton, waitForText } from './support/actions'
import { test as baseTest } from './support/fixtures'
import { pauseRequests } from './support/pauseRequests'

const test = baseTest.extend<{ openCuration: (lakeName: string) => Promise<void> }>({
  openCuration: ({ backend, openApp, page }, provide) =>
    provide(async lakeName => {
      const user = await backend.createUser({ role: 'moderator' })
      await openApp({ url: `/moderation/lakes/${(await backend.getLake(lakeName)).id}`, user })
      await waitForText(page, /of 8 set/)
    })
})

/** `offsetX` and `offsetY` are in points from the center of the map. */
async function pressMap(page: Page, testId: string, offsetX: number, offsetY: number): Promise<void> {
  const map = page.getByTestId(testId)
  const { height, width } = await map.evaluate(element => element.getBoundingClientRect())
  await map.click({ position: { x: width / 2 + offsetX, y: height / 2 + offsetY } })
}

test('curation of a complete lake', async ({ openCuration, page, saveScreenshot }) => {
  await openCuration('Heron Reservoir')

  await saveScreenshot('curation')
  await pressButton(page, /^Known fish/)
  await waitForText(page, 'Walleye')
  await saveScreenshot('curation-fish')
  await pressButton(page, 'Close')
  await pressButton(page, /^Approaches and baits/)
  await saveScreenshot('curation-tips')
  await pressButton(page, 'Close')
  await pressButton(page, /^Cedar Point Marina/)
  await saveScreenshot('curation-marina')
  await pressButton(page, 'Delete this marina')
  await saveScreenshot('curation-delete-prompt')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Close')
  await saveScreenshot('curation-lists')
  await pressButton(page, /^West Stump Flat/)
  await saveScreenshot('curation-zone')
  await pressButton(page, 'Edit outline')
  await page.getByLabel('Corner 2', { exact: true }).click()
  await saveScreenshot('curation-zone-corner')
  await pressButton(page, 'Close')
  await pressButton(page, /^Depth chart/)
  await saveScreenshot('curation-chart')
  await pressButton(page, 'Withdraw')
  await saveScreenshot('curation-chart-prompt')
  await pressButton(page, 'Withdraw chart')
  await waitForText(page, 'Republish')
  await saveScreenshot('curation-chart-withdrawn')
  await pressButton(page, 'Republish')
  await waitForText(page, 'Chart published')
  await pressButton(page, 'Back')
  await pressButton(page, /^Approaches and baits/)
  await pressButton(page, 'Remove approach 1')
  await pressButton(page, 'Add bait')
  await page
    .getByLabel(/^Bait \d/)
    .last()
    .fill('Blade bait')
  await pressButton(page, 'Save tips')
  await waitForText(page, '3 approaches')
})

test('curation of a new lake', async ({ openCuration, page, saveScreenshot, updateSimulation }) => {
  await openCuration('Kingfisher Lake')

  await saveScreenshot('curation-new')
  await pressButton(page, /^Depth chart/)
  await saveScreenshot('curation-chart-unsupported')
  await pressButton(page, 'Back')
  await pressButton(page, /^Draw a zone/)
  await pressMap(page, 'outline-map', -50, -50)
  await pressMap(page, 'outline-map', 60, -40)
  await pressMap(page, 'outline-map', -40, 50)
  await saveScreenshot('curation-zone-drawing')
  await pressMap(page, 'outline-map', 50, 60)
  await waitForText(page, 'crosses itself')
  await saveScreenshot('curation-zone-invalid')
  await pressButton(page, 'Close')
  await pressButton(page, 'Discard changes')
  await pressButton(page, /^Details/)
  await page.getByLabel('Region').fill('')
  await page.getByLabel('Normal pool').fill('6,229')
  await pressButton(page, 'Save details')
  await saveScreenshot('curation-details-invalid')
  await pressButton(page, 'Close')
  await pressButton(page, 'Discard changes')
  await pressButton(page, /^Water clarity/)
  await updateSimulation({ isOnline: false })
  await saveScreenshot('curation-clarity-offline')
  await updateSimulation({ isOnline: true })
  await pressButton(page, 'Close')
  await pressButton(page, /^Add a marina/)
  await pressMap(page, 'marina-map', 110, 100)
  await saveScreenshot('curation-marina-position')
  await pressButton(page, 'Next')
  await page.getByLabel('Name', { exact: true }).fill('Halcyon Dock')
  await pressButton(page, 'Save marina')
  await waitForText(page, 'Place the marina on this lake')
  await saveScreenshot('curation-marina-on-land')
})

test('curation of a lake without a depth chart', async ({ openCuration, page, saveScreenshot }) => {
  await openCuration('Cormorant Reservoir')

  await pressButton(page, /^Depth chart/)
  await waitForText(page, 'No depth chart yet')
  await saveScreenshot('curation-chart-empty')
})

test('curation of levels', async ({ openCuration, page, saveScreenshot }) => {
  await openCuration('Osprey Lake')

  await pressButton(page, /^Enter a level/)
  await page.getByLabel('Lake level').fill('41.77')
  await waitForText(page, 'a long way from normal pool')
  await saveScreenshot('curation-level')
  await pressButton(page, 'Close')
  await saveScreenshot('curation-discard-prompt')
  await pressButton(page, 'Discard changes')
  await pressButton(page, /^Gauge/)
  await page.getByLabel('USGS site number').fill('10337000')
  await pressButton(page, 'Test gauge')
  await waitForText(page, 'no usable reading')
  await saveScreenshot('curation-gauge-no-readings')
  await page.getByLabel('USGS site number').fill('DEMO-0003')
  await pressButton(page, 'Test gauge')
  await waitForText(page, 'a long way from normal pool')
  await saveScreenshot('curation-gauge-test')

  // No demo gauge has several series.
  await page.route('**/gauge-tests', async route => {
    const response = await route.fetch()
    const { latest } = await response.json()
    const series = [
      { latest, timeSeriesId: 'first' },
      { latest: { ...latest, differenceFromNormalPoolFt: -0.5, levelFt: 418 }, timeSeriesId: 'second' }
    ]
    await route.fulfill({ json: { latest: null, message: 'Choose one.', outcome: 'several_series', series }, response })
  })
  await pressButton(page, 'Change settings')
  await pressButton(page, 'Test gauge')
  await pressButton(page, 'Save gauge')
  await waitForText(page, 'Choose the sensor')
  await page.getByRole('radio', { name: 'Sensor 2' }).click()
  await saveScreenshot('curation-gauge-series')
  await pressButton(page, 'Delete this gauge')
  await saveScreenshot('curation-gauge-delete')
})

test('curation entry and load failure', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ url: '/moderation', user: await backend.createUser({ role: 'moderator' }) })

  await pressButton(page, 'Curate a lake')
  await waitForText(page, 'Kingfisher Lake')
  await saveScreenshot('curation-search')
  await updateSimulation({ isOnline: false })
  await pressButton(page, /^Heron Reservoir/)
  await waitForText(page, 'No connection')
  await saveScreenshot('curation-offline')
  await pauseRequests(page, '**/v1/moderation/lakes/*')
  await updateSimulation({ isOnline: true })
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await saveScreenshot('curation-loading')
})

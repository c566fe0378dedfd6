import { expect, type Page } from '@playwright/test'
import dayjs from 'dayjs'
import { LOON_POND_POSITION } from '../../dev/demoPositions'
import { pressButton, waitForText } from './support/actions'
import { expireToast } from './support/expireToast'
import { test } from './support/fixtures'
import { pauseRequests } from './support/pauseRequests'

const PACK_DATA_URL = /offline-pack\/data/
// Refreshes the displayed ages, and outlasts a toast.
const CLOCK_REFRESH_INTERVAL_MS = 30_000

async function openDownloadSheet(page: Page, lakeName: string): Promise<void> {
  await pressButton(page, 'Download a lake')
  await page.getByLabel('Lake name').fill(lakeName)
  await pressButton(page, new RegExp(`^${lakeName}.*acres`))
  await waitForText(page, /^Download · /)
}

async function downloadLake(page: Page, lakeName: string): Promise<void> {
  await openDownloadSheet(page, lakeName)
  await pressButton(page, /^Download · /)
  await waitForText(page, `${lakeName} is ready offline`)
}

test('offline lakes', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  test.slow()
  const user = await backend.createUser({ plan: 'pro_annual' })
  await page.clock.setSystemTime(dayjs().subtract(9, 'day').toDate())
  await openApp({ url: '/offline-lakes', user })
  await waitForText(page, '0 / 10')
  await saveScreenshot('offline-lakes-empty')

  await downloadLake(page, 'Loon Pond')
  await page.clock.setSystemTime(new Date())
  await downloadLake(page, 'Kingfisher Lake')
  await page.clock.fastForward(CLOCK_REFRESH_INTERVAL_MS)
  await pressButton(page, 'Options for Kingfisher Lake')
  await saveScreenshot('offline-lake-options')
  await pressButton(page, 'Remove')
  await saveScreenshot('offline-lake-remove')
  await pressButton(page, 'Keep it')

  await updateSimulation({ isOnline: false })
  await pressButton(page, 'Update')
  await waitForText(page, 'Update stopped')
  await updateSimulation({ isOnline: true })
  await page.clock.fastForward(CLOCK_REFRESH_INTERVAL_MS)
  await pauseRequests(page, PACK_DATA_URL)
  await openDownloadSheet(page, 'Osprey Lake')
  await saveScreenshot('offline-lake-download')
  await pressButton(page, /^Download · /)
  await waitForText(page, /^Downloading (?!0\.0)/)
  await saveScreenshot('offline-lakes')

  await user.setSubscription({ status: 'expired' })
  await page.reload()
  await waitForText(page, 'Unlock with Pro')
  await saveScreenshot('offline-lakes-lapsed')
})

test('offline lake from Lake Home', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const user = await backend.createUser({ plan: 'pro_annual' })
  await page.clock.install()
  await openApp({ offlineLakeCount: 9, position: LOON_POND_POSITION, url: '/lake', user })
  await waitForText(page, 'Sunrise')
  await updateSimulation({ isOnline: false })
  await pressButton(page, 'Download or export')
  await waitForText(page, 'Can’t reach Covewatch')
  await saveScreenshot('offline-lake-home-error')
  await updateSimulation({ isOnline: true })
  await pressButton(page, /^Download · /)
  await waitForText(page, 'Saved on this phone')
  await waitForText(page, 'Loon Pond is ready offline')
  await expireToast(page)
  await pressButton(page, /^Export hazards/)
  await waitForText(page, 'Nothing to export')
  await saveScreenshot('offline-lake-home')

  await updateSimulation({ isOnline: false })
  await page.goto('/offline-lakes')
  await pressButton(page, 'Download a lake')
  await waitForText(page, 'Remove a lake first')
  await saveScreenshot('offline-lakes-limit')

  await pressButton(page, 'Back')
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible()
  // A wheel event right after the navigation can have no effect.
  await expect(async () => {
    await page.getByLabel('Your position').hover({ force: true })
    await page.mouse.wheel(0, -600)
    await expect(page.getByLabel(/^Depth lines/)).toBeVisible({ timeout: 2000 })
  }).toPass()
  await saveScreenshot('offline-lake-contours')
})

test('offline lakes without Pro', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ url: '/lake' })
  await waitForText(page, 'Sunrise')
  await pressButton(page, 'Download or export')
  await waitForText(page, 'Download with Pro')
  await saveScreenshot('offline-lake-home-locked')

  await pressButton(page, 'Offline lakes')
  await waitForText(page, 'No offline lakes yet')
  await saveScreenshot('offline-lakes-locked')
})

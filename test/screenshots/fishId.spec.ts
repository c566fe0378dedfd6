import type { FishId } from '@domain/entities/FishId'
import type { Route } from '@playwright/test'
import { pressButton, waitForText } from './support/actions'
import { chooseFishPhoto, drawFishPhoto } from './support/fishPhoto'
import { test } from './support/fixtures'

/** Halves the confidences of the oldest fish ID in a list response. */
async function lowerOldestConfidence(route: Route): Promise<void> {
  const response = await route.fetch()
  const { items, ...fishIdPage }: { items: FishId[] } = await response.json()
  const oldestItems = items.slice(-1).map(fishId => ({
    ...fishId,
    alternatives: fishId.alternatives.map(candidate => ({ ...candidate, confidence: candidate.confidence / 2 })),
    confidence: fishId.confidence / 2
  }))
  await route.fulfill({ json: { ...fishIdPage, items: [...items.slice(0, -1), ...oldestItems] }, response })
}

test('fish ID', async ({ backend, openApp, page, saveScreenshot }) => {
  const user = await backend.createUser()
  await user.spendFishIds(2, await drawFishPhoto())
  await page.route('**/v1/fish-ids', route =>
    route.request().method() === 'GET' ? lowerOldestConfidence(route) : route.fallback()
  )
  await openApp({ url: '/fish-id', user })

  await page.getByRole('img', { name: 'Photo' }).first().waitFor()
  await saveScreenshot('fish-id')
  await chooseFishPhoto(page)
  await waitForText(page, 'Only a result uses')
  await saveScreenshot('fish-id-photo')
  await backend.setIdentifier('unavailable')
  await pressButton(page, 'Identify')
  await waitForText(page, 'We couldn’t check that photo')
  await saveScreenshot('fish-id-failed')
  await backend.setIdentifier('none')
  await pressButton(page, 'Try again')
  await waitForText(page, '0 of 3 left')
  await saveScreenshot('fish-id-result')
  await pressButton(page, 'Identify another fish')
  await waitForText(page, 'Your quota resets on the 1st')
  await saveScreenshot('fish-id-quota')
  await pressButton(page, /Largemouth bass/)
  await page.getByRole('img', { name: 'Identified photo' }).waitFor()
  await saveScreenshot('fish-id-recent')
  await pressButton(page, 'Back')
  await page
    .getByRole('button', { name: /Largemouth bass/ })
    .last()
    .click()
  await waitForText(page, 'Best guess, not a sure match')
  await saveScreenshot('fish-id-low-confidence')
})

test('fish ID without a result', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await backend.setIdentifier('no_fish')
  await openApp({ isPhotoAccessDenied: true, url: '/fish-id', user: await backend.createUser() })

  await pressButton(page, 'Take a photo')
  await waitForText(page, 'Camera access is off')
  await saveScreenshot('fish-id-denied')
  await updateSimulation({ isOnline: false, isPhotoAccessDenied: false })
  await chooseFishPhoto(page)
  await waitForText(page, 'Log it without an ID')
  await saveScreenshot('fish-id-offline')
  await pressButton(page, 'Back')
  await waitForText(page, 'Discard this photo?')
  await saveScreenshot('fish-id-discard')
  await pressButton(page, 'Keep photo')
  await updateSimulation({ isOnline: true })
  await pressButton(page, 'Identify')
  await waitForText(page, 'No fish found')
  await saveScreenshot('fish-id-no-fish')
  await backend.setIdentifier('timeout')
  await pressButton(page, 'Use another photo')
  await chooseFishPhoto(page)
  await pressButton(page, 'Identify')
  await waitForText(page, 'Identifying…')
  await saveScreenshot('fish-id-progress')
  await page.route('**/v1/capabilities', async route =>
    route.fulfill({ json: { billing: true, fishId: false }, response: await route.fetch() })
  )
  await page.reload()
  await waitForText(page, 'Fish ID isn’t available yet')
  await saveScreenshot('fish-id-not-configured')
})

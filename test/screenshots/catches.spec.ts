import type { Route } from '@playwright/test'
import dayjs from 'dayjs'
import { randomUUID } from 'node:crypto'
import { HERON_RESERVOIR_POSITION } from '../../dev/demoPositions'
import type { TestBackend } from '../support/createTestBackend'
import { pressButton, waitForHazards, waitForText } from './support/actions'
import { chooseFishPhoto, drawFishPhoto } from './support/fishPhoto'
import { test } from './support/fixtures'

const CATCHES = [
  { ageDays: 0, lengthIn: 21.5, speciesName: 'Largemouth bass', styleName: 'bass', weightLb: 5.8 },
  { ageDays: 1, lengthIn: 12, speciesName: 'White crappie', styleName: 'crappie', weightLb: 1.1 },
  { ageDays: 3, lengthIn: 24, speciesName: 'Channel catfish', styleName: 'catfish', weightLb: 6.2 },
  { ageDays: 4, lengthIn: 8, speciesName: 'Bluegill', styleName: 'bluegill', weightLb: null },
  { ageDays: 45, lengthIn: 22, speciesName: 'Largemouth bass', styleName: 'bass', weightLb: 4.9 }
] as const

async function createAngler(backend: TestBackend) {
  const user = await backend.createUser()
  const lake = await backend.getLake('Heron Reservoir')
  for (const { ageDays, styleName, ...fields } of CATCHES) {
    const { id } = await user.logCatch({
      ...fields,
      ...HERON_RESERVOIR_POSITION,
      caughtAt: dayjs().subtract(ageDays, 'day').toISOString(),
      lakeId: lake.id,
      note: 'Green pumpkin jig on the drop-off, about 12 ft down. Released.'
    })
    await user.uploadCatchPhoto(id, await drawFishPhoto(styleName))
  }

  return user
}

test('catch log', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  const user = await createAngler(backend)
  await openApp({ url: '/catches', user })

  await page.getByRole('img', { name: 'Photo' }).nth(1).waitFor()
  await saveScreenshot('catches')
  await pressButton(page, 'All species')
  await saveScreenshot('catches-filter')
  await page.getByRole('radio', { name: /Largemouth bass/ }).click()
  await saveScreenshot('catches-filtered')
  await pressButton(page, 'Bests')
  await waitForText(page, 'Best of 2 catches')
  await saveScreenshot('catches-bests')
  await pressButton(page, /Best of 2 catches/)
  await page.getByRole('img', { name: 'Largemouth bass' }).waitFor()
  await saveScreenshot('catch-detail')
  await page.getByTestId('catch-map-preview').scrollIntoViewIfNeeded()
  await saveScreenshot('catch-detail-map')
  await pressButton(page, 'Delete')
  await saveScreenshot('catch-delete')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Edit')
  await waitForText(page, 'Edit catch')
  await saveScreenshot('catch-edit')
  await pressButton(page, 'Close')
  await pressButton(page, 'Back')
  await waitForText(page, 'Personal bests')
  await pressButton(page, 'Back')
  await updateSimulation({ isOnline: false })
  await user.api.DELETE('/v1/auth/sessions/current')
  await updateSimulation({ isOnline: true })
  await waitForText(page, 'Your session has ended')
  await pressButton(page, 'Close')
  await waitForText(page, 'You’ve been signed out')
  await saveScreenshot('catches-expired')
})

test('catch form', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ user: await backend.createUser() })
  await waitForHazards(page)

  await page.getByRole('tab', { name: 'Catches' }).click()
  await waitForText(page, 'No catches yet')
  await saveScreenshot('catches-empty')
  await pressButton(page, 'Log catch')
  await waitForText(page, 'Add photo')
  await saveScreenshot('catch-form')
  await pressButton(page, /^Position/)
  await saveScreenshot('catch-form-position')
  await pressButton(page, 'Use this position')
  await pressButton(page, /^Lake\s?Heron/)
  await waitForText(page, 'Loon Pond')
  await saveScreenshot('catch-form-lake')
  await pressButton(page, 'Back')
  await page.getByLabel('Length in inches').fill('215')
  await pressButton(page, 'Save catch')
  await waitForText(page, 'Enter the species')
  await saveScreenshot('catch-form-invalid')
  await page.getByLabel('Species').fill('Largemouth bass')
  await page.getByLabel('Length in inches').fill('21.5')
  await pressButton(page, 'Close')
  await saveScreenshot('catch-discard')
  await pressButton(page, 'Keep editing')
  await pressButton(page, 'Add photo')
  await chooseFishPhoto(page)
  await pressButton(page, /^Time/)
  await page.getByText(/^Catches are private/).scrollIntoViewIfNeeded()
  await saveScreenshot('catch-form-end')
  await updateSimulation({ isOnline: false })
  await pressButton(page, 'Save catch')
  await waitForText(page, 'Pending upload')
  await page.reload()
  await waitForText(page, 'Couldn’t refresh')
  await saveScreenshot('catches-pending')
  await pressButton(page, /Pending upload/)
  await waitForText(page, 'Saved on your phone until it’s sent')
  await saveScreenshot('catch-detail-pending')
})

test('catch log while loading, failed and full', async ({
  backend,
  openApp,
  page,
  saveScreenshot,
  updateSimulation
}) => {
  const user = await backend.createUser()
  await user.logCatches(24)
  await user.logCatch({ speciesName: 'Hybrid striped bass (white bass and striped bass cross)' })
  const interceptedRoute = new Promise<Route>(resolve => void page.route('**/v1/catches?*', resolve, { times: 1 }))
  await openApp({ url: '/catches', user })

  const route = await interceptedRoute
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor()
  await saveScreenshot('catches-loading')
  await updateSimulation({ isOnline: false })
  await route.abort()
  await waitForText(page, 'No connection')
  await saveScreenshot('catches-error')
  await updateSimulation({ isOnline: true })
  await waitForText(page, '25 / 25')
  await saveScreenshot('catches-full')
  await pressButton(page, 'Bests')
  await waitForText(page, 'No personal bests yet')
  await saveScreenshot('catches-bests-empty')
  await pressButton(page, 'Back')
  await pressButton(page, /^Hybrid striped bass/)
  await saveScreenshot('catch-detail-no-photo')
  await pressButton(page, 'Back')
  await pressButton(page, 'Log catch')
  await waitForText(page, 'Add photo')
  await saveScreenshot('catch-form-full')
})

test('catch log of a Pro user who lapses', async ({ backend, openApp, page, saveScreenshot }) => {
  const user = await backend.createUser({ plan: 'pro_monthly' })
  await user.logCatch({ lakeId: (await backend.getLake('Loon Pond')).id, speciesName: 'Walleye' })
  await user.logCatch({ speciesName: 'Bluegill' })
  await openApp({ url: `/catches/${randomUUID()}`, user })

  await waitForText(page, 'This catch isn’t in your log')
  await saveScreenshot('catch-missing')
  await pressButton(page, 'Open your log')
  await pressButton(page, 'All species')
  await page.getByRole('radio', { name: /Bluegill/ }).click()
  await pressButton(page, 'All lakes')
  await page.getByRole('radio', { name: /Loon Pond/ }).click()
  await waitForText(page, 'No catches match')
  await saveScreenshot('catches-no-match')
  await user.logCatches(25)
  await user.setSubscription({ status: 'expired' })
  await page.reload()
  await waitForText(page, '27 / 25')
  await saveScreenshot('catches-lapsed')
})

test('catch log of a guest', async ({ openApp, page, saveScreenshot }) => {
  await openApp({ url: '/catches' })

  await waitForText(page, 'Remember every fish')
  await saveScreenshot('catches-guest')
})

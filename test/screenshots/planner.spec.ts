import type { ApiSchemas } from '@/types/api'
import dayjs from 'dayjs'
import { KINGFISHER_LAKE_POSITION } from '../../dev/demoPositions'
import { pressButton, scrollLakeHome, waitForText } from './support/actions'
import { test } from './support/fixtures'

test('planner paywall', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ url: '/lake?tab=planner', user: await backend.createUser() })

  await waitForText(page, 'a year')
  await saveScreenshot('planner-paywall')
})

test('planning a day', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ url: '/lake?tab=planner', user: await backend.createUser({ plan: 'pro_annual' }) })

  await waitForText(page, 'Best window')
  await scrollLakeHome(page, 110)
  await saveScreenshot('planner-today')
  await page.getByRole('radio').nth(2).click()
  await waitForText(page, 'Best window')
  await saveScreenshot('planner')
  await pressButton(page, 'Open calendar')
  await saveScreenshot('planner-calendar')
  await pressButton(page, 'Close sheet')

  await pressButton(page, 'Save plan with notes')
  await page.getByLabel('Notes (optional)').fill('Launch at Cedar Point with Sam. Back at the ramp by 2.')
  await updateSimulation({ isOnline: false })
  await pressButton(page, 'Save plan')
  await waitForText(page, 'Can’t reach Covewatch')
  await saveScreenshot('planner-save-failed')
  await pressButton(page, 'Close sheet')
  await saveScreenshot('planner-discard')
  await pressButton(page, 'Keep editing')
  await updateSimulation({ isOnline: true })
  await pressButton(page, 'Save plan')
  await waitForText(page, 'Plan saved')
  await scrollLakeHome(page, 2000)
  await saveScreenshot('planner-saved')
  await pressButton(page, 'Open saved plan')
  await saveScreenshot('planner-plan')
})

test('a changed plan on an unsupported lake', async ({ backend, openApp, page, saveScreenshot }) => {
  // The fake forecast never changes, so the list is rewritten to have had an earlier end.
  await page.route('**/day-plans?*', async route => {
    const response = await route.fetch()
    const planPage: ApiSchemas['DayPlanPage'] = await response.json()
    const items = planPage.items.map(plan => ({
      ...plan,
      bestWindowEnd: { ...plan.bestWindowEnd, utc: dayjs(plan.bestWindowEnd?.utc).subtract(2, 'hour').toISOString() },
      comparison: { ...plan.comparison, change: 'extended' }
    }))
    await route.fulfill({ json: { ...planPage, items }, response })
  })
  const user = await backend.createUser({ plan: 'pro_annual' })
  await openApp({ position: KINGFISHER_LAKE_POSITION, url: '/lake?tab=planner', user })
  await page.getByRole('radio').nth(3).click()
  await pressButton(page, 'Save plan with notes')
  await pressButton(page, 'Save plan')

  await waitForText(page, 'Plan saved')
  await scrollLakeHome(page, 70)
  await saveScreenshot('planner-changed')
  await pressButton(page, 'Review')
  await saveScreenshot('planner-plan-changed')
  await pressButton(page, 'Delete plan')
  await saveScreenshot('planner-delete')
})

test('a changed plan with a caution from an old forecast', async ({ backend, openApp, page, saveScreenshot }) => {
  await page.route('**/day-plans?*', async route => {
    const response = await route.fetch()
    const planPage: ApiSchemas['DayPlanPage'] = await response.json()
    const items = planPage.items.map(plan => {
      const start = { ...plan.dayEnd, utc: dayjs(plan.dayEnd.utc).subtract(6, 'hour').toISOString() }
      const cautions = [{ end: plan.dayEnd, kind: 'thunder', showFrom: start.utc, start }]

      return { ...plan, comparison: { ...plan.comparison, cautions, change: 'moved', isFallback: true } }
    })
    await route.fulfill({ json: { ...planPage, items }, response })
  })
  await openApp({ url: '/lake?tab=planner', user: await backend.createUser({ plan: 'pro_annual' }) })
  await page.getByRole('radio').nth(3).click()
  await pressButton(page, 'Save plan with notes')
  await pressButton(page, 'Save plan')

  await page.getByText('Caution', { exact: true }).scrollIntoViewIfNeeded()
  await saveScreenshot('planner-badges')
  await pressButton(page, 'Open saved plan')
  await saveScreenshot('planner-plan-old-forecast')
})

test('unsaved notes after a change of lake', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ url: '/lake?tab=planner', user: await backend.createUser({ plan: 'pro_annual' }) })
  await pressButton(page, 'Save plan with notes')
  await page.getByRole('textbox', { name: 'Notes (optional)' }).fill('North ramp')

  await updateSimulation({ position: KINGFISHER_LAKE_POSITION })
  await waitForText(page, 'You have unsaved notes')
  await saveScreenshot('planner-unsaved-notes')
})

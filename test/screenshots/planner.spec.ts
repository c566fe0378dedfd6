import type { ApiSchemas } from '@/types/api'
import type { DayPlan } from '@domain/entities/DayPlan'
import type { WeatherCaution } from '@domain/entities/Forecast'
import type { LocalTime } from '@domain/entities/LocalTime'
import { expect, type Page } from '@playwright/test'
import dayjs from 'dayjs'
import { KINGFISHER_LAKE_POSITION } from '../../dev/demoPositions'
import { pressButton, scrollLakeHome, waitForText } from './support/actions'
import { expireToast } from './support/expireToast'
import { test } from './support/fixtures'
import { collapseLakeHeader, scrollLakeHomeTo } from './support/lakeHome'

function addHours(time: LocalTime, hourCount: number): LocalTime {
  return { ...time, utc: dayjs(time.utc).add(hourCount, 'hour').toISOString() }
}

/** The fake forecast never changes, so this changes the plans in each list response. */
async function rewritePlans(page: Page, buildChanges: (plan: DayPlan) => Partial<DayPlan>): Promise<void> {
  await page.route('**/day-plans?*', async route => {
    const response = await route.fetch()
    const planPage: ApiSchemas['DayPlanPage'] = await response.json()
    const items = planPage.items.map(plan => ({ ...plan, ...buildChanges(plan) }))
    await route.fulfill({ json: { ...planPage, items }, response })
  })
}

async function savePlan(page: Page): Promise<void> {
  await pressButton(page, 'Save plan')
  await waitForText(page, 'Plan saved')
  await expireToast(page)
}

async function saveLaterPlan(page: Page): Promise<void> {
  await page.getByRole('radio').nth(3).click()
  await pressButton(page, 'Save plan with notes')
  await savePlan(page)
  await waitForText(page, /^Changed$/)
}

test.beforeEach(({ page }) => page.clock.install())

test('planner paywall', async ({ backend, openApp, page, saveScreenshot }) => {
  await openApp({ url: '/lake?tab=planner', user: await backend.createUser() })

  await waitForText(page, 'a year')
  await saveScreenshot('planner-paywall')
})

test('planning a day', async ({ backend, openApp, page, saveScreenshot, updateSimulation }) => {
  await openApp({ url: '/lake?tab=planner', user: await backend.createUser({ plan: 'pro_annual' }) })

  await waitForText(page, 'Best window')
  await collapseLakeHeader(page)
  await saveScreenshot('planner-today')
  expect((await page.getByRole('radio').first().boundingBox())?.width).toBeGreaterThanOrEqual(44)
  await page.getByRole('radio').nth(2).click()
  await waitForText(page, 'Best window')
  await saveScreenshot('planner')
  await pressButton(page, 'Open calendar')
  await saveScreenshot('planner-calendar')
  const calendarDay = page.getByRole('dialog').locator('[tabindex="0"]', { hasText: /^\d\d?$/ })
  expect((await calendarDay.first().boundingBox())?.height).toBeGreaterThanOrEqual(48)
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
  await savePlan(page)
  await scrollLakeHome(page, 2000)
  await saveScreenshot('planner-saved')
  await pressButton(page, 'Open saved plan')
  await saveScreenshot('planner-plan')

  await pressButton(page, 'Edit notes')
  await page.getByLabel('Notes (optional)').fill('North ramp')
  await updateSimulation({ position: KINGFISHER_LAKE_POSITION })
  await waitForText(page, 'You have unsaved notes')
  await waitForText(page, 'Best window')
  await saveScreenshot('planner-unsaved-notes')
})

test('a changed plan on an unsupported lake', async ({ backend, openApp, page, saveScreenshot }) => {
  await rewritePlans(page, ({ bestWindowEnd, comparison }) => ({
    bestWindowEnd: bestWindowEnd && addHours(bestWindowEnd, -2),
    comparison: comparison && { ...comparison, change: 'extended' }
  }))
  const user = await backend.createUser({ plan: 'pro_annual' })
  await openApp({ position: KINGFISHER_LAKE_POSITION, url: '/lake?tab=planner', user })
  await saveLaterPlan(page)

  await collapseLakeHeader(page)
  await saveScreenshot('planner-changed')
  await pressButton(page, 'Review')
  await saveScreenshot('planner-plan-changed')
  await pressButton(page, 'Delete plan')
  await saveScreenshot('planner-delete')
})

test('a changed plan with a caution from an old forecast', async ({ backend, openApp, page, saveScreenshot }) => {
  await backend.getForecast('Heron Reservoir')
  await backend.setProvider('weather', { cacheAgeMinutes: 190, failureMode: 'unavailable' })
  await rewritePlans(page, ({ comparison, dayEnd }) => {
    const start = addHours(dayEnd, -6)
    const caution: WeatherCaution = { end: dayEnd, kind: 'thunder', showFrom: start.utc, start }

    return {
      bestWindowEnd: dayEnd,
      comparison: comparison && { ...comparison, cautions: [caution], change: 'shortened' }
    }
  })
  await openApp({ url: '/lake?tab=planner', user: await backend.createUser({ plan: 'pro_annual' }) })
  await waitForText(page, 'Forecast from')
  await collapseLakeHeader(page)
  await saveScreenshot('planner-stale')
  await saveLaterPlan(page)

  await scrollLakeHomeTo(page, page.getByText('Saved plans'))
  await waitForText(page, /^Caution$/)
  await saveScreenshot('planner-badges')
  await pressButton(page, 'Open saved plan')
  await saveScreenshot('planner-plan-old-forecast')
})

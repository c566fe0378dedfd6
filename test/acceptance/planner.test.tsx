import type { ApiSchemas } from '@/types/api'
import { buildCaution } from '@domain/__tests__/conditionBuilders'
import type { DayPlan, DayPlanComparison } from '@domain/entities/DayPlan'
import { getResponseData } from '@domain/services/ApiClient'
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import dayjs from 'dayjs'
import CalendarPicker from 'react-native-calendar-picker'
import { HERON_RESERVOIR_POSITION } from '../../dev/demoPositions'
import { enterText, pressButton, pressRadio, pressTab, waitForTextRemoval } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'

const PAYWALL_HEADLINE = 'Find the best hours to be on the water'

async function openPlanner() {
  const user = await backend.createUser({ plan: 'pro_annual' })
  const testContext = await createTestContext({ url: '/lake?tab=planner', user })
  await screen.findByText('Best window')
  const listPlans = async () => (await getResponseData(user.api.GET('/v1/day-plans'))).items

  return { listPlans, testContext, user }
}

/** Three days ahead is a future date at the lake in any time zone, also across midnight. */
async function selectLaterDay(): Promise<void> {
  await pressRadio(dayjs().add(3, 'day').format('dddd, MMM D'))
}

async function startPlan(notes: string): Promise<void> {
  await selectLaterDay()
  fireEvent.press(await screen.findByRole('button', { disabled: false, name: 'Save plan with notes' }))
  await enterText('Notes (optional)', notes)
}

async function savePlan(): Promise<void> {
  await pressButton('Save plan')
  await waitForTextRemoval('Notes (optional)')
}

async function saveAndReopenPlan(notes: string): Promise<void> {
  await startPlan(notes)
  await savePlan()
  await pressButton('Open saved plan')
}

/** The fake forecast never changes, so this rewrites the comparison of the saved plan in each list response. */
async function savePlanWithComparison(buildChanges: (plan: DayPlan) => Partial<DayPlanComparison>) {
  const planner = await openPlanner()
  const removeInterceptor = planner.testContext.interceptRequests('GET /v1/day-plans', async sendRequest => {
    const page: ApiSchemas['DayPlanPage'] = await (await sendRequest()).json()
    const items = page.items.map(plan => ({ ...plan, comparison: { ...plan.comparison, ...buildChanges(plan) } }))

    return new Response(JSON.stringify({ ...page, items }))
  })
  await startPlan('North ramp')
  await savePlan()

  return { ...planner, removeInterceptor }
}

describe('acceptance check 8: planner for free users', () => {
  it('shows the paywall, and the planner after a test checkout', async () => {
    await createTestContext({ url: '/lake', user: await backend.createUser() })

    await pressTab('Planner')
    expect(await screen.findByText(PAYWALL_HEADLINE)).toBeOnTheScreen()

    await screen.findByRole('radio', { name: /Annual/ })
    await pressButton('Continue with Annual')
    expect(await screen.findByText('Best window')).toBeOnTheScreen()
  })
})

describe('planner', () => {
  it('returns to the paywall when the server refuses a lapsed user', async () => {
    const { user } = await openPlanner()
    await user.setSubscription({ status: 'expired' })

    await selectLaterDay()

    expect(await screen.findByText(PAYWALL_HEADLINE)).toBeOnTheScreen()
  })

  it('keeps the notes through a failed save', async () => {
    const { listPlans, testContext } = await openPlanner()
    await startPlan('North ramp')
    await testContext.updateSimulation({ isOnline: false })
    await pressButton('Save plan')
    await screen.findByText(/^Can’t reach Covewatch/)

    await testContext.updateSimulation({ isOnline: true })
    await savePlan()

    expect(await listPlans()).toMatchObject([{ notes: 'North ramp' }])
  })

  it('has a scroll view that does not capture taps while the keyboard is open', async () => {
    await openPlanner()

    expect(screen.getByTestId('lake-home')).toHaveProp('keyboardShouldPersistTaps', 'handled')
  })

  it('asks before discarding typed notes', async () => {
    await openPlanner()
    await startPlan('North ramp')

    await pressButton('Close sheet')
    await pressButton('Keep editing')

    expect(await screen.findByDisplayValue('North ramp')).toBeOnTheScreen()
  })

  it('edits the notes of a saved plan', async () => {
    const { listPlans } = await openPlanner()
    await saveAndReopenPlan('North ramp')

    await pressButton('Edit notes')
    fireEvent.changeText(await screen.findByDisplayValue('North ramp'), 'South ramp')
    await savePlan()

    expect(await listPlans()).toMatchObject([{ notes: 'South ramp' }])
  })

  it('shows the saved notes when the list fails to reload', async () => {
    const { testContext } = await openPlanner()
    await saveAndReopenPlan('North ramp')
    testContext.interceptRequests('GET /v1/day-plans', () => Promise.reject(new TypeError('Network request failed')))

    await pressButton('Edit notes')
    fireEvent.changeText(await screen.findByDisplayValue('North ramp'), 'South ramp')
    await savePlan()
    await pressButton('Open saved plan')

    expect(screen.getByText('South ramp')).toBeOnTheScreen()
  })

  it('keeps unsaved notes when the position changes the chosen lake', async () => {
    const { listPlans, testContext } = await openPlanner()
    await startPlan('North ramp')

    await testContext.updateSimulation({ position: HERON_RESERVOIR_POSITION })
    await pressButton('Finish')
    await savePlan()

    expect(await listPlans()).toMatchObject([{ lakeName: 'Loon Pond', notes: 'North ramp' }])
    await waitForTextRemoval('You have unsaved notes')
  })

  it('keeps unsaved notes when the app is killed', async () => {
    const { testContext } = await openPlanner()
    await startPlan('North ramp')

    await testContext.restartApp('/lake?tab=planner')
    await pressButton('Finish')

    expect(screen.getByDisplayValue('North ramp')).toBeOnTheScreen()
  })

  it('selects the day that is picked in the calendar', async () => {
    await openPlanner()
    // The calendar opens on the month of the selected day, so the picked day must be in that month.
    const selectedDay = dayjs().add(3, 'day')
    const pickedDay = selectedDay.add(selectedDay.date() === 1 ? 1 : -1, 'day')
    await selectLaterDay()

    await pressButton('Open calendar')
    fireEvent.press(within(screen.UNSAFE_getByType(CalendarPicker)).getByText(String(pickedDay.date())))

    expect(await screen.findByRole('radio', { name: pickedDay.format('dddd, MMM D') })).toBeChecked()
  })

  it('shares a plan as text', async () => {
    const { testContext } = await openPlanner()
    await saveAndReopenPlan('North ramp')

    await pressButton('Share')

    await waitFor(() =>
      expect(testContext.mocks.shareText).toHaveBeenCalledWith(
        expect.stringMatching(/^Loon Pond, [^]+Notes: North ramp/)
      )
    )
  })

  it('deletes a plan after confirmation', async () => {
    const { listPlans } = await openPlanner()
    await saveAndReopenPlan('North ramp')

    await pressButton('Delete plan')
    await screen.findByText('Delete this plan?')
    await pressButton('Delete plan')
    await screen.findByText('Plan deleted')

    expect(await listPlans()).toEqual([])
  })
})

describe('a plan whose best window has changed', () => {
  it('shows the saved window beside the latest one', async () => {
    await savePlanWithComparison(() => ({ change: 'moved' }))

    expect(await screen.findByText(/^Saved: .+\sLatest: /)).toBeOnTheScreen()
  })

  it('adopts the latest forecast and keeps its notes', async () => {
    const { listPlans, removeInterceptor, testContext } = await savePlanWithComparison(() => ({ change: 'moved' }))
    await pressButton('Review')

    await pressButton('Update to the latest forecast')
    removeInterceptor()
    await waitForTextRemoval('Changed')

    expect(testContext.countRequests('POST /v1/day-plans')).toBe(2)
    expect(await listPlans()).toMatchObject([{ notes: 'North ramp' }])
  })

  it('does not call a fallback forecast the latest', async () => {
    await savePlanWithComparison(() => ({ change: 'moved', isFallback: true }))

    await pressButton('Review')

    expect(screen.getByText(/^Old forecast from /)).toBeOnTheScreen()
    expect(screen.queryByText(/latest/i)).toBeNull()
  })

  it('also has the badge of its weather caution', async () => {
    await savePlanWithComparison(({ dayEnd }) => ({
      cautions: [{ ...buildCaution('thunder', 0, 1), end: dayEnd }],
      change: 'extended'
    }))

    await screen.findByText('Changed')

    expect(screen.getByText('Caution')).toBeOnTheScreen()
  })
})

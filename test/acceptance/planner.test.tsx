import { getResponseData } from '@domain/services/ApiClient'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import dayjs from 'dayjs'
import { enterText, pressButton, pressRadio, waitForTextRemoval } from './support/actions'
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

describe('acceptance check 8: planner for free users', () => {
  it('shows the paywall, and the planner after a test checkout', async () => {
    await createTestContext({ url: '/lake', user: await backend.createUser() })

    fireEvent.press(await screen.findByRole('tab', { name: 'Planner' }))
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
    await pressButton('Delete')
    await screen.findByText('Plan deleted')

    expect(await listPlans()).toEqual([])
  })
})

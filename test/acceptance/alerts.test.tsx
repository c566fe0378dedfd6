import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HERON_RESERVOIR_POSITION, LAND_POSITION } from '../../dev/demoPositions'
import type { DeviceOptions } from '../support/seedDeviceStorage'
import { pressButton, pressTab, waitForEmptyLake, waitForTextRemoval } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'

const POSITION_ROUTE = 'PUT /v1/me/alert-position'
const ACTIVE_TEXT = 'Watching your last spot on the water'
const NOTE = 'Just under the surface'

async function pressAlertToggle(): Promise<void> {
  fireEvent.press(await screen.findByRole('switch', { name: /^Alert me to new hazards/ }))
}

async function openAlerts(options: DeviceOptions = {}) {
  const user = await backend.createUser()

  return { testContext: await createTestContext({ url: '/alerts', user, ...options }), user }
}

async function activateAlerts() {
  const launch = await openAlerts()
  await pressAlertToggle()
  await screen.findByText(ACTIVE_TEXT)

  return launch
}

async function reportAsOtherUser() {
  return (await backend.createUser()).reportHazard({ note: NOTE })
}

describe('hazard alerts', () => {
  it('sends an opted-in boater an alert whose tap opens the hazard', async () => {
    const { testContext, user } = await activateAlerts()
    await reportAsOtherUser()
    await waitFor(async () => expect(await user.listAlerts()).toHaveLength(1))

    const [alert] = await user.listAlerts()
    await testContext.updatePushSimulation({ tappedData: alert?.data })

    expect(await screen.findByText(NOTE)).toBeOnTheScreen()
  })

  it('opens the hazard above the map when a tap launches the app', async () => {
    const hazard = await reportAsOtherUser()

    await createTestContext({ position: LAND_POSITION, push: { tappedData: { hazardId: hazard.id } } })

    expect(await screen.findByText(NOTE)).toBeOnTheScreen()
    await pressButton('Back')
    expect(await screen.findByTestId('hazard-map')).toBeOnTheScreen()
  })

  it('sends neither a token nor a position by default', async () => {
    const testContext = await createTestContext({ push: { permission: 'granted' }, user: await backend.createUser() })
    await waitForEmptyLake()

    await pressTab('Profile')
    await pressButton('Hazard alerts')

    expect(await screen.findByRole('switch', { checked: false, name: /^Alert me/ })).toBeOnTheScreen()
    expect(testContext.countRequests(/alert-position|device-tokens/)).toBe(0)
  })

  it('sends no position on land', async () => {
    const { testContext } = await openAlerts({ position: LAND_POSITION })

    await pressAlertToggle()
    await screen.findByText('Waiting for you to get on the water')

    expect(testContext.countRequests(POSITION_ROUTE)).toBe(0)
  })

  it('sends the position again on another lake', async () => {
    const { testContext } = await activateAlerts()

    await testContext.updateSimulation({ position: HERON_RESERVOIR_POSITION })

    await waitFor(() => expect(testContext.countRequests(POSITION_ROUTE)).toBe(2))
  })

  it('erases the position on opt-out', async () => {
    const { user } = await activateAlerts()

    await pressAlertToggle()
    await waitForTextRemoval(ACTIVE_TEXT)

    expect(await user.getAlertSettings()).toMatchObject({ isEnabled: false, positionObservedAt: null })
  })

  it('stays off and links to the settings when notifications are refused', async () => {
    const { testContext, user } = await openAlerts({ push: { promptResult: 'denied' } })

    await pressAlertToggle()
    await pressButton('Open Settings')

    expect(testContext.mocks.openAppSettings).toHaveBeenCalled()
    expect(await user.getAlertSettings()).toMatchObject({ isEnabled: false })
  })

  it('stays on, and says why, when the opt-out has no signal', async () => {
    const { testContext } = await activateAlerts()
    await testContext.updateSimulation({ isOnline: false })

    await pressAlertToggle()

    expect(await screen.findByText(/^Can’t reach Covewatch/)).toBeOnTheScreen()
    expect(await screen.findByRole('switch', { checked: true, name: /^Alert me/ })).toBeOnTheScreen()
  })

  it('warns when the phone’s token cannot be registered', async () => {
    const { testContext } = await openAlerts()
    testContext.interceptRequests('POST /v1/me/device-tokens', async () => new Response(null, { status: 503 }))

    await pressAlertToggle()

    expect(await screen.findByText('Alerts may not reach this phone')).toBeOnTheScreen()
  })

  it('deletes the phone’s token at a sign-out without a signal', async () => {
    const { testContext } = await activateAlerts()
    await testContext.updateSimulation({ isOnline: false })
    await pressButton('Back')
    await pressTab('Profile')

    await pressButton('Sign out')
    await pressButton('Yes, sign out')

    await waitFor(() => expect(testContext.getPushToken()).toBeNull())
  })

  it('asks a guest to sign in', async () => {
    await createTestContext({ url: '/alerts' })

    await pressButton('Sign in')

    expect(await screen.findByText('What’s your email?')).toBeOnTheScreen()
  })

  it('says so when the server has no push sender', async () => {
    const testContext = await createTestContext({ url: '/profile', user: await backend.createUser() })
    testContext.interceptRequests('GET /v1/capabilities', async () => new Response(JSON.stringify({ push: false })))

    await pressButton('Hazard alerts')

    expect(await screen.findByText('Alerts aren’t available yet')).toBeOnTheScreen()
  })
})

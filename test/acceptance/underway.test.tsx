import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { speak, stop } from 'expo-speech'
import { Platform } from 'react-native'
import { LAND_POSITION, LOON_POND_POSITION } from '../../dev/demoPositions'
import { pressButton, waitForTextRemoval } from './support/actions'
import { backend } from './support/backend'
import { createTestContext, type TestContext } from './support/createTestContext'
import { findMap } from './support/findMap'
import { endTrip, getApproachPosition, startTrip } from './support/underway'

function listSpokenMessages(): string[] {
  return jest.mocked(speak).mock.calls.map(([message]) => message)
}

async function startTripTowardRock(): Promise<TestContext> {
  await (await backend.createUser()).reportHazard()
  const testContext = await startTrip()
  jest.mocked(speak).mockClear()
  jest.mocked(stop).mockClear()

  return testContext
}

beforeEach(() => jest.mocked(speak).mockClear())

describe('warnings', () => {
  it('shows and speaks one warning for a hazard ahead', async () => {
    const testContext = await startTripTowardRock()

    await testContext.updateSimulation({ position: getApproachPosition(92) })
    await screen.findByText('Rock ahead')
    await testContext.updateSimulation({ position: getApproachPosition(62) })

    expect(await screen.findByText('62 m · 12 s')).toBeOnTheScreen()
    expect(listSpokenMessages()).toEqual(['Rock ahead, 92 meters.'])
  })

  it.each([
    [90, 0],
    [40, 1]
  ])('for a hazard first seen at %d m, interrupts speech %d times', async (distanceMeters, expectedCount) => {
    const testContext = await startTripTowardRock()

    await testContext.updateSimulation({ position: getApproachPosition(distanceMeters) })
    await screen.findByText('Rock ahead')

    expect(stop).toHaveBeenCalledTimes(expectedCount)
  })

  it('shows a warning without speech while muted', async () => {
    const testContext = await startTripTowardRock()
    await pressButton('Turn voice off')

    await testContext.updateSimulation({ position: getApproachPosition(90) })
    await screen.findByText('Rock ahead')

    expect(listSpokenMessages()).toEqual([])
  })

  it('warns after a restart in airplane mode, with the age of the hazards', async () => {
    const testContext = await startTripTowardRock()
    await testContext.updateSimulation({ isOnline: false, position: getApproachPosition(90) })
    testContext.advanceClock(8.5 * 86_400_000)

    await testContext.restartApp()
    await pressButton('Underway')

    expect(await screen.findByText('Rock ahead')).toBeOnTheScreen()
    expect(await screen.findByText('Hazards last updated 1 week ago')).toBeOnTheScreen()
  })
})

describe('faults', () => {
  it('replaces the warning and the speed when the GPS signal is lost', async () => {
    const testContext = await startTripTowardRock()
    await testContext.updateSimulation({ position: getApproachPosition(90) })
    await screen.findByText('Rock ahead')

    await testContext.updateSimulation({ hasGpsSignal: false })
    await screen.findByText('No GPS signal')

    expect(screen.queryByText('Rock ahead')).toBeNull()
    expect(screen.getByLabelText('Speed unknown')).toBeOnTheScreen()
    expect(listSpokenMessages().at(-1)).toBe('No GPS signal. Hazard warnings are off.')
  })

  it('says at the start that the app must stay open', async () => {
    await startTrip()

    expect(listSpokenMessages()).toContain('Hazard warnings on. Keep the app open.')
  })

  it('says that warnings stop in the background', async () => {
    const testContext = await startTrip()

    await testContext.setAppState('background')

    expect(listSpokenMessages().at(-1)).toBe('Hazard warnings are off until you reopen Covewatch.')
  })

  it('posts a notification in the background only on iOS', async () => {
    const testContext = await startTrip({ push: { permission: 'granted' } })

    await testContext.setAppState('background')

    expect(testContext.getPushSimulation().notice?.title).toBe(Platform.select({ ios: 'Hazard warnings are off' }))
  })

  it('removes the notification when warnings resume', async () => {
    const testContext = await startTrip({ push: { permission: 'granted' } })
    await testContext.setAppState('background')

    await testContext.setAppState('active')

    expect(testContext.getPushSimulation().notice).toBeNull()
  })

  it('says when the hazards here are not loaded', async () => {
    await createTestContext({ isOnline: false, url: '/underway' })

    expect(await screen.findByText('Hazards not loaded')).toBeOnTheScreen()
    await waitFor(() => expect(listSpokenMessages().at(-1)).toMatch(/^Hazards here are not loaded/))
  })

  it.each([
    ['Weak GPS signal', { accuracyMeters: 120 }],
    ['No mapped lake here', { position: LAND_POSITION }]
  ])('shows "%s"', async (expectedTitle, simulation) => {
    await createTestContext({ ...simulation, url: '/underway' })

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  it('says when the phone cannot speak', async () => {
    jest.mocked(speak).mockImplementationOnce((_message, options) => options?.onError?.(new Error('No speech engine')))

    await createTestContext({ url: '/underway' })

    expect(await screen.findByText('Voice isn’t working')).toBeOnTheScreen()
  })

  it('says when speech does not start', async () => {
    await startTrip()

    expect(await screen.findByText('Voice isn’t working')).toBeOnTheScreen()
  })

  it('links to Settings when location is approximate', async () => {
    const { mocks } = await createTestContext({ locationPermission: 'approximate', url: '/underway' })
    await screen.findByText('Precise location is off')

    await pressButton('Open Settings')

    expect(mocks.openAppSettings).toHaveBeenCalledTimes(1)
  })

  it('starts once the user allows location', async () => {
    await createTestContext({ locationPermission: 'undetermined', url: '/underway' })

    await pressButton('Allow location')

    expect(await screen.findByText(/only while the app is open/)).toBeOnTheScreen()
  })
})

describe('interruptions', () => {
  it('mutes alerts during the trip', async () => {
    const testContext = await startTrip()

    expect(testContext.getPushSimulation().isMuted).toBe(true)
  })

  it('opens a tapped alert only after the trip', async () => {
    const hazard = await (await backend.createUser()).reportHazard({ note: 'By the buoy' })
    const testContext = await startTrip()

    await testContext.updatePushSimulation({ tappedData: { hazardId: hazard.id } })
    expect(screen.getByText('Keep a lookout')).toBeOnTheScreen()
    await endTrip()

    expect(await screen.findByText('By the buoy')).toBeOnTheScreen()
  })
})

describe('map', () => {
  it('turns to the course', async () => {
    await startTrip()

    expect((await findMap('underway-map')).getHeading()).toBe(90)
  })

  it('builds no pin again for a GPS fix', async () => {
    const testContext = await startTripTowardRock()
    const map = await findMap('underway-map')
    const { marker } = (await map.findMarker(/^Rock pin/)).props
    const { center } = map.getCamera()

    await testContext.updateSimulation({ position: getApproachPosition(195) })
    await waitFor(() => expect(map.getCamera().center).not.toEqual(center))

    expect(map.listMarkers()[0]).toBe(marker)
  })

  it('stops the covered map from following the boat', async () => {
    const testContext = await startTrip()
    const coveredMap = screen.getByTestId('hazard-map', { includeHiddenElements: true })

    await testContext.updateSimulation({ position: LOON_POND_POSITION })

    expect(coveredMap.props.camera.center).not.toEqual(LOON_POND_POSITION)
  })
})

describe('leaving', () => {
  it('returns to the map at the boat’s position', async () => {
    const testContext = await startTrip()
    await testContext.updateSimulation({ position: LOON_POND_POSITION })

    await endTrip()
    await waitForTextRemoval('Keep a lookout')

    expect((await findMap('hazard-map')).getCamera().center).toEqual(LOON_POND_POSITION)
  })

  it('asks before the system’s back action ends the trip', async () => {
    await startTrip()

    await act(async () => router.back())
    await pressButton('Keep going')

    expect(screen.getByText('Keep a lookout')).toBeOnTheScreen()
  })

  it('opens sign-in for an expired session only after the trip', async () => {
    const user = await backend.createUser()
    const testContext = await startTrip({ user })
    await testContext.updateSimulation({ isOnline: false })
    await user.api.DELETE('/v1/auth/sessions/current')

    await testContext.updateSimulation({ isOnline: true })
    await waitFor(() => expect(testContext.listStoredValues()).not.toContain(user.session.token))
    expect(screen.queryByText('Sign in again')).toBeNull()
    await endTrip()

    expect(await screen.findByText('Sign in again')).toBeOnTheScreen()
  })
})

import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { LOON_POND_POSITION } from '../../dev/demoPositions'
import type { DeviceOptions } from '../support/seedDeviceStorage'
import {
  enterText,
  getNearbyList,
  pressButton,
  pressRadio,
  signIn,
  startReport,
  submitReport,
  waitForEmptyLake
} from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

const WATER_POSITION = { lat: 33.051, lng: -101.301 }
const SHORE_POSITION = { lat: 33.07, lng: -101.3 }

async function openMapAsNewUser(options: DeviceOptions = {}) {
  const user = await backend.createUser()
  const testContext = await createTestContext({ user, ...options })
  await screen.findByText('Loon Pond')

  return { testContext, user }
}

async function submitDuplicateReport() {
  const hazard = await (await backend.createUser()).reportHazard()
  const { user } = await openMapAsNewUser()
  await screen.findByLabelText('Rock pin, Active')
  await startReport('Rock')
  await pressButton('Submit report')

  return { hazard, user }
}

describe('acceptance check 1: new hazard', () => {
  it('shows a new user’s rock on an empty lake at once, as a pin and in the nearby list at 0 m', async () => {
    const { testContext } = await openMapAsNewUser()
    await waitForEmptyLake()
    // The upload fails, so the pin cannot come from the server.
    testContext.interceptRequests('POST /v1/hazards', () => Promise.reject(new TypeError('Network request failed')))

    await startReport('Rock')
    await submitReport()

    expect(screen.getByLabelText('Rock pin, Pending upload')).toBeOnTheScreen()
    expect(getNearbyList().getByText('Rock')).toBeOnTheScreen()
    expect(getNearbyList().getByText('0 m')).toBeOnTheScreen()
  })
})

describe('submission of a report', () => {
  it('stores the report on the server', async () => {
    const { user } = await openMapAsNewUser()

    await startReport('Rock')
    await enterText('Note', ' Ledge off the point ')
    await enterText('Depth in feet', '2,5')
    await submitReport()
    await screen.findByLabelText('Rock pin, Active')

    expect(await user.listOwnHazards()).toMatchObject([
      { ...LOON_POND_POSITION, depthFt: 2.5, note: 'Ledge off the point', type: 'rock' }
    ])
  })
})

describe('position of a report', () => {
  it('is the point of a long press', async () => {
    const { user } = await openMapAsNewUser()
    const map = await findMap('hazard-map')

    map.longPressAt(WATER_POSITION)
    await pressRadio('Stump')
    await submitReport()
    await map.findMarker('Stump pin, Active')

    expect(await user.listOwnHazards()).toMatchObject([WATER_POSITION])
  })

  it('stays at the fix of the tap while the boat moves on', async () => {
    const { testContext, user } = await openMapAsNewUser()

    await startReport()
    await testContext.updateSimulation({ position: WATER_POSITION })
    await submitReport()
    await screen.findByLabelText('Rock pin, Active')

    expect(await user.listOwnHazards()).toMatchObject([LOON_POND_POSITION])
  })

  it('must be checked when the fix is weak', async () => {
    await openMapAsNewUser({ accuracyMeters: 80 })

    await startReport()
    await screen.findByText('Is the pin on the hazard?')

    expect(screen.queryByText('Submit report')).not.toBeOnTheScreen()
  })

  it('can move to a reliable fix that arrives later', async () => {
    const { testContext, user } = await openMapAsNewUser({ accuracyMeters: 80 })
    await startReport()

    await testContext.updateSimulation({ accuracyMeters: 5, position: WATER_POSITION })
    await pressButton('Move it to me')
    await submitReport()
    await screen.findByLabelText('Rock pin, Active')

    expect(await user.listOwnHazards()).toMatchObject([WATER_POSITION])
  })

  it('is refused on land, and the draft can be submitted from the water', async () => {
    const { user } = await openMapAsNewUser()
    await startReport()
    await enterText('Note', 'Ledge')
    const map = await findMap('position-map')

    await map.dragMarker('Hazard position', SHORE_POSITION)
    await pressButton('Submit report')
    await screen.findByText('Place the hazard on the water')
    map.pressAt(WATER_POSITION)
    await submitReport()
    await screen.findByLabelText('Rock pin, Active')

    expect(await user.listOwnHazards()).toMatchObject([{ ...WATER_POSITION, note: 'Ledge' }])
  })
})

describe('draft of a report', () => {
  it('is submitted once on a double tap', async () => {
    const { user } = await openMapAsNewUser()
    await startReport()
    const submitButton = screen.getByRole('button', { name: 'Submit report' })

    fireEvent.press(submitButton)
    fireEvent.press(submitButton)
    await screen.findByLabelText('Rock pin, Active')

    expect(await user.listOwnHazards()).toHaveLength(1)
  })

  it('survives a guest’s sign-in', async () => {
    const { session } = await backend.createUser()
    await createTestContext()
    await waitForEmptyLake()
    await startReport()
    await enterText('Note', 'Ledge')

    await pressButton('Sign in to submit')
    await signIn(session.user.email)

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Ledge')
  })

  it('survives a restart', async () => {
    const { testContext } = await openMapAsNewUser()
    await startReport()
    await enterText('Note', 'Ledge')

    await testContext.restartApp()
    await pressButton('Finish')

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Ledge')
  })

  it('gets the photo that the camera took while the app was ended', async () => {
    const { testContext } = await openMapAsNewUser()
    await startReport()
    await pressButton('Add photo')
    testContext.mocks.recoverPhoto.mockImplementation(() => testContext.mocks.pickPhoto('camera'))

    await testContext.restartApp()
    await pressButton('Finish')

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen()
  })

  it('keeps Fish ID from recovering the photo of its interrupted pick', async () => {
    const { testContext } = await openMapAsNewUser()
    await startReport()
    await pressButton('Add photo')

    await testContext.restartApp('/fish-id')
    await screen.findByText('What did you catch?')

    expect(testContext.mocks.recoverPhoto).not.toHaveBeenCalled()
  })

  it('is removed when the user confirms discarding it', async () => {
    await openMapAsNewUser()
    await startReport()

    await pressButton('Close')
    await pressButton('Discard report')
    await waitForEmptyLake()

    expect(screen.queryByText('You have an unfinished report')).not.toBeOnTheScreen()
  })

  it('is removed without a question when it is empty', async () => {
    await openMapAsNewUser()
    await pressButton('Report a hazard')

    await pressButton('Close')
    await waitForEmptyLake()

    expect(screen.queryByText('You have an unfinished report')).not.toBeOnTheScreen()
  })

  it('links to the system settings when camera access is denied', async () => {
    const { testContext } = await openMapAsNewUser({ isPhotoAccessDenied: true })
    await startReport()

    await pressButton('Add photo')
    await pressButton('Take a photo')
    await pressButton('Open Settings')

    expect(testContext.mocks.openAppSettings).toHaveBeenCalledTimes(1)
  })
})

describe('report within 25 m of an active hazard of the same type', () => {
  it('can confirm the existing hazard instead', async () => {
    const { hazard, user } = await submitDuplicateReport()

    await pressButton('Confirm it instead')

    await waitFor(async () => expect(await user.getHazard(hazard.id)).toMatchObject({ confirmCount: 1 }))
    expect(await user.listOwnHazards()).toEqual([])
  })

  it('offers to edit the existing hazard when it is the user’s own', async () => {
    const { user } = await openMapAsNewUser()
    await user.reportHazard({ note: 'First report' })
    await screen.findByLabelText('Rock pin, Active')
    await startReport('Rock')

    await pressButton('Submit report')
    await pressButton('Edit my report')

    expect(await screen.findByDisplayValue('First report')).toBeOnTheScreen()
  })

  it('can be submitted anyway', async () => {
    const { user } = await submitDuplicateReport()

    await pressButton('Report anyway')

    await waitFor(async () => expect(await user.listOwnHazards()).toHaveLength(1))
  })
})

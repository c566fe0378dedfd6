import { screen, waitFor } from '@testing-library/react-native'
import { LAND_POSITION, LOON_POND_POSITION } from '../../dev/demoPositions'
import { pressButton, pressRadio, signIn, submitReport } from './support/actions'
import { backend } from './support/backend'
import { findMap } from './support/findMap'
import { endTrip, getApproachPosition, startTrip } from './support/underway'

async function markAndEndTrip(): Promise<void> {
  await pressButton('Mark hazard here')
  await endTrip()
}

describe('Mark hazard here', () => {
  it('reports the position and time of the tap', async () => {
    const user = await backend.createUser()
    const testContext = await startTrip({ position: LOON_POND_POSITION, user })
    await pressButton('Mark hazard here')
    const afterTapMs = Date.now()
    await testContext.updateSimulation({ position: LAND_POSITION })

    await endTrip()
    await pressButton(/^Marked/)
    await pressRadio('Stump')
    await submitReport()

    await waitFor(async () => expect(await user.listOwnHazards()).toMatchObject([LOON_POND_POSITION]))
    const [hazard] = await user.listOwnHazards()
    expect(Date.parse(hazard?.observedAt ?? '')).toBeLessThanOrEqual(afterTapMs)
  })

  it('warns of the mark on the way back', async () => {
    const testContext = await startTrip()
    await pressButton('Mark hazard here')

    await testContext.updateSimulation({ courseDegrees: 270, position: getApproachPosition(120) })

    expect(await screen.findByTestId('warning-card')).toHaveTextContent(/Hazard ahead.*Marked at/)
  })

  it('removes the mark on Undo', async () => {
    await startTrip()
    const map = await findMap('underway-map')
    await pressButton('Mark hazard here')
    await map.findMarker('Your mark')

    await pressButton('Undo')

    expect(map.queryMarker('Your mark')).toBeNull()
  })

  it('keeps a mark when the app is killed underway', async () => {
    const testContext = await startTrip()
    await pressButton('Mark hazard here')

    await testContext.restartApp()
    await screen.findByText('1 marked hazard to report')
    await pressButton('Finish')

    expect(await screen.findByText('Add details')).toBeOnTheScreen()
  })

  it('keeps a mark whose form is closed without input', async () => {
    await startTrip()
    await markAndEndTrip()
    await pressButton(/^Marked/)
    await screen.findByText('What is it?')

    await pressButton('Close')

    expect(await screen.findByText('Add details')).toBeOnTheScreen()
  })

  it('discards a mark after a confirmation', async () => {
    await startTrip()
    await markAndEndTrip()

    await pressButton('Discard this mark')
    await pressButton('Discard mark')

    expect(await screen.findByText('No marks left to finish')).toBeOnTheScreen()
  })

  it('asks a guest to sign in only to submit', async () => {
    const user = await backend.createUser()
    await startTrip()
    await markAndEndTrip()
    await pressButton(/^Marked/)
    await pressRadio('Rock')

    await pressButton('Sign in to submit')
    await signIn(user.session.user.email)
    await submitReport()

    await waitFor(async () => expect(await user.listOwnHazards()).toHaveLength(1))
  })

  it('does not offer to move a mark with weak GPS to where the trip ended', async () => {
    const testContext = await startTrip()
    await testContext.updateSimulation({ accuracyMeters: 120 })
    await screen.findByText('Weak GPS signal')
    await markAndEndTrip()
    await testContext.updateSimulation({ accuracyMeters: 5 })

    await pressButton(/^Marked/)
    await screen.findByText('Is the pin on the hazard?')

    expect(screen.queryByText('Move it to me')).toBeNull()
  })
})

describe('Still there?', () => {
  it('confirms a hazard that the boat passed closely', async () => {
    const author = await backend.createUser()
    const { id } = await author.reportHazard()
    const testContext = await startTrip({ user: await backend.createUser() })
    await testContext.updateSimulation({ position: getApproachPosition(20) })
    await screen.findByText('Rock ahead')

    await endTrip()
    await screen.findByText('Still there?')
    await pressButton('Confirm')

    await waitFor(async () => expect(await author.getHazard(id)).toMatchObject({ confirmCount: 1 }))
    expect(await screen.findByText('Confirmed')).toBeOnTheScreen()
  })
})

import { screen } from '@testing-library/react-native'
import { LOON_POND_POSITION } from '../../dev/demoPositions'
import { enterText, getNearbyList, pressButton, waitForEmptyLake, waitForLabelRemoval } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

describe('map', () => {
  it('lists the nearest hazard first', async () => {
    const author = await backend.createUser()
    await author.reportHazard({ lat: LOON_POND_POSITION.lat + 0.002 })
    await author.reportHazard({ lat: LOON_POND_POSITION.lat - 0.001 })

    await createTestContext()
    await screen.findByText('2 within 5 km')

    const distances = getNearbyList().getAllByText(/^\d+ m$/)
    expect(distances.map(element => element.props.children)).toEqual(['110 m', '220 m'])
  })

  it('lists the hazards of a cluster that no zoom separates', async () => {
    const author = await backend.createUser()
    await author.reportHazard({ type: 'rock' })
    await author.reportHazard({ type: 'stump' })
    await createTestContext()
    const map = await findMap('hazard-map')

    await map.pressMarker('Group of 2 hazards')
    await map.pressMarker('Group of 2 hazards')
    await map.pressMarker('Group of 2 hazards')

    expect(await screen.findByText('2 hazards at this spot')).toBeOnTheScreen()
  })

  it('returns to the user’s position on locate', async () => {
    await createTestContext()
    await waitForEmptyLake()
    const map = await findMap('hazard-map')
    map.panTo({ lat: 33.06, lng: -101.31 })

    await pressButton('Show my position')

    expect(map.getCamera().center).toEqual(LOON_POND_POSITION)
  })

  it('says when the GPS position is old', async () => {
    const testContext = await createTestContext()
    await waitForEmptyLake()

    await testContext.updateSimulation({ position: null })
    testContext.advanceClock(120_000)
    await testContext.setAppState('active')

    expect(await screen.findByText('GPS signal lost · last position 2 minutes ago')).toBeOnTheScreen()
  })
})

describe('map without a connection', () => {
  it('shows the offline banner with the age of the stored hazards', async () => {
    const testContext = await createTestContext()
    await waitForEmptyLake()

    await testContext.updateSimulation({ isOnline: false })
    testContext.advanceClock(3.5 * 24 * 3_600_000)
    await testContext.restartApp()

    expect(await screen.findByText('3 d old')).toBeOnTheScreen()
    expect(screen.getByText('Offline – showing cached area')).toBeOnTheScreen()
    expect(screen.getByLabelText(/Hazards last updated 3 days ago/)).toBeOnTheScreen()
  })

  it('shows the offline banner when the device is online but requests fail', async () => {
    const testContext = await createTestContext()
    await waitForEmptyLake()

    testContext.interceptRequests(/^GET/, () => Promise.reject(new TypeError('Network request failed')))
    await testContext.restartApp()

    expect(await screen.findByText('Offline – showing cached area')).toBeOnTheScreen()
  })

  it('shows the stored pins before any request is answered', async () => {
    await (await backend.createUser()).reportHazard()
    const testContext = await createTestContext()
    await screen.findByLabelText('Rock pin, Active')

    testContext.interceptRequests(/^GET/, () => new Promise(() => {}))
    await testContext.restartApp()

    expect(await screen.findByLabelText('Rock pin, Active')).toBeOnTheScreen()
  })

  it('does not present an area that was never loaded as free of reports', async () => {
    await createTestContext({ isOnline: false })

    expect(await screen.findByText(/^Hazards here aren’t saved on your phone/)).toBeOnTheScreen()
  })

  it('finds a stored lake by search', async () => {
    const testContext = await createTestContext()
    await waitForEmptyLake()
    await testContext.updateSimulation({ isOnline: false })

    await pressButton(/Search lakes/)
    await enterText('Lake name', 'loon')

    expect(await screen.findByRole('button', { name: /Loon Pond/ })).toBeOnTheScreen()
  })
})

describe('live updates', () => {
  it('shows another boater’s report without a refresh', async () => {
    await createTestContext()
    await waitForEmptyLake()

    await (await backend.createUser()).reportHazard()

    expect(await screen.findByLabelText('Rock pin, Active')).toBeOnTheScreen()
  })

  it('removes a report that its author deletes', async () => {
    const author = await backend.createUser()
    const hazard = await author.reportHazard()
    await createTestContext()
    await screen.findByLabelText('Rock pin, Active')

    await author.api.DELETE('/v1/hazards/{hazard_id}', { params: { path: { hazard_id: hazard.id } } })
    await waitForLabelRemoval(/^Rock pin/)

    expect(screen.getByText(/^No hazards reported here/)).toBeOnTheScreen()
  })

  it('catches up after a reconnect', async () => {
    const testContext = await createTestContext()
    await waitForEmptyLake()
    await testContext.updateSimulation({ isOnline: false })
    await (await backend.createUser()).reportHazard()

    await testContext.updateSimulation({ isOnline: true })

    expect(await screen.findByLabelText('Rock pin, Active')).toBeOnTheScreen()
  })

  it('catches up on return to the foreground', async () => {
    const testContext = await createTestContext()
    await waitForEmptyLake()
    await testContext.setAppState('background')
    await (await backend.createUser()).reportHazard()

    await testContext.setAppState('active')

    expect(await screen.findByLabelText('Rock pin, Active')).toBeOnTheScreen()
  })
})

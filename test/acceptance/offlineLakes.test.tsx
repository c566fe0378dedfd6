import { getDestination } from '@domain/entities/Position'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { LAND_POSITION, LOON_POND_POSITION, OSPREY_LAKE_POSITION } from '../../dev/demoPositions'
import type { DeviceOptions } from '../support/seedDeviceStorage'
import { enterText, pressButton, pressTab, waitForTextRemoval } from './support/actions'
import { backend } from './support/backend'
import { createTestContext, type TestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

const DAY_MS = 86_400_000
const PACK_DATA_ROUTE = /offline-pack\/data$/

async function launchAsProUser(options: DeviceOptions & { url?: string } = {}) {
  const user = await backend.createUser({ plan: 'pro_annual' })
  // On land, the phone learns nothing about a lake except from its pack.
  const testContext = await createTestContext({ position: LAND_POSITION, url: '/offline-lakes', user, ...options })

  return { testContext, user }
}

async function selectSearchResult(lakeName: string): Promise<void> {
  await enterText('Lake name', lakeName)
  await pressButton(lakeName)
}

async function startDownload(lakeName = 'Loon Pond'): Promise<void> {
  await pressButton('Download a lake')
  await selectSearchResult(lakeName)
  await pressButton(/^Download · about \d+\.\d MB$/)
}

async function launchWithPack(lakeName = 'Loon Pond') {
  const launch = await launchAsProUser()
  await startDownload(lakeName)
  await screen.findByText(/MB · Updated just now$/, {}, { timeout: 40_000 })

  return launch
}

async function restartInAirplaneMode(testContext: TestContext, dayCount: number, url: string): Promise<void> {
  await testContext.updateSimulation({ isOnline: false })
  testContext.advanceClock(dayCount * DAY_MS)
  await testContext.restartApp(url, { hasQueryCache: false })
}

async function reportStump(): Promise<void> {
  const author = await backend.createUser()
  await author.reportHazard({ type: 'stump' })
}

/** Starts a download and delays its data document. Resolves, once tiles are saved, to a function that releases it. */
async function startStalledDownload(testContext: TestContext): Promise<() => void> {
  let releaseRequest = () => {}
  const releasePromise = new Promise<void>(resolve => (releaseRequest = resolve))
  testContext.interceptRequests(PACK_DATA_ROUTE, sendRequest => releasePromise.then(sendRequest))
  await startDownload()
  await waitFor(() => expect(testContext.listPackDirectories()).not.toEqual([]))

  return releaseRequest
}

describe('acceptance check 6: offline lake limit', () => {
  it('asks a Pro user with 10 offline lakes to remove one first', async () => {
    await launchAsProUser({ offlineLakeCount: 9 })
    await startDownload()
    await screen.findByText('Loon Pond is ready offline')

    await pressButton('Download a lake')

    expect(await screen.findByText('Remove a lake first')).toBeOnTheScreen()
    expect(screen.getByText('10 / 10')).toBeOnTheScreen()
  })
})

describe('the limit of 10 lakes', () => {
  it('applies on Lake Home too', async () => {
    await launchAsProUser({ offlineLakeCount: 10, position: LOON_POND_POSITION, url: '/lake' })

    await pressButton('Download or export')

    expect(await screen.findByText('Remove a lake first')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Download ·/ })).toBeNull()
  })
})

describe('in airplane mode, a lake downloaded eight days ago', () => {
  it('opens from search on a map with its depths and its dated hazards', async () => {
    await reportStump()
    const { testContext } = await launchWithPack()
    await restartInAirplaneMode(testContext, 8, '/lake-search')

    await selectSearchResult('Loon Pond')

    const map = await findMap('hazard-map')
    expect(await map.findMarker(/^Stump pin/)).toBeOnTheScreen()
    expect(await screen.findByLabelText(/showing downloaded lake\sHazards last updated 1 week ago/)).toBeOnTheScreen()
    expect(map.listTileOverlays()).toMatchObject([{ urlTemplate: expect.stringMatching(/^file:/) }])
  })

  it('lists its marinas with their age', async () => {
    const { testContext } = await launchWithPack('Osprey Lake')
    await restartInAirplaneMode(testContext, 8, '/lake?tab=marinas')

    await testContext.updateSimulation({ position: OSPREY_LAKE_POSITION })

    expect(await screen.findByRole('button', { name: /^Report fuel price/ })).toBeOnTheScreen()
    expect(await screen.findByText('Last updated 1 week ago')).toBeOnTheScreen()
  })

  it('shows its fishing guide', async () => {
    const { testContext } = await launchWithPack()
    await restartInAirplaneMode(testContext, 8, '/lake?tab=fishing')

    await testContext.updateSimulation({ position: LOON_POND_POSITION })

    expect(await screen.findByText('Known fish')).toBeOnTheScreen()
  })

  it('says that its forecast has expired', async () => {
    const { testContext } = await launchWithPack()
    await restartInAirplaneMode(testContext, 8, '/lake')

    await testContext.updateSimulation({ position: LOON_POND_POSITION })

    expect(await screen.findByText('Forecast unavailable – check official sources')).toBeOnTheScreen()
    expect(screen.getByText(/The last one, from .+, has run out/)).toBeOnTheScreen()
  })

  it('warns of its hazards during Underway', async () => {
    await reportStump()
    const { testContext } = await launchWithPack()
    await restartInAirplaneMode(testContext, 8, '/')
    const position = getDestination(LOON_POND_POSITION, 90, 270)
    await testContext.updateSimulation({ courseDegrees: 90, position, speedMps: 5 })

    await pressButton('Underway')

    expect(await screen.findByText('Stump ahead')).toBeOnTheScreen()
  })
})

describe('after a restart in airplane mode', () => {
  it('shows the remaining days of the forecast with its date', async () => {
    const { testContext } = await launchWithPack()
    await restartInAirplaneMode(testContext, 3, '/lake')

    await testContext.updateSimulation({ position: LOON_POND_POSITION })

    expect(await screen.findByText(/^Forecast from /)).toBeOnTheScreen()
    expect(screen.getByText(/^3 days ago\./)).toBeOnTheScreen()
  })

  it('draws contour lines past the pack’s highest zoom', async () => {
    const { testContext } = await launchWithPack()
    await restartInAirplaneMode(testContext, 1, '/')
    const map = await findMap('hazard-map')

    map.panTo(LOON_POND_POSITION, 16.5)

    await waitFor(() => expect(map.listPolylines()).not.toEqual([]))
    expect(map.listTileOverlays()).toEqual([])
  })

  it('shows the pack’s zones until Pro lapses', async () => {
    const { testContext } = await launchWithPack()
    await restartInAirplaneMode(testContext, 1, '/lake?tab=fishing')
    await testContext.updateSimulation({ position: LOON_POND_POSITION })
    await screen.findByText(/East weed edge/i)

    await restartInAirplaneMode(testContext, 400, '/lake?tab=fishing')

    expect(await screen.findByText('Known fish')).toBeOnTheScreen()
    expect(screen.queryByText(/East weed edge/i)).toBeNull()
  })

  it('keeps the pack’s marinas after a sign-out', async () => {
    const { testContext } = await launchWithPack('Osprey Lake')
    await restartInAirplaneMode(testContext, 1, '/lake?tab=marinas')
    await testContext.updateSimulation({ position: OSPREY_LAKE_POSITION })

    await pressTab('Profile')
    await pressButton('Sign out')
    await pressButton('Yes, sign out')
    await waitForTextRemoval('Sign out')
    await pressTab('Lake')
    fireEvent.press(await screen.findByRole('tab', { name: 'Marinas & Fuel' }))

    expect(await screen.findByRole('button', { name: /^Report fuel price/ })).toBeOnTheScreen()
  })
})

describe('a download', () => {
  it('continues after its screen is closed', async () => {
    const { testContext } = await launchAsProUser()
    const releaseRequest = await startStalledDownload(testContext)
    await pressButton('Back')
    await findMap('hazard-map')

    releaseRequest()

    expect(await screen.findByText('Loon Pond is ready offline')).toBeOnTheScreen()
  })

  it('leaves nothing when it is canceled', async () => {
    const { testContext } = await launchAsProUser()
    await startStalledDownload(testContext)

    await pressButton('Cancel the download of Loon Pond')

    expect(await screen.findByText('No offline lakes yet')).toBeOnTheScreen()
    expect(testContext.listPackDirectories()).toEqual([])
  })

  it('leaves a notice and no partial files when the app is killed', async () => {
    const { testContext } = await launchAsProUser()
    const releaseRequest = await startStalledDownload(testContext)

    await testContext.restartApp('/offline-lakes')
    releaseRequest()

    expect(await screen.findByText('Download stopped: the app was closed.')).toBeOnTheScreen()
    expect(testContext.listPackDirectories()).toEqual([])
  })

  it('opens the paywall for a free user', async () => {
    await createTestContext({ url: '/lake', user: await backend.createUser() })

    await pressButton('Download or export')
    await pressButton('Download with Pro')

    expect(await screen.findByText('Take your lakes out of range')).toBeOnTheScreen()
  })
})

describe('a saved lake', () => {
  it('is stale after 7 days until it is updated', async () => {
    const { testContext } = await launchWithPack()
    testContext.advanceClock(8 * DAY_MS)
    await testContext.setAppState('active')
    await screen.findByText('Stale')

    await pressButton('Update Loon Pond')

    expect(await screen.findByText(/Updated just now$/)).toBeOnTheScreen()
    expect(screen.queryByText('Stale')).toBeNull()
  })

  it('survives an update whose document is truncated', async () => {
    const { testContext } = await launchWithPack()
    const directories = testContext.listPackDirectories()
    testContext.interceptRequests(PACK_DATA_ROUTE, async sendRequest => {
      const response = await sendRequest()

      return new Response((await response.text()).slice(0, 1000), { headers: response.headers })
    })

    await pressButton('Options for Loon Pond')
    await pressButton('Update')

    expect(await screen.findByText('Update stopped: a file arrived damaged.')).toBeOnTheScreen()
    expect(testContext.listPackDirectories()).toEqual(directories)
  })

  it('cannot be updated after a lapse', async () => {
    const { testContext, user } = await launchWithPack()
    await user.setSubscription({ status: 'expired' })
    await testContext.restartApp('/offline-lakes')
    await screen.findByText('Saved lakes still work')

    await pressButton('Options for Loon Pond')
    await pressButton('Update')

    expect(await screen.findByText('Take your lakes out of range')).toBeOnTheScreen()
  })

  it('is removed with its files', async () => {
    const { testContext } = await launchWithPack()

    await pressButton('Options for Loon Pond')
    await pressButton('Remove')
    await pressButton('Remove lake')

    expect(await screen.findByText('No offline lakes yet')).toBeOnTheScreen()
    expect(testContext.listPackDirectories()).toEqual([])
  })

  it('stays the subject of the removal prompt when the position changes the chosen lake', async () => {
    const { testContext } = await launchAsProUser({ position: LOON_POND_POSITION, url: '/lake' })
    await pressButton('Download or export')
    await pressButton(/^Download · /)
    await pressButton('Remove')

    await testContext.updateSimulation({ position: OSPREY_LAKE_POSITION })
    await screen.findByText('Osprey Lake')

    expect(screen.getByText('Remove Loon Pond?')).toBeOnTheScreen()
  })

  it('opens on the map', async () => {
    await launchWithPack()

    await pressButton('Options for Loon Pond')
    await pressButton('Show on map')

    expect((await findMap('hazard-map')).getCamera().center.lat).toBeCloseTo(LOON_POND_POSITION.lat, 1)
  })
})

describe('a download that finishes during Underway', () => {
  it('shows its result away from the warning card', async () => {
    const { testContext } = await launchAsProUser()
    const releaseRequest = await startStalledDownload(testContext)
    await pressButton('Back')
    await pressButton('Underway')

    releaseRequest()

    expect(await screen.findByText('Loon Pond is ready offline', {}, { timeout: 40_000 })).toBeOnTheScreen()
    expect(screen.queryByTestId('toast')).toBeNull()
  })
})

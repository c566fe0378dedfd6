import { listChartHours, type LakeFishing } from '@domain/entities/Fishing'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import dayjs from 'dayjs'
import { HERON_RESERVOIR_POSITION, KINGFISHER_LAKE_POSITION } from '../../dev/demoPositions'
import { pressButton, pressRadio, pressTab, waitForEmptyLake } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

const HOUR_MS = 3_600_000
const EAST_WEED_EDGE_POSITION = { lat: 33.0508, lng: -101.2981 }

async function openMapWithZones() {
  const user = await backend.createUser({ plan: 'pro_annual' })
  const testContext = await createTestContext({ user })
  const map = await findMap('hazard-map')
  await waitFor(() => expect(map.listPolygons()).toHaveLength(1))

  return { map, testContext, user }
}

async function pressZonesToggle(): Promise<void> {
  await pressButton('Map layers')
  fireEvent.press(await screen.findByRole('switch', { name: /^Fishing zones/ }))
}

describe('acceptance check 9: unsupported lake', () => {
  it('shows the not-yet-available message and no zones toggle', async () => {
    const user = await backend.createUser({ plan: 'pro_annual' })
    await createTestContext({ position: KINGFISHER_LAKE_POSITION, url: '/lake', user })

    await pressTab('Fishing')
    expect(await screen.findByText('Fishing data not yet available for this lake')).toBeOnTheScreen()

    await pressTab('Map')
    await findMap('hazard-map')
    await screen.findByText('Kingfisher Lake')
    await pressButton('Map layers')
    await screen.findByText('Pins')
    expect(screen.queryByText('Fishing zones')).toBeNull()
  })
})

describe('fishing tab', () => {
  it('shows a guest the weather caution above the outlook', async () => {
    await createTestContext({ position: HERON_RESERVOIR_POSITION, url: '/lake?tab=fishing' })
    await screen.findByText('Outlook right now')

    const [firstText] = screen.getAllByText(/^(Thunderstorms possible|Outlook right now)/)

    expect(firstText).toHaveTextContent(/^Thunderstorms possible/)
  })

  it('shows the weather caution of a later day that a Pro user picks', async () => {
    const user = await backend.createUser({ plan: 'pro_annual' })
    const testContext = await createTestContext({ url: '/lake', user })
    const day = dayjs().add(3, 'day')
    testContext.interceptRequests(/^GET .*\/fishing$/, async sendRequest => {
      const fishing: LakeFishing = await (await sendRequest()).json()
      const [firstHour, secondHour] = listChartHours(fishing.outlook?.hours ?? [], day.format('YYYY-MM-DD'))
      const start = firstHour?.start
      const cautions = [{ end: secondHour?.start, kind: 'thunder', showFrom: start?.utc, start }]

      return new Response(JSON.stringify({ ...fishing, outlook: { ...fishing.outlook, cautions } }))
    })
    await pressTab('Fishing')

    await pressRadio(day.format('dddd, MMM D'))

    expect(screen.getByText(/^Thunderstorms possible/)).toBeOnTheScreen()
  })

  it('keeps the guide during a weather outage', async () => {
    await backend.setProvider('weather', { failureMode: 'unavailable' })

    await createTestContext({ url: '/lake?tab=fishing' })

    expect(await screen.findByText('Forecast unavailable – check official sources')).toBeOnTheScreen()
    expect(screen.getByText('Redear sunfish')).toBeOnTheScreen()
  })

  it('shows no outlook once its hours have passed without a signal', async () => {
    const testContext = await createTestContext({ url: '/lake?tab=fishing' })
    await screen.findByText('Outlook right now')

    await testContext.updateSimulation({ isOnline: false })
    testContext.advanceClock(25 * HOUR_MS)
    await testContext.setAppState('active')
    await screen.findByText('Forecast unavailable – check official sources')

    expect(screen.queryByText('Outlook right now')).toBeNull()
  })
})

describe('fishing zones', () => {
  it('opens a zone from a press inside it', async () => {
    const { map } = await openMapWithZones()

    map.pressAt(EAST_WEED_EDGE_POSITION)

    expect(await screen.findByText('Bass patrol the edge of the pondweed in the evening.')).toBeOnTheScreen()
  })

  it('removes the zones when the toggle is turned off', async () => {
    const { map } = await openMapWithZones()

    await pressZonesToggle()

    expect(map.listPolygons()).toEqual([])
  })

  it('hides cached zones after a lapse, and the toggle opens the paywall', async () => {
    const { map, testContext, user } = await openMapWithZones()
    await user.setSubscription({ status: 'expired' })
    await testContext.setAppState('background')
    await testContext.setAppState('active')
    await waitFor(() => expect(map.listPolygons()).toEqual([]))

    await pressZonesToggle()

    expect(await screen.findByText('See where the fish hold')).toBeOnTheScreen()
  })

  it('has no toggle for a user who never subscribed', async () => {
    await createTestContext({ user: await backend.createUser() })
    await waitForEmptyLake()

    await pressButton('Map layers')
    await screen.findByText('Depth chart')

    expect(screen.queryByText('Fishing zones')).toBeNull()
  })
})

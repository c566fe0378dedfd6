import type { Position } from '@domain/entities/Position'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HERON_RESERVOIR_POSITION, OSPREY_LAKE_POSITION } from '../../dev/demoPositions'
import { pressButton } from './support/actions'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

async function openChartedMap(position: Position) {
  await createTestContext({ position })
  const map = await findMap('hazard-map')
  await screen.findByText(/^No hazards reported here/)
  await waitFor(() => expect(map.listTileOverlays()).not.toEqual([]))

  return map
}

async function pressDepthToggle(): Promise<void> {
  await pressButton('Map layers')
  fireEvent.press(await screen.findByRole('switch', { name: /^Depth chart/ }))
}

describe('depth chart', () => {
  it('is shown to a guest until it is turned off', async () => {
    const map = await openChartedMap(HERON_RESERVOIR_POSITION)

    await pressDepthToggle()

    expect(map.listTileOverlays()).toEqual([])
  })

  it('adjusts the depth of pressed water to today’s level', async () => {
    const map = await openChartedMap(HERON_RESERVOIR_POSITION)

    map.pressAt(HERON_RESERVOIR_POSITION)

    expect(await screen.findByText(/^Charted \d+–\d+ ft · lake 3\.2 ft lower$/)).toBeOnTheScreen()
  })

  it('answers a press while the boundary is missing', async () => {
    const testContext = await createTestContext({ isOnline: false, position: HERON_RESERVOIR_POSITION })
    testContext.interceptRequests(/\/boundary/, () => Promise.reject(new TypeError('Network request failed')))
    await testContext.updateSimulation({ isOnline: true })
    const map = await findMap('hazard-map')
    await waitFor(() => expect(map.listTileOverlays()).not.toEqual([]))

    map.pressAt(HERON_RESERVOIR_POSITION)

    expect(await screen.findByText(/^Charted \d+–\d+ ft/)).toBeOnTheScreen()
  })

  it('gives only the charted depth when the gauge is stale', async () => {
    const map = await openChartedMap(OSPREY_LAKE_POSITION)

    map.pressAt(OSPREY_LAKE_POSITION)

    expect(await screen.findByText('Not adjusted to today’s lake level.')).toBeOnTheScreen()
  })

  it('drops the overlay and says so when its tiles fail', async () => {
    const testContext = await createTestContext({ settings: { isDepthChartShown: false } })
    testContext.interceptRequests(/bathymetry\/.+\.png/, () => Promise.reject(new TypeError('Network request failed')))
    const map = await findMap('hazard-map')

    await pressDepthToggle()
    await screen.findByText('Depth chart unavailable')

    expect(map.listTileOverlays()).toEqual([])
  })
})

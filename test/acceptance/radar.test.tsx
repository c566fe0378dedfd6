import { screen, waitFor } from '@testing-library/react-native'
import { adjustScrubber, pressButton, waitForEmptyLake } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

async function openMap() {
  const testContext = await createTestContext({ settings: { isDepthChartShown: false } })
  await waitForEmptyLake()

  return { map: await findMap('hazard-map'), testContext }
}

async function showRadar(): Promise<void> {
  await pressButton('Show radar')
  await screen.findByText(/^(\d+ min ago|just now)$/)
}

describe('radar', () => {
  it('draws another frame when scrubbed', async () => {
    const { map } = await openMap()
    await showRadar()
    const [newestOverlay] = map.listTileOverlays()

    await adjustScrubber('Radar time', 'decrement')

    await waitFor(() => expect(map.listTileOverlays()).toEqual([expect.not.objectContaining(newestOverlay)]))
  })

  it('plays from the oldest frame', async () => {
    await openMap()
    await showRadar()

    await pressButton('Play radar')

    expect(await screen.findByText(/^1\d\d min ago$/)).toBeOnTheScreen()
  })

  it('returns to the previous zoom when it is turned off', async () => {
    const { map } = await openMap()
    const { zoom } = map.getCamera()
    await showRadar()
    await waitFor(() => expect(map.getCamera().zoom).toBeLessThan(zoom))

    await pressButton('Hide radar')

    expect(map.getCamera().zoom).toBe(zoom)
  })

  it('says so when the provider is down', async () => {
    await backend.setProvider('radar', { failureMode: 'unavailable' })
    await openMap()

    await pressButton('Show radar')

    expect(await screen.findByText('Radar unavailable')).toBeOnTheScreen()
  })

  it('drops the overlay when its tiles fail', async () => {
    const { map, testContext } = await openMap()
    testContext.interceptRequests(/radar\/tiles/, () => Promise.reject(new TypeError('Network request failed')))

    await pressButton('Show radar')
    await screen.findByText('Radar unavailable')

    expect(map.listTileOverlays()).toEqual([])
  })

  it('stays unavailable after a pan until tiles load again', async () => {
    const { map, testContext } = await openMap()
    testContext.interceptRequests(/radar\/tiles/, () => Promise.reject(new TypeError('Network request failed')))
    await pressButton('Show radar')
    await screen.findByText('Radar unavailable')

    map.panTo({ lat: 36, lng: -98 })

    expect(map.listTileOverlays()).toEqual([])
  })

  it('drops the overlay when its newest frame is too old', async () => {
    const { map, testContext } = await openMap()
    await showRadar()

    testContext.advanceClock(3_600_000)
    await testContext.setAppState('active')
    await screen.findByText(/too old to show/)

    expect(map.listTileOverlays()).toEqual([])
  })
})

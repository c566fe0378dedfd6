import { act, fireEventAsync, screen } from '@testing-library/react-native'
import { nativeMap } from './fakeReactNativeMaps'
import { emitMapEvent, renderGoogleMap } from './renderGoogleMap'

jest.mock('react-native-maps', () => jest.requireActual('./fakeReactNativeMaps'))

// At zoom 4 the world is 4,096 points wide, so 512 points span 45 degrees.
const LAYOUT_EVENT = { nativeEvent: { layout: { height: 800, width: 512 } } }
const BOUNDARIES = { northEast: { latitude: 50, longitude: -55 }, southWest: { latitude: 30, longitude: -100 } }
const VIEWPORT = { bounds: { east: -55, north: 50, south: 30, west: -100 }, zoom: 4 }

async function renderReadyMap() {
  const onViewportChange = jest.fn()
  const { handleRef, updateProps } = renderGoogleMap({ onViewportChange, padding: { bottom: 200, top: 0 } })
  await emitMapEvent('onMapReady')
  await fireEventAsync(screen.getByTestId('map'), 'layout', LAYOUT_EVENT)

  return { handleRef, onViewportChange, updateProps }
}

beforeEach(() => {
  nativeMap.getMapBoundaries.mockResolvedValue(BOUNDARIES)
})

it('reports the viewport once the map is ready and laid out', async () => {
  const { onViewportChange } = await renderReadyMap()

  expect(onViewportChange.mock.calls).toEqual([[VIEWPORT]])
})

it('reports the viewport when a camera movement ends', async () => {
  const { onViewportChange } = await renderReadyMap()

  await emitMapEvent('onRegionChangeComplete', {
    latitude: 40,
    latitudeDelta: 10,
    longitude: -90,
    longitudeDelta: 22.5
  })

  expect(onViewportChange).toHaveBeenLastCalledWith({
    bounds: { east: -78.75, north: 45, south: 35, west: -101.25 },
    zoom: 5
  })
})

it('reports the true zoom of a rotated map', async () => {
  const { handleRef, onViewportChange } = await renderReadyMap()
  handleRef.current?.moveCamera({ lat: 40, lng: -90 }, 4, 90)

  // With east up, the 600 points above the padding span the longitudes.
  const longitudeDelta = (600 / 512) * 45
  await emitMapEvent('onRegionChangeComplete', { latitude: 40, latitudeDelta: 10, longitude: -90, longitudeDelta })

  expect(onViewportChange).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 4 }))
})

it('reports the viewport when the padding changes', async () => {
  const { onViewportChange, updateProps } = await renderReadyMap()

  await act(async () => updateProps({ padding: { bottom: 400, top: 0 } }))

  expect(onViewportChange).toHaveBeenCalledTimes(2)
})

it('does not report for a new callback and an equal padding', async () => {
  const { updateProps } = await renderReadyMap()
  const onViewportChange = jest.fn()

  await act(async () => updateProps({ onViewportChange, padding: { bottom: 200, top: 0 } }))

  expect(onViewportChange).not.toHaveBeenCalled()
})

it('does not report an empty region', async () => {
  const { onViewportChange } = await renderReadyMap()

  await emitMapEvent('onRegionChangeComplete', { latitude: 0, latitudeDelta: 0, longitude: 0, longitudeDelta: 0 })

  expect(onViewportChange).toHaveBeenLastCalledWith(VIEWPORT)
})

it('keeps east greater than west across the antimeridian', async () => {
  nativeMap.getMapBoundaries.mockResolvedValue({
    northEast: { latitude: 50, longitude: -145 },
    southWest: { latitude: 30, longitude: 170 }
  })

  const { onViewportChange } = await renderReadyMap()

  expect(onViewportChange).toHaveBeenCalledWith({ bounds: { east: 215, north: 50, south: 30, west: 170 }, zoom: 4 })
})

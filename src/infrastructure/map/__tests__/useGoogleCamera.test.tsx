import { useReducedMotion } from 'react-native-reanimated'
import { nativeMap } from './fakeReactNativeMaps'
import { emitMapEvent, getNativeMapProps, renderGoogleMap } from './renderGoogleMap'

jest.mock('react-native-maps', () => jest.requireActual('./fakeReactNativeMaps'))
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }))

const CENTER = { latitude: 45.2, longitude: -68.2 }
const POSITION = { lat: 45.2, lng: -68.2 }

async function renderReadyMap() {
  const result = renderGoogleMap()
  await emitMapEvent('onMapReady')
  nativeMap.setCamera.mockClear()

  return result
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.mocked(useReducedMotion).mockReturnValue(false)
})

it('ignores a change of initialCamera', () => {
  const { updateProps } = renderGoogleMap({ initialCamera: { center: POSITION, zoom: 12 } })

  updateProps({ initialCamera: { center: { lat: 0, lng: 0 }, zoom: 5 } })

  expect(getNativeMapProps().initialCamera).toEqual({ center: CENTER, heading: 0, pitch: 0, zoom: 12 })
})

it('animates to the requested camera', async () => {
  const { handleRef } = await renderReadyMap()

  handleRef.current?.moveCamera(POSITION, 16)

  expect(nativeMap.animateCamera).toHaveBeenCalledWith({ center: CENTER, zoom: 16 }, expect.anything())
})

it('turns to the requested heading', async () => {
  const { handleRef } = await renderReadyMap()

  handleRef.current?.moveCamera(POSITION, 16, 90)

  expect(nativeMap.animateCamera).toHaveBeenCalledWith({ center: CENTER, heading: 90, zoom: 16 }, expect.anything())
})

it('moves without animation when motion is reduced', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true)
  const { handleRef } = await renderReadyMap()

  handleRef.current?.moveCamera(POSITION, 16)

  expect(nativeMap.setCamera).toHaveBeenCalledWith({ center: CENTER, zoom: 16 })
  expect(nativeMap.animateCamera).not.toHaveBeenCalled()
})

it('defers a move until the map is ready', async () => {
  const { handleRef } = renderGoogleMap()
  handleRef.current?.moveCamera(POSITION, 16)

  await emitMapEvent('onMapReady')

  expect(nativeMap.setCamera.mock.calls).toEqual([[{ center: CENTER, zoom: 16 }]])
  expect(nativeMap.animateCamera).not.toHaveBeenCalled()
})

it('keeps the requested zoom when a move without a zoom interrupts it', async () => {
  const { handleRef } = await renderReadyMap()
  handleRef.current?.moveCamera({ lat: 45, lng: -68 }, 16)

  handleRef.current?.moveCamera(POSITION)

  expect(nativeMap.animateCamera).toHaveBeenLastCalledWith({ center: CENTER, zoom: 16 }, expect.anything())
})

it('leaves the zoom unchanged after a gesture', async () => {
  const { handleRef } = await renderReadyMap()
  await emitMapEvent('onRegionChangeStart', {}, { isGesture: true })

  handleRef.current?.moveCamera(POSITION)

  expect(nativeMap.animateCamera).toHaveBeenCalledWith({ center: CENTER }, expect.anything())
})

it('applies the last move again when the map is re-attached', async () => {
  const { handleRef } = await renderReadyMap()
  handleRef.current?.moveCamera(POSITION, 16)

  await emitMapEvent('onMapReady')

  expect(nativeMap.setCamera).toHaveBeenCalledWith({ center: CENTER, zoom: 16 })
})

it('keeps the camera of a gesture when the map is re-attached', async () => {
  await renderReadyMap()
  await emitMapEvent('onRegionChangeStart', {}, { isGesture: true })

  await emitMapEvent('onMapReady')

  expect(nativeMap.setCamera).not.toHaveBeenCalled()
})

it('resumes the last move when the padding changes', async () => {
  const { handleRef, updateProps } = await renderReadyMap()
  handleRef.current?.moveCamera(POSITION, 16)

  updateProps({ padding: { bottom: 240, top: 0 } })

  expect(nativeMap.animateCamera).toHaveBeenNthCalledWith(2, { center: CENTER, zoom: 16 }, expect.anything())
})

it('does not resume a move after a marker press', async () => {
  const { updateProps } = await renderReadyMap()
  await emitMapEvent('onMarkerPress', { nativeEvent: { id: 'hazard-1' } })

  updateProps({ padding: { bottom: 240, top: 0 } })

  expect(nativeMap.animateCamera).not.toHaveBeenCalled()
})

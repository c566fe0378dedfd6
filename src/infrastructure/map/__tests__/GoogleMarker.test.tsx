import { fireEvent, screen } from '@testing-library/react-native'
import { Image, Platform } from 'react-native'
import { Marker, nativeMarker } from './fakeReactNativeMaps'
import { buildMarker, renderGoogleMap } from './renderGoogleMap'

jest.mock('react-native-maps', () => jest.requireActual('./fakeReactNativeMaps'))

const COORDINATE = { latitude: 45.2, longitude: -68.2 }
const POSITION = { lat: 45.2, lng: -68.2 }

function renderMarker(platform: 'android' | 'ios'): void {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform)
  renderGoogleMap({ markers: [buildMarker({ image: { size: 48, source: 9 } })] })
  replacedPlatform.restore()
}

beforeEach(() => jest.clearAllMocks())

it('centers a static image on the position', () => {
  renderGoogleMap({ markers: [buildMarker({ position: POSITION })] })

  expect(screen.getByTestId('marker').props).toMatchObject({
    anchor: { x: 0.5, y: 0.5 },
    coordinate: COORDINATE,
    tracksViewChanges: false
  })
})

it('passes the image as a prop on Android', () => {
  renderMarker('android')

  expect(screen.getByTestId('marker')).toHaveProp('image', 9)
})

it('renders the image as a sized child view on iOS', () => {
  renderMarker('ios')

  expect(screen.getByTestId('marker').findByType(Image).props).toMatchObject({
    source: 9,
    style: { height: 48, width: 48 }
  })
})

it('redraws the marker on iOS when its image has loaded', () => {
  renderMarker('ios')

  fireEvent(screen.getByTestId('marker').findByType(Image), 'load')

  expect(nativeMarker.redraw).toHaveBeenCalledTimes(1)
})

it('renders only the marker that moved when every object and callback is new', () => {
  const { updateProps } = renderGoogleMap({
    markers: [buildMarker({ isDraggable: true }), buildMarker({ id: 'user' })]
  })
  Marker.mockClear()

  updateProps({
    markers: [buildMarker({ isDraggable: true }), buildMarker({ id: 'user', position: POSITION })],
    onMarkerDragEnd: jest.fn(),
    onMarkerPress: jest.fn()
  })

  expect(Marker.mock.calls.map(([props]) => props.identifier)).toEqual(['user'])
})

it('recreates a marker whose zIndex changes', () => {
  const { updateProps } = renderGoogleMap({ markers: [buildMarker({ zIndex: 1 })] })
  const previousMarker = screen.getByTestId('marker')

  updateProps({ markers: [buildMarker({ zIndex: 5 })] })

  expect(screen.getByTestId('marker') === previousMarker).toBe(false)
})

it('calls the latest onMarkerDragEnd with the new position and the marker id', () => {
  const onMarkerDragEnd = jest.fn()
  const { updateProps } = renderGoogleMap({ markers: [buildMarker({ id: 'pin', isDraggable: true })] })
  updateProps({ onMarkerDragEnd })

  fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate: COORDINATE } })

  expect(onMarkerDragEnd).toHaveBeenCalledWith(POSITION, 'pin')
})

import type { MapPolygon, WaterPolygon } from '@/types/map'
import { DARK_THEME, LIGHT_THEME } from '@constants/theme'
import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { Marker, Polygon } from './fakeReactNativeMaps'
import { buildMarker, emitMapEvent, getNativeMapProps, renderGoogleMap } from './renderGoogleMap'

jest.mock('react-native-maps', () => jest.requireActual('./fakeReactNativeMaps'))

const COORDINATE = { latitude: 45.2, longitude: -68.2 }
const POSITION = { lat: 45.2, lng: -68.2 }

function buildRing(lng: number, lat: number, sideDegrees: number): number[][] {
  return [
    [lng, lat],
    [lng + sideDegrees, lat],
    [lng, lat + sideDegrees],
    [lng, lat]
  ]
}

function buildWaterPolygon(id = 'lake-1', coordinates = [[buildRing(-68, 45, 1)]]): WaterPolygon {
  return { geometry: { coordinates, type: 'MultiPolygon' }, id }
}

beforeEach(() => jest.clearAllMocks())

describe('base map', () => {
  it('is a north-up Google map', () => {
    renderGoogleMap()

    expect(getNativeMapProps()).toMatchObject({ pitchEnabled: false, provider: 'google', rotateEnabled: false })
  })

  it.each([LIGHT_THEME, DARK_THEME])('colors water with the $name theme', theme => {
    renderGoogleMap({ theme })

    expect(getNativeMapProps().customMapStyle).toContainEqual({
      elementType: 'geometry',
      featureType: 'water',
      stylers: [{ color: theme.colors.mapWater }]
    })
  })

  it('switches to satellite imagery', () => {
    renderGoogleMap({ isSatellite: true })

    expect(getNativeMapProps().mapType).toBe('satellite')
  })

  it('passes all four padding edges', () => {
    renderGoogleMap({ padding: { bottom: 240, top: 100 } })

    expect(getNativeMapProps().mapPadding).toEqual({ bottom: 240, left: 0, right: 0, top: 100 })
  })

  it('takes no touches when it is not interactive', () => {
    renderGoogleMap({ isInteractive: false })

    expect(screen.getByTestId('map')).toHaveProp('pointerEvents', 'none')
  })
})

describe('tile overlays', () => {
  const overlay = { urlTemplate: 'https://api.example.com/a/{z}/{x}/{y}.png', zIndex: 2 }

  it('passes the template and the order', () => {
    renderGoogleMap({ tileOverlays: [overlay] })

    expect(screen.getByTestId('url-tile').props).toMatchObject(overlay)
  })

  it('replaces the native overlay when the template changes', () => {
    const { updateProps } = renderGoogleMap({ tileOverlays: [overlay] })
    const firstTile = screen.getByTestId('url-tile')

    updateProps({ tileOverlays: [{ ...overlay, urlTemplate: 'https://api.example.com/b/{z}/{x}/{y}.png' }] })

    expect(screen.getByTestId('url-tile') === firstTile).toBe(false)
  })
})

describe('water', () => {
  it('draws each part of a lake with its islands as holes', () => {
    const parts = [[buildRing(-68, 45, 1), buildRing(-67.9, 45.1, 0.1)], [buildRing(-66, 44, 1)]]

    renderGoogleMap({ waterPolygons: [buildWaterPolygon('lake-1', parts)] })

    expect(screen.getAllByTestId('polygon').map(polygon => polygon.props)).toMatchObject([
      {
        coordinates: expect.arrayContaining([{ latitude: 45, longitude: -68 }]),
        holes: [expect.arrayContaining([{ latitude: 45.1, longitude: -67.9 }])]
      },
      { coordinates: expect.arrayContaining([{ latitude: 44, longitude: -66 }]), holes: [] }
    ])
  })

  it('draws only the shoreline over satellite imagery', () => {
    renderGoogleMap({ isSatellite: true, waterPolygons: [buildWaterPolygon()] })

    expect(screen.getByTestId('polygon').props).toMatchObject({
      fillColor: 'transparent',
      strokeColor: LIGHT_THEME.colors.mapShoreline
    })
  })

  it('keeps the native order when waterPolygons is reordered', () => {
    const first = buildWaterPolygon('lake-1', [[buildRing(-68, 45, 1)]])
    const second = buildWaterPolygon('lake-2', [[buildRing(-66, 45, 1)]])
    const { updateProps } = renderGoogleMap({ waterPolygons: [first, second] })

    updateProps({ waterPolygons: [second, first] })

    expect(screen.getAllByTestId('polygon').map(polygon => polygon.props.coordinates[0].longitude)).toEqual([-68, -66])
  })

  it('does not render a polygon again while its geometry is the same object', () => {
    const waterPolygon = buildWaterPolygon()
    const { updateProps } = renderGoogleMap({ waterPolygons: [waterPolygon] })

    updateProps({ markers: [buildMarker()], waterPolygons: [{ ...waterPolygon }] })

    expect(Polygon).toHaveBeenCalledTimes(1)
  })
})

describe('polygons and polylines', () => {
  const polygon: MapPolygon = {
    fillColor: '#00FF0033',
    geometry: { coordinates: [buildRing(-68.3, 45.1, 1)], type: 'Polygon' },
    id: 'zone-1',
    strokeColor: '#00FF00'
  }

  it('fills a polygon and outlines it with a polyline', () => {
    renderGoogleMap({ polygons: [polygon] })

    const { coordinates, fillColor } = screen.getByTestId('polygon').props
    expect(fillColor).toBe('#00FF0033')
    expect(screen.getByTestId('polyline').props).toMatchObject({ coordinates, strokeColor: '#00FF00' })
  })

  it('draws a polyline', () => {
    renderGoogleMap({ polylines: [{ color: '#0000FF', id: 'line-1', positions: [POSITION, POSITION], width: 1 }] })

    expect(screen.getByTestId('polyline').props).toMatchObject({
      coordinates: [COORDINATE, COORDINATE],
      strokeWidth: 1
    })
  })

  it('calls only onPolygonPress for a press inside a polygon', async () => {
    const handlers = { onPolygonPress: jest.fn(), onPress: jest.fn() }
    renderGoogleMap({ ...handlers, polygons: [polygon] })

    await emitMapEvent('onPress', { nativeEvent: { coordinate: COORDINATE } })

    expect(handlers.onPolygonPress).toHaveBeenCalledWith('zone-1', POSITION)
    expect(handlers.onPress).not.toHaveBeenCalled()
  })

  it('calls onPress inside a polygon when onPolygonPress is not set', async () => {
    const onPress = jest.fn()
    renderGoogleMap({ onPress, polygons: [polygon] })

    await emitMapEvent('onPress', { nativeEvent: { coordinate: COORDINATE } })

    expect(onPress).toHaveBeenCalledWith(POSITION)
  })
})

describe('markers', () => {
  it('centers a static image on the position', () => {
    renderGoogleMap({ markers: [buildMarker({ image: { size: 48, source: 9 }, position: POSITION })] })

    expect(screen.getByTestId('marker').props).toMatchObject({
      ...Platform.select({ android: { image: 9 }, ios: { icon: 9 } }),
      anchor: { x: 0.5, y: 0.5 },
      coordinate: COORDINATE,
      tracksViewChanges: false
    })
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

  it('draws the accuracy circle in meters', () => {
    renderGoogleMap({ accuracyCircle: { center: POSITION, radiusMeters: 12 } })

    expect(screen.getByTestId('circle').props).toMatchObject({ center: COORDINATE, radius: 12 })
  })
})

describe('events', () => {
  it.each(['onPress', 'onLongPress'])('calls %s with the position', async handlerName => {
    const handler = jest.fn()
    renderGoogleMap({ [handlerName]: handler })

    await emitMapEvent(handlerName, { nativeEvent: { coordinate: COORDINATE } })

    expect(handler).toHaveBeenCalledWith(POSITION)
  })

  it('does not call onPress for a press that bubbles from a marker', async () => {
    const onPress = jest.fn()
    renderGoogleMap({ onPress })

    await emitMapEvent('onPress', { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } })

    expect(onPress).not.toHaveBeenCalled()
  })

  it('calls onMarkerPress with the marker id', async () => {
    const onMarkerPress = jest.fn()
    renderGoogleMap({ onMarkerPress })

    await emitMapEvent('onMarkerPress', { nativeEvent: { id: 'hazard-1' } })

    expect(onMarkerPress).toHaveBeenCalledWith('hazard-1')
  })

  it('calls the latest onMarkerDragEnd with the new position and the marker id', () => {
    const onMarkerDragEnd = jest.fn()
    const { updateProps } = renderGoogleMap({ markers: [buildMarker({ id: 'pin', isDraggable: true })] })
    updateProps({ onMarkerDragEnd })

    fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate: COORDINATE } })

    expect(onMarkerDragEnd).toHaveBeenCalledWith(POSITION, 'pin')
  })

  it.each([
    { expectedCallCount: 1, isGesture: true },
    { expectedCallCount: 0, isGesture: false }
  ])('calls onPan $expectedCallCount times when isGesture is $isGesture', async ({ expectedCallCount, isGesture }) => {
    const onPan = jest.fn()
    renderGoogleMap({ onPan })

    await emitMapEvent('onRegionChangeStart', {}, { isGesture })

    expect(onPan).toHaveBeenCalledTimes(expectedCallCount)
  })
})

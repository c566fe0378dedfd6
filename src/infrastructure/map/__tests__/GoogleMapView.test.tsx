import type { MapPolygon, WaterPolygon } from '@/types/map'
import { DARK_THEME, LIGHT_THEME } from '@constants/theme'
import { screen } from '@testing-library/react-native'
import { Polygon } from './fakeReactNativeMaps'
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
  const otherOverlay = { ...overlay, urlTemplate: 'https://api.example.com/b/{z}/{x}/{y}.png' }

  it('passes the template and the order', () => {
    renderGoogleMap({ tileOverlays: [overlay] })

    expect(screen.getByTestId('url-tile').props).toMatchObject(overlay)
  })

  it('replaces the native overlay when the template changes', () => {
    const { updateProps } = renderGoogleMap({ tileOverlays: [overlay] })
    const firstTile = screen.getByTestId('url-tile')

    updateProps({ tileOverlays: [otherOverlay] })

    expect(screen.getByTestId('url-tile') === firstTile).toBe(false)
  })

  it('keeps the native order when tileOverlays is reordered', () => {
    const { updateProps } = renderGoogleMap({ tileOverlays: [overlay, otherOverlay] })

    updateProps({ tileOverlays: [otherOverlay, overlay] })

    expect(screen.getAllByTestId('url-tile').map(tile => tile.props)).toMatchObject([overlay, otherOverlay])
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

describe('shapes', () => {
  const polygon: MapPolygon = {
    fillColor: '#00FF0033',
    geometry: { coordinates: [buildRing(-68.3, 45.1, 1)], type: 'Polygon' },
    id: 'zone-1',
    strokeColor: '#00FF00'
  }

  it('fills a polygon', () => {
    renderGoogleMap({ polygons: [polygon] })

    expect(screen.getByTestId('polygon').props.fillColor).toBe('#00FF0033')
  })

  it('outlines a polygon with a polyline', () => {
    renderGoogleMap({ polygons: [polygon] })

    const { coordinates } = screen.getByTestId('polygon').props
    expect(screen.getByTestId('polyline').props).toMatchObject({ coordinates, strokeColor: '#00FF00' })
  })

  it('draws a polyline', () => {
    renderGoogleMap({ polylines: [{ color: '#0000FF', id: 'line-1', positions: [POSITION, POSITION], width: 1 }] })

    expect(screen.getByTestId('polyline').props).toMatchObject({
      coordinates: [COORDINATE, COORDINATE],
      strokeWidth: 1
    })
  })

  it('draws the accuracy circle in meters', () => {
    renderGoogleMap({ accuracyCircle: { center: POSITION, radiusMeters: 12 } })

    expect(screen.getByTestId('circle').props).toMatchObject({ center: COORDINATE, radius: 12 })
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

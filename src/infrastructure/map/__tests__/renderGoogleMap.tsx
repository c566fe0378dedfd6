import type { MapMarker, MapViewHandle, MapViewProps } from '@/types/map'
import { LIGHT_THEME } from '@constants/theme'
import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { GoogleMapView } from '../GoogleMapView'

export function buildMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    accessibilityLabel: 'Rock',
    id: 'hazard-1',
    image: { size: 48, source: 7 },
    position: { lat: 45.1, lng: -68.1 },
    zIndex: 1,
    ...overrides
  }
}

export function renderGoogleMap(overrides: Partial<MapViewProps> = {}) {
  const handleRef = createRef<MapViewHandle>()
  const props: MapViewProps = {
    initialCamera: { center: { lat: 45, lng: -68 }, zoom: 13 },
    isSatellite: false,
    markers: [],
    ref: handleRef,
    testID: 'map',
    theme: LIGHT_THEME,
    waterPolygons: [],
    ...overrides
  }
  render(<GoogleMapView {...props} />)

  return {
    handleRef,
    updateProps: (changes: Partial<MapViewProps>) => screen.rerender(<GoogleMapView {...props} {...changes} />)
  }
}

export function getNativeMapProps() {
  return screen.getByTestId('native-map').props
}

export async function emitMapEvent(handlerName: string, ...args: unknown[]): Promise<void> {
  await act(async () => getNativeMapProps()[handlerName](...args))
}

import { useImperativeHandle, type Ref } from 'react'
import { View } from 'react-native'
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolygonProps,
  MapPolylineProps,
  MapUrlTileProps,
  MapViewProps
} from 'react-native-maps'

export const nativeMap = { animateCamera: jest.fn(), getMapBoundaries: jest.fn(), setCamera: jest.fn() }

export const nativeMarker = { redraw: jest.fn() }

export const PROVIDER_GOOGLE = 'google'

export const Circle = jest.fn((props: MapCircleProps) => <View {...props} testID="circle" />)

export const Marker = jest.fn(function Marker({ ref, ...props }: MapMarkerProps & { ref: Ref<typeof nativeMarker> }) {
  useImperativeHandle(ref, () => nativeMarker, [])

  return <View {...props} testID="marker" />
})

export const Polygon = jest.fn((props: MapPolygonProps) => <View {...props} testID="polygon" />)

export const Polyline = jest.fn((props: MapPolylineProps) => <View {...props} testID="polyline" />)

export const UrlTile = jest.fn((props: MapUrlTileProps) => <View {...props} testID="url-tile" />)

export default function MapView({ ref, ...props }: MapViewProps & { ref: Ref<typeof nativeMap> }) {
  useImperativeHandle(ref, () => nativeMap, [])

  return <View {...props} testID="native-map" />
}

import type { Theme } from '@constants/theme'
import type { Bounds, Position } from '@domain/entities/Position'
import type { MultiPolygon, Polygon } from 'geojson'
import type { Ref } from 'react'
import type { ImageRequireSource } from 'react-native'

/** `zoom` is the Web Mercator level at which the world is 256 × 2^zoom points wide. */
export type MapCamera = { center: Position; zoom: number }

/** `bounds` covers the part of the map inside its padding. */
export type MapViewport = { bounds: Bounds; zoom: number }

export type MapPadding = { bottom: number; top: number }

/** A square PNG; `size` is its side in points. */
export type MarkerImage = { size: number; source: ImageRequireSource }

/** The image is centered on `position`. */
export type MapMarker = {
  accessibilityLabel: string
  id: string
  image: MarkerImage
  isDraggable?: boolean
  position: Position
  zIndex: number
}

export type WaterPolygon = { geometry: MultiPolygon; id: string }

/** `fillColor` carries its alpha. Each ring of `geometry` ends with its first position. */
export type MapPolygon = { fillColor: string; geometry: MultiPolygon | Polygon; id: string; strokeColor: string }

/** `positions` has at least two entries; `width` is in points. */
export type MapPolyline = { color: string; id: string; positions: Position[]; width: number }

/** PNG tiles of 256 points with their alpha baked in. `urlTemplate` has `{z}`, `{x}` and `{y}` and serves every zoom. */
export type TileOverlay = { urlTemplate: string; zIndex: number }

export type MapViewHandle = {
  /**
   * Centers on `center` inside the padding and turns the map so that `headingDegrees` is up; markers stay upright. An
   * omitted value is kept. Safe before the map is ready.
   */
  moveCamera: (center: Position, zoom?: number, headingDegrees?: number) => void
}

/** The map fills its parent and never tilts. It starts north-up, and no gesture rotates it. */
export type MapViewProps = {
  accuracyCircle?: { center: Position; radiusMeters: number }
  initialCamera: MapCamera
  /** False for a preview inside a list, which takes no gestures. */
  isInteractive?: boolean
  isSatellite: boolean
  markers: MapMarker[]
  onLongPress?: (position: Position) => void
  onMarkerDragEnd?: (position: Position, markerId: string) => void
  onMarkerPress?: (markerId: string) => void
  /** Called when the user drags the map, never for `moveCamera`. */
  onPan?: () => void
  /** When set, it is called instead of `onPress` for a press inside one of `polygons`. */
  onPolygonPress?: (polygonId: string, position: Position) => void
  onPress?: (position: Position) => void
  /** Called once the map is ready and after each camera movement ends. */
  onViewportChange?: (viewport: MapViewport) => void
  padding?: MapPadding
  /** Drawn above the tile overlays. */
  polygons?: MapPolygon[]
  /** Drawn above `polygons`. */
  polylines?: MapPolyline[]
  ref?: Ref<MapViewHandle>
  testID: string
  theme: Theme
  /** The map reports no tile that fails to load. */
  tileOverlays?: TileOverlay[]
  waterPolygons: WaterPolygon[]
}

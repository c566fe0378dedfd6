import type { MapCamera } from '@/types/map'
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@constants/map'
import clamp from 'lodash/clamp'
import { convertToRadians, getBoundsCenter, METERS_PER_DEGREE, type Bounds, type Position } from './Position'

/** In points. */
export type MapSize = { height: number; width: number }

const WORLD_WIDTH_AT_ZOOM_0_POINTS = 256

/** The degrees of latitude and longitude that one screen point covers at `lat`. */
export function getDegreesPerPoint(zoom: number, lat: number): Position {
  const lngDegrees = 360 / (WORLD_WIDTH_AT_ZOOM_0_POINTS * 2 ** zoom)

  return { lat: lngDegrees * Math.cos(convertToRadians(lat)), lng: lngDegrees }
}

/** Returns the closest camera that shows `bounds` in an area of `size` points. */
export function getCameraForBounds(bounds: Bounds, size: MapSize): MapCamera {
  const center = getBoundsCenter(bounds)
  const degreesPerPoint = getDegreesPerPoint(0, center.lat)
  const scale = Math.min(
    (size.width * degreesPerPoint.lng) / (bounds.east - bounds.west),
    (size.height * degreesPerPoint.lat) / (bounds.north - bounds.south)
  )

  return { center, zoom: clamp(Math.log2(scale), MIN_MAP_ZOOM, MAX_MAP_ZOOM) }
}

export function getMetersPerPoint(zoom: number, lat: number): number {
  return getDegreesPerPoint(zoom, lat).lat * METERS_PER_DEGREE
}

import type { MapCamera, MapPadding } from '@/types/map'
import { getCameraForBounds, getDegreesPerPoint, type MapSize } from '@domain/entities/MapCamera'
import { expandBounds, type Bounds } from '@domain/entities/Position'

const LAKE_MARGIN_RATIO = 0.06
const MIN_LAKE_HEIGHT = 120

/** `coveredInsets` are the parts of `size` that lie under controls but are not in the map's padding. */
export function fitCameraToLake(bounds: Bounds, size: MapSize, coveredInsets: MapPadding): MapCamera {
  const { bottom, top } = coveredInsets
  const clearSize = { height: Math.max(size.height - top - bottom, MIN_LAKE_HEIGHT), width: size.width }
  const { center, zoom } = getCameraForBounds(expandBounds(bounds, LAKE_MARGIN_RATIO), clearSize)
  const latOffset = ((top - bottom) / 2) * getDegreesPerPoint(zoom, center.lat).lat

  return { center: { lat: center.lat + latOffset, lng: center.lng }, zoom }
}

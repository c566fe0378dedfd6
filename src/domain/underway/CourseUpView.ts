import type { MapCamera } from '@/types/map'
import { getMetersPerPoint, type MapSize } from '@domain/entities/MapCamera'
import { getDestination } from '@domain/entities/Position'
import clamp from 'lodash/clamp'
import type { Track } from './Track'

export const MAX_UNDERWAY_ZOOM = 17

const MIN_UNDERWAY_ZOOM = 13
// Keeps the boat above a two-line banner at the largest font scale.
const ASTERN_POINTS = 96
const ZONE_FILL_RATIO = 0.85

/** `boatY` is measured in points from the top of the map area, on its vertical center line. */
export type CourseUpView = { boatY: number; camera: MapCamera; metersPerPoint: number }

/** Fits the warning zone into a map area of `size`: a corridor from near the bottom, or a circle in the middle. */
export function getCourseUpView(
  { headingDegrees, zone }: Pick<Track, 'headingDegrees' | 'zone'>,
  { height, width }: MapSize
): CourseUpView {
  const { courseDegrees, origin, rangeMeters } = zone
  const centerY = height / 2
  const boatY = courseDegrees === null ? centerY : Math.max(height - ASTERN_POINTS, centerY)
  const rangePoints = ZONE_FILL_RATIO * (courseDegrees === null ? Math.min(centerY, width / 2) : boatY)
  // In a split screen, the card and the panel can leave a negative height.
  const fittedZoom = Math.log2((getMetersPerPoint(0, origin.lat) * Math.max(rangePoints, 1)) / rangeMeters)
  const zoom = clamp(fittedZoom, MIN_UNDERWAY_ZOOM, MAX_UNDERWAY_ZOOM)
  const metersPerPoint = getMetersPerPoint(zoom, origin.lat)
  const center = getDestination(origin, (boatY - centerY) * metersPerPoint, headingDegrees)

  return { boatY, camera: { center, zoom }, metersPerPoint }
}

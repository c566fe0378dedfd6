import { getBearingDegrees, getDistanceMeters, type Position } from '@domain/entities/Position'
import type { DistanceUnit } from '@domain/entities/Settings'
import { formatDistance } from './formatDistance'

/** Closer than this, GPS error dominates the bearing. */
export const MIN_BEARING_DISTANCE_METERS = 5

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']
const MILLIMINUTES_PER_DEGREE = 60_000

/** Degrees and decimal minutes, the format of chartplotters: 32° 48.512' N, 95° 35.204' W. */
export function formatPosition({ lat, lng }: Position, separator = ', '): string {
  return `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'}${separator}${formatAngle(lng)} ${lng < 0 ? 'W' : 'E'}`
}

/** For screens: the text wraps only between the latitude and the longitude. */
export function formatPositionLabel(position: Position): string {
  return formatPosition(position).replaceAll(/([°']) /g, '$1\u00A0')
}

/** "32.80853, -95.58673". */
export function formatDecimalPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`
}

export function formatCompassPoint(bearingDegrees: number): string {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? 'N'
}

/** "180 m NW". */
export function formatOffset(from: Position, to: Position, unit: DistanceUnit): string {
  const distanceMeters = getDistanceMeters(from, to)
  const direction =
    distanceMeters < MIN_BEARING_DISTANCE_METERS ? 'away' : formatCompassPoint(getBearingDegrees(from, to))

  return `${formatDistance(distanceMeters, unit)} ${direction}`
}

function formatAngle(angleDegrees: number): string {
  // Rounding before the split keeps 59.9996 minutes from being shown as 60.000.
  const milliminutes = Math.round(Math.abs(angleDegrees) * MILLIMINUTES_PER_DEGREE)
  const minutes = (milliminutes % MILLIMINUTES_PER_DEGREE) / 1000

  return `${Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE)}° ${minutes.toFixed(3).padStart(6, '0')}'`
}

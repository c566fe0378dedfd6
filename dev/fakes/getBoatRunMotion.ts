import type { LocationFix } from '@domain/entities/LocationFix'
import { getDestination, type Position } from '@domain/entities/Position'

const BOAT_SPEED_MPS = 10
const OUTBOUND_COURSE_DEGREES = 0
const RETURN_COURSE_DEGREES = 180
const BOAT_RUN_LENGTH_METERS = 1000

type BoatMotion = Pick<LocationFix, 'courseDegrees' | 'position' | 'speedMps'>

/** The boat runs in a straight line from `start`, returns, and repeats. */
export function getBoatRunMotion(start: Position, elapsedSeconds: number): BoatMotion {
  const lapMeters = (elapsedSeconds * BOAT_SPEED_MPS) % (2 * BOAT_RUN_LENGTH_METERS)
  const offsetMeters = Math.min(lapMeters, 2 * BOAT_RUN_LENGTH_METERS - lapMeters)

  return {
    courseDegrees: lapMeters < BOAT_RUN_LENGTH_METERS ? OUTBOUND_COURSE_DEGREES : RETURN_COURSE_DEGREES,
    position: getDestination(start, offsetMeters, OUTBOUND_COURSE_DEGREES),
    speedMps: BOAT_SPEED_MPS
  }
}

import type { Position } from '@domain/entities/Position'
import CheapRuler from 'cheap-ruler'

const BOAT_SPEED_METERS_PER_SECOND = 10
const BOAT_RUN_BEARING_DEGREES = 0
const BOAT_RUN_LENGTH_METERS = 1000

/** The boat runs in a straight line from `start`, returns, and repeats. */
export function getBoatRunPosition(start: Position, elapsedSeconds: number): Position {
  const lapMeters = (elapsedSeconds * BOAT_SPEED_METERS_PER_SECOND) % (2 * BOAT_RUN_LENGTH_METERS)
  const offsetMeters = Math.min(lapMeters, 2 * BOAT_RUN_LENGTH_METERS - lapMeters)
  const ruler = new CheapRuler(start.lat, 'meters')
  const [lng, lat] = ruler.destination([start.lng, start.lat], offsetMeters, BOAT_RUN_BEARING_DEGREES)

  return { lat, lng }
}

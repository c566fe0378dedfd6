import type { ApiSchemas } from '@/types/api'
import type { MapViewport } from '@/types/map'
import range from 'lodash/range'
import { getTileIndex, type TileIndex } from './MapTile'

// From this zoom up, the server cuts every tile from the provider's most detailed ones.
const MAX_PROBE_ZOOM = 8

export type RadarFrame = ApiSchemas['RadarFrame']
export type RadarFramePage = ApiSchemas['RadarFramePage']

/** Why the overlay is dropped. A blank or old overlay would read as no rain. */
export type RadarFailure = 'offline' | 'requestFailed' | 'stale'

export function isRadarStale({ staleAt }: RadarFramePage, now: Date): boolean {
  return now.getTime() >= Date.parse(staleAt)
}

/** The index of the frame `frameId`, or of the newest frame when `frames` does not contain it. */
export function findFrameIndex(frames: RadarFrame[], frameId: string | undefined): number {
  const index = frames.findIndex(frame => frame.id === frameId)

  return index === -1 ? frames.length - 1 : index
}

/** A few tiles that depend on the same provider tiles as all those in `viewport`. */
export function listRadarProbeTiles({ bounds, zoom }: MapViewport): TileIndex[] {
  const z = Math.min(Math.round(zoom), MAX_PROBE_ZOOM)
  const northWest = getTileIndex({ lat: bounds.north, lng: bounds.west }, z)
  const southEast = getTileIndex({ lat: bounds.south, lng: bounds.east }, z)

  return range(northWest.x, southEast.x + 1, 1).flatMap(x =>
    range(northWest.y, southEast.y + 1).map(y => ({ x, y, z }))
  )
}

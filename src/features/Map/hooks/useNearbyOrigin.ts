import { NEARBY_RADIUS_METERS } from '@domain/entities/HazardIndex'
import type { Lake } from '@domain/entities/Lake'
import type { LocationFix } from '@domain/entities/LocationFix'
import { doBoundsIntersect, getBoundsAround, type Position } from '@domain/entities/Position'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useLocationFix } from '@hooks/useLocationFix'
import type { MapFocus } from '@stores/mapStore'
import { useStore } from 'zustand'

export type NearbyOrigin = { position: Position } & (
  { fix: LocationFix; isStale: boolean; kind: 'user' } | { kind: 'lake'; lake: Lake }
)

/** False while the user looks at a lake that is more than 5 km away. */
export function isFixInFocus(fix: LocationFix, focus: MapFocus): boolean {
  return (
    focus.kind === 'user' || doBoundsIntersect(focus.lake.bounds, getBoundsAround(fix.position, NEARBY_RADIUS_METERS))
  )
}

/** The position that the nearby list measures from: the user's, or else the chosen lake's centroid. */
export function useNearbyOrigin(): NearbyOrigin | null {
  const { mapStore } = useDependencies()
  const { fix, isStale } = useLocationFix({ isPausedUnderway: true })
  const focus = useStore(mapStore, state => state.focus)
  const lake = useChosenLake()

  if (fix && isFixInFocus(fix, focus)) {
    return { fix, isStale, kind: 'user', position: fix.position }
  }

  return lake ? { kind: 'lake', lake, position: lake.centroid } : null
}

import { listGridCells } from '@domain/entities/GridCell'
import { findLakesInBounds } from '@domain/entities/Lake'
import type { OfflineLake } from '@domain/entities/OfflineLake'
import type { Bounds } from '@domain/entities/Position'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import compact from 'lodash/compact'
import min from 'lodash/min'
import { useStore } from 'zustand'

export type Coverage = {
  /** Whether the area is too large for all of its lakes to be loaded. */
  hasUnloadedLakes: boolean
  /** Whether the phone knows every lake in the area, and has synced each one that is loaded. */
  isComplete: boolean
  isOffline: boolean
  /** The packs of the lakes in the area. */
  offlineLakes: OfflineLake[]
  /** The oldest sync among the loaded lakes in the area. */
  syncedAt: string | undefined
}

/** How far the hazards shown inside `bounds` can be trusted. Null stands for an area larger than lake scale. */
export function useCoverage(bounds: Bounds | null): Coverage {
  const { hazardRepository, lakeRepository, mapStore, offlineLakeRepository } = useDependencies()
  const isOnline = useIsOnline()
  const isServerUnreachable = useStore(mapStore, state => state.isServerUnreachable)
  const { cellIds, lakesById } = useStore(lakeRepository)
  const syncStatesByLakeId = useStore(hazardRepository, state => state.syncStatesByLakeId)
  const offlineLakesById = useStore(offlineLakeRepository, state => state.offlineLakesById)

  const lakes = bounds ? findLakesInBounds(Object.values(lakesById), bounds) : Object.values(lakesById)
  const loadedLakes = lakes.filter(lake => lake.id in syncStatesByLakeId)
  const syncTimes = compact(loadedLakes.map(lake => syncStatesByLakeId[lake.id]?.syncedAt))
  const cells = bounds ? listGridCells(bounds) : []

  return {
    hasUnloadedLakes: !bounds || loadedLakes.length < lakes.length,
    isComplete: syncTimes.length === loadedLakes.length && cells.every(cell => cellIds.includes(cell.id)),
    isOffline: !isOnline || isServerUnreachable,
    offlineLakes: bounds ? compact(lakes.map(lake => offlineLakesById[lake.id])) : [],
    syncedAt: min(syncTimes)
  }
}

import { listGridCells } from '@domain/entities/GridCell'
import { findLakesInBounds } from '@domain/entities/Lake'
import type { Bounds } from '@domain/entities/Position'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import min from 'lodash/min'
import { useStore } from 'zustand'

export type Coverage = {
  /** Whether the phone holds the hazards of every loaded lake in the area, and knows of every lake there. */
  isComplete: boolean
  isOffline: boolean
  /** The oldest sync among the lakes in the area. */
  syncedAt: string | undefined
}

/** How far the stored hazards inside `bounds` can be trusted. */
export function useCoverage(bounds: Bounds | null): Coverage {
  const { hazardRepository, lakeRepository, mapStore } = useDependencies()
  const isOnline = useIsOnline()
  const isServerUnreachable = useStore(mapStore, state => state.isServerUnreachable)
  const { cellIds, lakesById } = useStore(lakeRepository)
  const syncStatesByLakeId = useStore(hazardRepository, state => state.syncStatesByLakeId)
  const isOffline = !isOnline || isServerUnreachable

  const loadedLakes = Object.keys(syncStatesByLakeId).flatMap(lakeId => lakesById[lakeId] ?? [])
  const lakes = bounds ? findLakesInBounds(loadedLakes, bounds) : loadedLakes
  const syncTimes = lakes.map(lake => syncStatesByLakeId[lake.id]?.syncedAt)
  const cells = bounds ? listGridCells(bounds) : []

  return {
    isComplete: !syncTimes.includes(undefined) && cells.every(cell => cellIds.includes(cell.id)),
    isOffline,
    syncedAt: min(syncTimes)
  }
}

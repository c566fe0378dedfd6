import type { Lake, LakeBoundary } from '@domain/entities/Lake'
import type { LakeRepository } from '@domain/repositories/LakeRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import isEqual from 'lodash/isEqual'
import isObject from 'lodash/isObject'
import keyBy from 'lodash/keyBy'
import union from 'lodash/union'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'
import { readReplaceableValue, writeStoredValue, type LakeReadErrorHandler, type StoredFormat } from './storedValue'

type LakeCatalog = { cellIds: string[]; lakesById: Record<string, Lake> }

/** `boundariesByLakeId` holds the loaded lakes; the other boundaries stay in storage. */
type LakeState = LakeCatalog & { boundariesByLakeId: Record<string, LakeBoundary | undefined> }

export type LakeStore = ReadableStore<LakeState> & LakeRepository & { setLoadedLakes: (lakeIds: string[]) => void }

const CATALOG_FORMAT: StoredFormat<LakeCatalog> = {
  isValid: ({ cellIds, lakesById }) =>
    Array.isArray(cellIds) && Object.values(lakesById).every(lake => isObject(lake.bounds) && isObject(lake.centroid)),
  key: 'lakes',
  version: 1
}

export function createLakeStore(storage: KeyValueStorage, onReadError: LakeReadErrorHandler): LakeStore {
  const store = createStore<LakeState>(() => ({
    boundariesByLakeId: {},
    ...(readReplaceableValue(storage, CATALOG_FORMAT, onReadError) ?? { cellIds: [], lakesById: {} })
  }))

  function getBoundary(lakeId: string): LakeBoundary | undefined {
    return (
      store.getState().boundariesByLakeId[lakeId] ??
      readReplaceableValue(storage, getBoundaryFormat(lakeId), error => onReadError(error, lakeId))
    )
  }

  return {
    ...store,
    getBoundary,
    hasCell: cellId => store.getState().cellIds.includes(cellId),
    listLakes: () => Object.values(store.getState().lakesById),
    saveBoundary: (lakeId, boundary) => {
      writeStoredValue(storage, getBoundaryFormat(lakeId), boundary)
      store.setState(state => ({ boundariesByLakeId: { ...state.boundariesByLakeId, [lakeId]: boundary } }))
    },
    saveLakes: (lakes, newCellIds = []) => {
      const { cellIds, lakesById } = store.getState()
      const changedLakes = lakes.filter(lake => !isEqual(lake, lakesById[lake.id]))
      const catalog = { cellIds: union(cellIds, newCellIds), lakesById: { ...lakesById, ...keyBy(changedLakes, 'id') } }
      if (changedLakes.length > 0 || catalog.cellIds.length > cellIds.length) {
        writeStoredValue(storage, CATALOG_FORMAT, catalog)
        store.setState(catalog)
      }
    },
    setLoadedLakes: lakeIds =>
      store.setState({ boundariesByLakeId: Object.fromEntries(lakeIds.map(lakeId => [lakeId, getBoundary(lakeId)])) })
  }
}

function getBoundaryFormat(lakeId: string): StoredFormat<LakeBoundary> {
  return { isValid: ({ geometry }) => Array.isArray(geometry.coordinates), key: `boundary.${lakeId}`, version: 1 }
}

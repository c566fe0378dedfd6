import type { OfflineLake, PackFailure } from '@domain/entities/OfflineLake'
import type { OfflineLakeRepository } from '@domain/repositories/OfflineLakeRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import isObject from 'lodash/isObject'
import omit from 'lodash/omit'
import { createPersistedStore, type ReadableStore } from './createPersistedStore'
import type { ReadErrorHandler, StoredFormat } from './storedValue'

type OfflineLakeState = {
  failuresByLakeId: Record<string, PackFailure>
  offlineLakesById: Record<string, OfflineLake>
}

export type OfflineLakeStore = ReadableStore<OfflineLakeState> & OfflineLakeRepository

const OFFLINE_LAKES_FORMAT: StoredFormat<OfflineLakeState> = {
  isValid: ({ failuresByLakeId, offlineLakesById }) =>
    isObject(failuresByLakeId) && Object.values(offlineLakesById).every(pack => typeof pack.downloadedAt === 'string'),
  key: 'offlineLakes',
  version: 1
}

/** Packs hold nothing private, so they belong to the phone and outlive a sign-out. */
export function createOfflineLakeStore(storage: KeyValueStorage, onReadError: ReadErrorHandler): OfflineLakeStore {
  const store = createPersistedStore<OfflineLakeState>(
    storage,
    OFFLINE_LAKES_FORMAT,
    { failuresByLakeId: {}, offlineLakesById: {} },
    onReadError
  )
  const { getState, setState } = store

  return {
    ...store,
    clearFailure: lakeId => setState({ failuresByLakeId: omit(getState().failuresByLakeId, lakeId) }),
    getOfflineLake: lakeId => getState().offlineLakesById[lakeId],
    listOfflineLakes: () => Object.values(getState().offlineLakesById),
    removeOfflineLake: lakeId => setState({ offlineLakesById: omit(getState().offlineLakesById, lakeId) }),
    saveFailure: (lakeId, failure) =>
      setState({ failuresByLakeId: { ...getState().failuresByLakeId, [lakeId]: failure } }),
    saveOfflineLake: offlineLake =>
      setState({
        failuresByLakeId: omit(getState().failuresByLakeId, offlineLake.lakeId),
        offlineLakesById: { ...getState().offlineLakesById, [offlineLake.lakeId]: offlineLake }
      })
  }
}

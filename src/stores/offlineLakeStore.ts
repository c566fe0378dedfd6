import type { OfflineLake, PackFailure } from '@domain/entities/OfflineLake'
import type { OfflineLakeRepository } from '@domain/repositories/OfflineLakeRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import omit from 'lodash/omit'
import { createPersistedStore, type ReadableStore } from './createPersistedStore'

type OfflineLakeState = {
  failuresByLakeId: Record<string, PackFailure>
  offlineLakesById: Record<string, OfflineLake>
}

export type OfflineLakeStore = ReadableStore<OfflineLakeState> & OfflineLakeRepository

/** Packs hold nothing private, so they belong to the phone and outlive a sign-out. */
export function createOfflineLakeStore(storage: KeyValueStorage): OfflineLakeStore {
  const store = createPersistedStore<OfflineLakeState>(
    storage,
    { key: 'offlineLakes', version: 1 },
    { failuresByLakeId: {}, offlineLakesById: {} }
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

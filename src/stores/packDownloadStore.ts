import type { PackDownload } from '@domain/entities/OfflineLake'
import type { PackDownloadRepository } from '@domain/repositories/OfflineLakeRepository'
import omit from 'lodash/omit'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'

type PackDownloadState = { downloadsByLakeId: Record<string, PackDownload> }

export type PackDownloadStore = ReadableStore<PackDownloadState> & PackDownloadRepository

export function createPackDownloadStore(): PackDownloadStore {
  const store = createStore<PackDownloadState>(() => ({ downloadsByLakeId: {} }))

  return {
    ...store,
    getDownload: lakeId => store.getState().downloadsByLakeId[lakeId],
    listDownloads: () => Object.values(store.getState().downloadsByLakeId),
    removeDownload: lakeId => store.setState(state => ({ downloadsByLakeId: omit(state.downloadsByLakeId, lakeId) })),
    saveDownload: download =>
      store.setState(state => ({ downloadsByLakeId: { ...state.downloadsByLakeId, [download.lakeId]: download } }))
  }
}

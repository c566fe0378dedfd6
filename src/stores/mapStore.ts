import type { MapViewport } from '@/types/map'
import type { Lake } from '@domain/entities/Lake'
import type { Bounds } from '@domain/entities/Position'
import { createStore, type StoreApi } from 'zustand'

/** What the user last asked the map to show. Each request is a new object, which moves the camera. */
export type MapFocus =
  | { kind: 'user' }
  | {
      /** The part of the lake to show. Defaults to all of it. */
      bounds?: Bounds
      kind: 'lake'
      lake: Lake
    }

type MapState = {
  focus: MapFocus
  isFollowingUser: boolean
  /** True while syncs fail, which a weak signal causes although the device counts as online. */
  isServerUnreachable: boolean
  viewport: MapViewport | null
}

export type MapStore = StoreApi<MapState>

export function createMapStore(): MapStore {
  return createStore<MapState>(() => ({
    focus: { kind: 'user' },
    isFollowingUser: true,
    isServerUnreachable: false,
    viewport: null
  }))
}

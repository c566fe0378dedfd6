import type { MapCamera, MapPadding, MapViewHandle } from '@/types/map'
import { UNITED_STATES_CAMERA } from '@constants/map'
import type { MapSize } from '@domain/entities/MapCamera'
import type { Bounds } from '@domain/entities/Position'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect, useEffectEvent, useState, type RefObject } from 'react'
import { useStore } from 'zustand'
import { fitCameraToLake } from '../fitCameraToLake'

const USER_ZOOM = 15
const MIN_FOLLOW_ZOOM = 13.5

/** Moves the map to each new focus, and with the user while following and not underway. Returns the initial camera. */
export function useMapCamera(
  mapRef: RefObject<MapViewHandle | null>,
  size: MapSize,
  coveredInsets: MapPadding
): MapCamera {
  const { locationStore, mapStore } = useDependencies()
  const chosenLake = useChosenLake()
  const focus = useStore(mapStore, state => state.focus)
  const isFollowingUser = useStore(mapStore, state => state.isFollowingUser)

  const showLake = useEffectEvent((bounds: Bounds) => {
    const { center, zoom } = fitCameraToLake(bounds, size, coveredInsets)
    mapRef.current?.moveCamera(center, zoom)
  })

  useEffect(() => {
    if (focus.kind === 'lake') {
      showLake(focus.bounds ?? focus.lake.bounds)
    }
  }, [focus])

  useEffect(() => {
    if (focus.kind !== 'user' || !isFollowingUser) {
      return undefined
    }

    // The first move zooms in from a distance, but keeps a close zoom that the user chose.
    let zoom = (mapStore.getState().viewport?.zoom ?? 0) < MIN_FOLLOW_ZOOM ? USER_ZOOM : undefined
    const moveToFix = (): void => {
      const { fix, isUnderway } = locationStore.getState()
      if (fix && !isUnderway) {
        mapRef.current?.moveCamera(fix.position, zoom)
        zoom = undefined
      }
    }
    moveToFix()

    return locationStore.subscribe(moveToFix)
  }, [focus, isFollowingUser, locationStore, mapRef, mapStore])

  const [initialCamera] = useState(() =>
    chosenLake ? fitCameraToLake(chosenLake.bounds, size, coveredInsets) : UNITED_STATES_CAMERA
  )

  return initialCamera
}

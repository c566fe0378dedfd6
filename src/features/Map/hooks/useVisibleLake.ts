import type { Lake } from '@domain/entities/Lake'
import { doBoundsIntersect } from '@domain/entities/Position'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useStore } from 'zustand'

/** The chosen lake, while part of it is in view. */
export function useVisibleLake(): Lake | undefined {
  const { mapStore } = useDependencies()
  const chosenLake = useChosenLake()

  return useStore(mapStore, ({ viewport }) =>
    chosenLake && viewport && doBoundsIntersect(chosenLake.bounds, viewport.bounds) ? chosenLake : undefined
  )
}

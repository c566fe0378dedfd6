import type { Lake } from '@domain/entities/Lake'
import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'
import { useSetting } from './useSetting'

/** The lake that the user last picked in search or was last on. */
export function useChosenLake(): Lake | undefined {
  const { lakeRepository } = useDependencies()
  const chosenLakeId = useSetting('chosenLakeId')

  return useStore(lakeRepository, state => (chosenLakeId ? state.lakesById[chosenLakeId] : undefined))
}

import { findLakeAtPosition } from '@domain/useCases/lakes/findLakeAtPosition'
import { useDependencies } from '@hooks/useDependencies'
import { useRoundedPosition } from '@hooks/useRoundedPosition'
import { useEffect } from 'react'
import { useStore } from 'zustand'

// About 100 m.
const POSITION_DECIMAL_COUNT = 3

/** Makes the lake that the user is on the chosen lake, unless they have picked another one to look at. */
export function useLakeTracking(): void {
  const { lakeRepository, mapStore, settingsStore } = useDependencies()
  const position = useRoundedPosition(POSITION_DECIMAL_COUNT)
  const isFocusOnUser = useStore(mapStore, state => state.focus.kind === 'user')

  useEffect(() => {
    if (!position || !isFocusOnUser) {
      return undefined
    }

    const chooseLakeAtPosition = (): void => {
      const placement = findLakeAtPosition({ lakeRepository }, position)
      if (placement.status === 'water' && placement.lake.id !== settingsStore.getState().chosenLakeId) {
        settingsStore.setState({ chosenLakeId: placement.lake.id })
      }
    }
    chooseLakeAtPosition()

    return lakeRepository.subscribe(chooseLakeAtPosition)
  }, [isFocusOnUser, lakeRepository, position, settingsStore])
}

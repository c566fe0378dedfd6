import { findLakeAtPosition, type Placement } from '@domain/useCases/lakes/findLakeAtPosition'
import { useCallback, useEffect, useState } from 'react'
import { useDependencies } from './useDependencies'
import { useRoundedPosition } from './useRoundedPosition'

// About 100 m, so that the shoreline is not searched for every GPS fix.
const POSITION_DECIMAL_COUNT = 3

/** The lake at the user's last known position, from the boundaries on the phone. */
export function useUserPlacement(): Placement {
  const { lakeRepository } = useDependencies()
  const position = useRoundedPosition(POSITION_DECIMAL_COUNT)
  const findPlacement = useCallback(
    (): Placement => (position ? findLakeAtPosition({ lakeRepository }, position) : { status: 'unknown' }),
    [lakeRepository, position]
  )
  const [placement, setPlacement] = useState(findPlacement)

  useEffect(() => {
    const updatePlacement = (): void => setPlacement(findPlacement())
    updatePlacement()

    return lakeRepository.subscribe(updatePlacement)
  }, [findPlacement, lakeRepository])

  return placement
}

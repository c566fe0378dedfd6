import { isFixStale, type LocationFix } from '@domain/entities/LocationFix'
import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'
import { useNow } from './useNow'

const STALENESS_CHECK_INTERVAL_MS = 5000

type LocationFixOptions = {
  /** Returns no fix during Underway, for a screen that it covers and that is costly to update. */
  isPausedUnderway?: boolean
}

/** Re-renders on every GPS fix; `useRoundedPosition` does so less often. */
export function useLocationFix({ isPausedUnderway }: LocationFixOptions = {}): {
  fix: LocationFix | null
  isStale: boolean
} {
  const { locationStore } = useDependencies()
  const fix = useStore(locationStore, state => (isPausedUnderway && state.isUnderway ? null : state.fix))
  const now = useNow(STALENESS_CHECK_INTERVAL_MS)

  return { fix, isStale: fix !== null && isFixStale(fix, now) }
}

import { isFixPrecise } from '@domain/entities/LocationFix'
import type { Placement } from '@domain/useCases/lakes/findLakeAtPosition'
import type { TripState } from './createTripMonitor'

/** Every status but 'active' is a reason why a warning may not come. */
export type UnderwayStatus =
  | 'locationOff'
  | 'locationApproximate'
  | 'signalLost'
  | 'acquiringSignal'
  | 'noLake'
  | 'hazardsMissing'
  | 'weakSignal'
  | 'active'

export type UnderwayConditions = Pick<TripState, 'isSignalLost' | 'track'> & {
  isLocationApproximate: boolean
  isLocationOff: boolean
  placement: Placement
  /** When the hazards of the lake in `placement` were last synced. */
  syncedAt: string | null
}

/** Returns the most serious status that applies. */
export function getUnderwayStatus(conditions: UnderwayConditions): UnderwayStatus {
  const { isLocationApproximate, isLocationOff, isSignalLost, placement, syncedAt, track } = conditions

  if (isLocationOff) {
    return 'locationOff'
  }
  if (isLocationApproximate) {
    return 'locationApproximate'
  }
  if (!track) {
    return isSignalLost ? 'signalLost' : 'acquiringSignal'
  }
  if (placement.status === 'land') {
    return isFixPrecise(track.fix) ? 'noLake' : 'weakSignal'
  }
  if (!syncedAt) {
    return 'hazardsMissing'
  }

  return isFixPrecise(track.fix) ? 'active' : 'weakSignal'
}

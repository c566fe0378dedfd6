import { MAX_PRECISE_FIX_ERROR_METERS, type LocationFix } from '@domain/entities/LocationFix'
import { getDistanceMeters } from '@domain/entities/Position'
import sumBy from 'lodash/sumBy'

// About 90 mph. Anything faster is a jump in the position.
const MAX_ESTIMATED_SPEED_MPS = 40

/** `referenceFix` is the latest fix that gave a speed, by measurement or by its position. */
export type SpeedEstimate = { referenceFix: LocationFix; speedMps: number }

/** Uses the measured speed, or else the distance from `referenceFix` once that exceeds the error of both fixes. */
export function updateSpeedEstimate(previousEstimate: SpeedEstimate | null, fix: LocationFix): SpeedEstimate {
  if (fix.speedMps !== null || !previousEstimate || fix.timestampMs <= previousEstimate.referenceFix.timestampMs) {
    return { referenceFix: fix, speedMps: fix.speedMps ?? previousEstimate?.speedMps ?? 0 }
  }

  const { referenceFix, speedMps } = previousEstimate
  const elapsedSeconds = (fix.timestampMs - referenceFix.timestampMs) / 1000
  const distanceMeters = getDistanceMeters(referenceFix.position, fix.position)
  const errorMeters = sumBy([referenceFix, fix], ({ accuracyMeters }) => accuracyMeters ?? MAX_PRECISE_FIX_ERROR_METERS)

  return distanceMeters > errorMeters
    ? { referenceFix: fix, speedMps: Math.min(distanceMeters / elapsedSeconds, MAX_ESTIMATED_SPEED_MPS) }
    : { referenceFix, speedMps: Math.min(errorMeters / elapsedSeconds, speedMps) }
}

import type { Position } from './Position'

/** A value that the device does not report is null. */
export type LocationFix = {
  accuracyMeters: number | null
  /** The direction of travel, clockwise from true north. */
  courseDegrees: number | null
  position: Position
  speedMps: number | null
  timestampMs: number
}

const MAX_RECENT_FIX_AGE_MS = 10_000
export const MAX_PRECISE_FIX_ERROR_METERS = 50
const MAX_CURRENT_FIX_AGE_MS = 30_000

/** Whether a report can use `fix` without asking the user to check the pin. */
export function isFixReliable(fix: LocationFix, now: Date): boolean {
  return isFixRecent(fix, now) && isFixPrecise(fix)
}

export function isFixRecent(fix: LocationFix, now: Date): boolean {
  return now.getTime() - fix.timestampMs <= MAX_RECENT_FIX_AGE_MS
}

export function isFixPrecise({ accuracyMeters }: LocationFix): boolean {
  return accuracyMeters !== null && accuracyMeters <= MAX_PRECISE_FIX_ERROR_METERS
}

export function isFixStale(fix: LocationFix, now: Date): boolean {
  return now.getTime() - fix.timestampMs > MAX_CURRENT_FIX_AGE_MS
}

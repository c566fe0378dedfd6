import type { Position } from './Position'

export type LocationFix = {
  /** Null when the device does not report it. */
  accuracyMeters: number | null
  position: Position
  timestampMs: number
}

const MAX_REPORT_FIX_AGE_MS = 10_000
export const MAX_PRECISE_FIX_ERROR_METERS = 50
const MAX_CURRENT_FIX_AGE_MS = 30_000

/** Whether a report can use `fix` without asking the user to check the pin. */
export function isFixReliable(fix: LocationFix, now: Date): boolean {
  return (
    now.getTime() - fix.timestampMs <= MAX_REPORT_FIX_AGE_MS &&
    fix.accuracyMeters !== null &&
    fix.accuracyMeters <= MAX_PRECISE_FIX_ERROR_METERS
  )
}

export function isFixStale(fix: LocationFix, now: Date): boolean {
  return now.getTime() - fix.timestampMs > MAX_CURRENT_FIX_AGE_MS
}

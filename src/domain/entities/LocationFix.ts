import type { Position } from './Position'

export type LocationFix = {
  /** Null when the device does not report it. */
  accuracyMeters: number | null
  position: Position
  timestampMs: number
}

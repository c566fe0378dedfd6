import type { LocationFix } from '@domain/entities/LocationFix'
import { NOW, ORIGIN } from './builders'

/** A boat at `ORIGIN` that runs north at 10 m/s. */
export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    accuracyMeters: 5,
    courseDegrees: 0,
    position: ORIGIN,
    speedMps: 10,
    timestampMs: NOW.getTime(),
    ...overrides
  }
}

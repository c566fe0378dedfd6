import type { LocationFix } from '@domain/entities/LocationFix'

// A slow boat's GPS course is mostly noise. Two thresholds keep a trolling boat from switching on every fix.
const MIN_SPEED_TO_ACQUIRE_MPS = 1.5
const MIN_SPEED_TO_KEEP_MPS = 1
const MAX_COURSE_AGE_MS = 2500
const SMOOTHING_FACTOR = 0.5
// A larger change is a turn and not noise, so it is followed without smoothing.
const MAX_NOISE_DEGREES = 15

export type Course = { degrees: number; measuredAtMs: number; speedMps: number }

/** Smooths the course and bridges up to two fixes that lack one. Null for a slow boat or an unknown course. */
export function updateCourse(previousCourse: Course | null, fix: LocationFix): Course | null {
  const { courseDegrees, speedMps, timestampMs } = fix
  const recentCourse =
    previousCourse && Math.abs(timestampMs - previousCourse.measuredAtMs) <= MAX_COURSE_AGE_MS ? previousCourse : null

  if (speedMps !== null && speedMps < (recentCourse ? MIN_SPEED_TO_KEEP_MPS : MIN_SPEED_TO_ACQUIRE_MPS)) {
    return null
  }
  if (courseDegrees === null || speedMps === null) {
    return recentCourse
  }

  const degrees = recentCourse ? smoothDegrees(recentCourse.degrees, courseDegrees) : courseDegrees

  return { degrees, measuredAtMs: timestampMs, speedMps }
}

export function isTurn(fromDegrees: number, toDegrees: number): boolean {
  return Math.abs(getChangeDegrees(fromDegrees, toDegrees)) > MAX_NOISE_DEGREES
}

function getChangeDegrees(fromDegrees: number, toDegrees: number): number {
  return ((toDegrees - fromDegrees + 540) % 360) - 180
}

function smoothDegrees(previousDegrees: number, measuredDegrees: number): number {
  return isTurn(previousDegrees, measuredDegrees)
    ? measuredDegrees
    : (previousDegrees + SMOOTHING_FACTOR * getChangeDegrees(previousDegrees, measuredDegrees) + 360) % 360
}

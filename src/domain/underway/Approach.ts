import type { LocalHazard } from '@domain/entities/Hazard'
import type { LocationFix } from '@domain/entities/LocationFix'
import { isTurn, type Course } from './Course'
import type { HazardWarning } from './HazardWarning'
import { buildTargets, isTargetInZone, type Target, type WarningZone } from './WarningZone'

const APPROACH_TIMEOUT_MS = 15_000
// The time that a warning takes to speak. The next one waits here and not in the speech queue, where its distance ages.
const ANNOUNCEMENT_DURATION_MS = 3000

/**
 * One announcement. It covers `enteredIds` and `expectedIds`, which are not announced again until 15 s after the last
 * of them left the zone. Any other element of `hazards` gets its own announcement if it enters the zone.
 */
export type Approach = {
  announcedAtMs: number
  announcedCourse: Course | null
  /** The hazards that have been in the zone. */
  enteredIds: Set<string>
  /** The hazards along `announcedCourse`, at any distance. Empty after a turn. */
  expectedIds: Set<string>
  hazards: LocalHazard[]
  /** Null while the hazards have only been in the radius of a boat without a course. */
  lastInCorridorAtMs: number | null
  lastInZoneAtMs: number
}

export type ZoneScan = { course: Course | null; fix: LocationFix; zone: WarningZone; zoneTargets: Target[] }

/** Drops the approaches whose speech `warning` interrupts, so that their hazards are announced again. */
export function addApproach(approaches: Approach[], warning: HazardWarning, scan: ZoneScan): Approach[] {
  return [...approaches.filter(approach => !isApproachInSpeech(approach, scan.fix)), createApproach(warning, scan)]
}

export function isApproachInSpeech({ announcedAtMs }: Approach, fix: LocationFix): boolean {
  return Math.abs(fix.timestampMs - announcedAtMs) < ANNOUNCEMENT_DURATION_MS
}

function createApproach({ hazards }: HazardWarning, { course, fix, zone, zoneTargets }: ZoneScan): Approach {
  const extendedZone = { ...zone, rangeMeters: Infinity }
  const expectedTargets = buildTargets(zone, hazards).filter(target => isTargetInZone(extendedZone, target, true))
  const expectedIds = new Set(listHazardIds(expectedTargets))

  return {
    announcedAtMs: fix.timestampMs,
    announcedCourse: course,
    enteredIds: new Set(listHazardIds(zoneTargets).filter(id => expectedIds.has(id))),
    expectedIds,
    hazards,
    lastInCorridorAtMs: course && fix.timestampMs,
    lastInZoneAtMs: fix.timestampMs
  }
}

export function refreshApproaches(approaches: Approach[], scan: ZoneScan): Approach[] {
  return approaches.filter(approach => isApproachOpen(approach, scan)).map(approach => refreshApproach(approach, scan))
}

export function findApproach(approaches: Approach[], { hazard }: Target): Approach | undefined {
  return approaches.find(({ enteredIds, expectedIds }) => enteredIds.has(hazard.id) || expectedIds.has(hazard.id))
}

/** With a course, only time in the corridor counts: a boat that lay beside a hazard is warned when it heads for it. */
function isApproachOpen({ lastInCorridorAtMs, lastInZoneAtMs }: Approach, { course, fix }: ZoneScan): boolean {
  const lastSeenAtMs = course ? lastInCorridorAtMs : lastInZoneAtMs

  return lastSeenAtMs !== null && Math.abs(fix.timestampMs - lastSeenAtMs) <= APPROACH_TIMEOUT_MS
}

function refreshApproach(approach: Approach, { course, fix, zoneTargets }: ZoneScan): Approach {
  const { announcedCourse, enteredIds } = approach
  const hasTurned = course && announcedCourse && isTurn(announcedCourse.degrees, course.degrees)
  const expectedIds = hasTurned ? new Set<string>() : approach.expectedIds
  const zoneIds = listHazardIds(zoneTargets).filter(id => enteredIds.has(id) || expectedIds.has(id))
  if (zoneIds.length === 0) {
    return { ...approach, expectedIds }
  }

  return {
    ...approach,
    enteredIds: new Set([...enteredIds, ...zoneIds]),
    expectedIds,
    lastInCorridorAtMs: course ? fix.timestampMs : approach.lastInCorridorAtMs,
    lastInZoneAtMs: fix.timestampMs
  }
}

function listHazardIds(targets: Target[]): string[] {
  return targets.map(({ hazard }) => hazard.id)
}

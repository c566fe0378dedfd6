import type { LocalHazard } from '@domain/entities/Hazard'
import type { HazardIndex } from '@domain/entities/HazardIndex'
import type { LocationFix } from '@domain/entities/LocationFix'
import minBy from 'lodash/minBy'
import uniqBy from 'lodash/uniqBy'
import {
  addApproach,
  findApproach,
  isApproachInSpeech,
  refreshApproaches,
  type Approach,
  type ZoneScan
} from './Approach'
import { recordClosePasses, type PassesByHazardId } from './ClosePass'
import { updateCourse, type Course } from './Course'
import { buildWarning, collectGroup, type HazardWarning } from './HazardWarning'
import { listMarkTargets, type MarkedHazard } from './MarkedHazard'
import { updateSpeedEstimate, type SpeedEstimate } from './SpeedEstimate'
import { buildTargets, getWarningZone, isTargetInZone, listTargets, type Target, type WarningZone } from './WarningZone'

// How far past the zone's range one warning can cover a group.
const MAX_GROUP_DEPTH_METERS = 300
// Half of the range is 10 s ahead, or 50 m for a slow boat.
const URGENT_RANGE_RATIO = 0.5

/** An urgent announcement interrupts speech. */
export type Announcement = { isUrgent: boolean; warning: HazardWarning }

/** What Underway knows as of `fix`. */
export type Track = {
  /** Set only on the fix that makes it. */
  announcement: Announcement | null
  approaches: Approach[]
  course: Course | null
  /** The user's marks that can warn. */
  enabledMarkIds: Set<string>
  fix: LocationFix
  /** The latest known course, which the map keeps while the boat is stopped. */
  headingDegrees: number
  passes: PassesByHazardId
  speedEstimate: SpeedEstimate
  /** Set while any hazard is in the zone. */
  warning: HazardWarning | null
  zone: WarningZone
  zoneHazardIds: Set<string>
}

type Scan = ZoneScan & Pick<Track, 'enabledMarkIds' | 'speedEstimate' | 'zoneHazardIds'> & { targets: Target[] }

/** The warning rule. `previousTrack` is null for the first fix of a trip. */
export function updateTrack(
  previousTrack: Track | null,
  fix: LocationFix,
  hazardIndex: HazardIndex,
  marks: MarkedHazard[] = []
): Track {
  const scan = scanZone(previousTrack, fix, hazardIndex, marks)
  const openApproaches = refreshApproaches(previousTrack?.approaches ?? [], scan)
  const announcement = getAnnouncement(scan, openApproaches, hazardIndex)
  const approaches = announcement ? addApproach(openApproaches, announcement.warning, scan) : openApproaches

  return {
    announcement,
    approaches,
    course: scan.course,
    enabledMarkIds: scan.enabledMarkIds,
    fix,
    headingDegrees: scan.course?.degrees ?? previousTrack?.headingDegrees ?? 0,
    passes: recordClosePasses(previousTrack?.passes ?? {}, scan.targets, fix),
    speedEstimate: scan.speedEstimate,
    warning: getCurrentWarning(scan, approaches),
    zone: scan.zone,
    zoneHazardIds: scan.zoneHazardIds
  }
}

function scanZone(
  previousTrack: Track | null,
  fix: LocationFix,
  hazardIndex: HazardIndex,
  marks: MarkedHazard[]
): Scan {
  const course = updateCourse(previousTrack?.course ?? null, fix)
  const speedEstimate = updateSpeedEstimate(previousTrack?.speedEstimate ?? null, fix)
  const zone = getWarningZone(fix, course, speedEstimate.speedMps)
  const targets = listTargets(hazardIndex, zone)
  const markTargets = listMarkTargets(marks, zone, previousTrack?.enabledMarkIds)
  const enabledMarkIds = new Set(markTargets.map(({ hazard }) => hazard.id))
  const zoneTargets = [...targets, ...markTargets].filter(target =>
    isTargetInZone(zone, target, previousTrack?.zoneHazardIds.has(target.hazard.id) ?? false)
  )
  const zoneHazardIds = new Set(zoneTargets.map(({ hazard }) => hazard.id))

  return { course, enabledMarkIds, fix, speedEstimate, targets, zone, zoneHazardIds, zoneTargets }
}

function getAnnouncement(scan: Scan, approaches: Approach[], hazardIndex: HazardIndex): Announcement | null {
  const { course, fix, zone, zoneTargets } = scan
  const newTargets = zoneTargets.filter(target => !findApproach(approaches, target))
  const nearestTarget = minBy(newTargets, 'distanceMeters')
  if (!nearestTarget) {
    return null
  }

  const approachesInSpeech = approaches.filter(approach => isApproachInSpeech(approach, fix))
  const targetsInSpeech = zoneTargets.filter(target => findApproach(approachesInSpeech, target))
  const isClose = nearestTarget.distanceMeters <= zone.rangeMeters * URGENT_RANGE_RATIO
  if (targetsInSpeech.some(target => !isClose || target.distanceMeters <= nearestTarget.distanceMeters)) {
    return null
  }

  const hazards = collectGroup(hazardIndex, newTargets, hazard => canJoinGroup(zone, approaches, hazard))
  const isUrgent = isClose || approachesInSpeech.length > 0

  return { isUrgent, warning: buildWarning(fix.position, course, nearestTarget, hazards) }
}

function canJoinGroup(zone: WarningZone, approaches: Approach[], hazard: LocalHazard): boolean {
  const [target] = buildTargets(zone, [hazard])

  return (
    target !== undefined &&
    hazard.status === 'active' &&
    target.aheadMeters >= 0 &&
    target.distanceMeters <= zone.rangeMeters + MAX_GROUP_DEPTH_METERS &&
    !findApproach(approaches, target)
  )
}

/** Covers the hazards in the zone, and those announced with the nearest one that the boat has not passed. */
function getCurrentWarning(scan: Scan, approaches: Approach[]): HazardWarning | null {
  const { course, fix, zone, zoneTargets } = scan
  const nearestTarget = minBy(zoneTargets, 'distanceMeters')
  if (!nearestTarget) {
    return null
  }

  const groupHazards = findApproach(approaches, nearestTarget)?.hazards ?? []
  const groupTargets = buildTargets(zone, groupHazards).filter(target => target.aheadMeters >= 0)
  const hazards = [...zoneTargets, ...groupTargets].map(target => target.hazard)

  return buildWarning(fix.position, course, nearestTarget, uniqBy(hazards, 'id'))
}

import type { HazardType } from '@domain/entities/Hazard'
import type { DistanceUnit } from '@domain/entities/Settings'
import { formatDistance } from '@domain/formatting/formatDistance'
import { formatDepth, formatHazardSummary, HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'
import { formatCompassPoint } from '@domain/formatting/formatPosition'
import dayjs from 'dayjs'
import type { HazardWarning } from './HazardWarning'

const SINGULAR_NAMES: Record<HazardType, string> = { ...HAZARD_TYPE_NAMES, other: 'Hazard' }

const PLURAL_NAMES: Record<HazardType, string> = {
  debris: 'debris hazards',
  other: 'hazards',
  rock: 'rocks',
  shallow: 'shallow areas',
  stump: 'stumps'
}

const SPOKEN_WORDS: Record<string, string> = {
  E: 'east',
  ft: 'feet',
  km: 'kilometers',
  m: 'meters',
  mi: 'miles',
  N: 'north',
  S: 'south',
  W: 'west'
}

/** "Stump ahead", "12 stumps ahead" or "3 hazards nearby". */
export function formatWarningTitle({ hazards, nearestHazard, secondsAhead }: HazardWarning): string {
  const type = hazards.every(hazard => hazard.type === nearestHazard.type) ? nearestHazard.type : 'other'
  const subject = hazards.length === 1 ? SINGULAR_NAMES[type] : `${hazards.length} ${PLURAL_NAMES[type]}`

  return `${subject} ${secondsAhead === null ? 'nearby' : 'ahead'}`
}

/** "12 s", rounded down, or the compass point when there is no course. */
export function formatWarningOffset({ bearingDegrees, secondsAhead }: HazardWarning): string {
  return secondsAhead === null ? formatCompassPoint(bearingDegrees) : `${Math.floor(secondsAhead)} s`
}

/** A group gets no depth, because that of its nearest hazard would be taken for all of them. */
export function formatWarningDetail(
  { hazards, nearestHazard }: HazardWarning,
  estimatedDepthFt: number | null,
  now: Date
): string {
  if (hazards.length > 1) {
    return `Nearest: ${HAZARD_TYPE_NAMES[nearestHazard.type].toLowerCase()}`
  }
  if ('isMarked' in nearestHazard) {
    return formatMarkTime(nearestHazard.observedAt, now)
  }
  if (estimatedDepthFt !== null) {
    return `About ${formatDepth(estimatedDepthFt)} today`
  }

  return nearestHazard.depthFt === null
    ? formatHazardSummary(nearestHazard, now)
    : `Was ${formatDepth(nearestHazard.depthFt)} when reported`
}

/** "Stump ahead, 160 meters." Abbreviations are spelled out, since voices differ in how they read them. */
export function formatSpokenWarning(warning: HazardWarning, unit: DistanceUnit): string {
  const distance = formatDistance(warning.distanceMeters, unit)
  const offset = warning.secondsAhead === null ? `${distance} ${formatCompassPoint(warning.bearingDegrees)}` : distance
  const spokenOffset = offset.replace(/[a-z]+|[A-Z]/g, abbreviation => SPOKEN_WORDS[abbreviation] ?? abbreviation)

  return `${formatWarningTitle(warning)}, ${warning.hazards.length > 1 ? 'nearest ' : ''}${spokenOffset}.`
}

/** "012°". */
export function formatCourse(degrees: number): string {
  return `${String(Math.round(degrees) % 360).padStart(3, '0')}°`
}

/** "Marked at 2:14 PM", or "Marked Jun 1, 2:14 PM" on another day. */
export function formatMarkTime(observedAt: string, now: Date): string {
  const time = dayjs(observedAt)

  return `Marked ${time.format(time.isSame(now, 'day') ? '[at] h:mm A' : 'MMM D, h:mm A')}`
}

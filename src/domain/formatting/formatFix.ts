import type { Lake } from '@domain/entities/Lake'
import { isFixPrecise, isFixRecent, type LocationFix } from '@domain/entities/LocationFix'
import type { DistanceUnit } from '@domain/entities/Settings'
import { formatAge } from '@utils/formatAge'
import { formatCount } from '@utils/formatCount'
import dayjs from 'dayjs'
import compact from 'lodash/compact'
import { formatDistance } from './formatDistance'
import { formatDecimalPosition, formatPosition } from './formatPosition'

/** "GPS ±4 m". */
export function formatFixAccuracy({ accuracyMeters }: LocationFix, unit: DistanceUnit): string {
  return accuracyMeters === null ? 'Weak GPS' : `GPS ±${formatDistance(accuracyMeters, unit)}`
}

/** Counts seconds, because "just now" would present a position that the boat has left as current. */
export function formatFixAge({ timestampMs }: LocationFix, now: Date): string {
  const ageSeconds = dayjs(now).diff(timestampMs, 'second')

  return ageSeconds < 60 ? `${formatCount(ageSeconds, 'second')} ago` : formatAge(timestampMs, now)
}

export function formatFixLabel(fix: LocationFix, now: Date): string {
  if (!isFixRecent(fix, now)) {
    return 'last known position'
  }

  return isFixPrecise(fix) ? 'position' : 'approximate position'
}

/** Always states the time of the fix, since a message sent with no signal arrives later. */
export function formatFixShareText(fix: LocationFix, lake: Lake | undefined, now: Date, unit: DistanceUnit): string {
  const decimalPosition = formatDecimalPosition(fix.position)

  return compact([
    `My ${formatFixLabel(fix, now)} at ${dayjs(fix.timestampMs).format('h:mm A [on] MMM D')}:`,
    `${formatPosition(fix.position)} (${decimalPosition}), ${formatFixAccuracy(fix, unit)}`,
    lake && `${lake.name}, ${lake.region}`,
    `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(decimalPosition)}`
  ]).join('\n')
}

import type { ApiSchemas } from '@/types/api'
import dayjs, { type Dayjs } from 'dayjs'
import utc from 'dayjs/plugin/utc'

dayjs.extend(utc)

/** An instant, with the lake's UTC offset at that instant. */
export type LocalTime = ApiSchemas['LocalTime']

export function getTimestampMs(time: LocalTime): number {
  return Date.parse(time.utc)
}

/** The reading of a clock at the lake. It is held in UTC mode, so the phone's own zone and its DST play no part. */
export function getWallClock(time: LocalTime): Dayjs {
  return dayjs.utc(getTimestampMs(time)).add(time.utcOffsetMinutes, 'minute')
}

export function getLocalHour(time: LocalTime): number {
  return getWallClock(time).hour()
}

export function isOnCurrentDate(time: LocalTime, now: Date): boolean {
  return getWallClock(time).isSame(getWallClock({ ...time, utc: now.toISOString() }), 'day')
}

export function isInDeviceTimeZone(time: LocalTime): boolean {
  return time.utcOffsetMinutes === -new Date(time.utc).getTimezoneOffset()
}

import type { ApiSchemas } from '@/types/api'
import dayjs, { type Dayjs } from 'dayjs'
import utc from 'dayjs/plugin/utc'

dayjs.extend(utc)

/** An instant, with the lake's UTC offset at that instant. */
export type LocalTime = ApiSchemas['LocalTime']

export type LocalTimeRange = ApiSchemas['LocalTimeRange']

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD'

export function getTimestampMs(time: LocalTime): number {
  return Date.parse(time.utc)
}

/** The reading of a clock at the lake. It is held in UTC mode, so the phone's own zone and its DST play no part. */
export function getWallClock(time: LocalTime): Dayjs {
  return dayjs.utc(getWallClockMs(time))
}

export function getLocalHour(time: LocalTime): number {
  return getWallClock(time).hour()
}

export function isOnCurrentDate(time: LocalTime, now: Date): boolean {
  return getWallClock(time).isSame(getWallClock(getCurrentLocalTime(time, now)), 'day')
}

export function isInDeviceTimeZone(time: LocalTime): boolean {
  return time.utcOffsetMinutes === -new Date(time.utc).getTimezoneOffset()
}

/** `now`, with the UTC offset of `reference`. */
export function getCurrentLocalTime(reference: LocalTime, now: Date): LocalTime {
  return { ...reference, utc: now.toISOString() }
}

/** The calendar date at the lake, as "2027-01-09". */
export function getLocalDate(time: LocalTime): string {
  return new Date(getWallClockMs(time)).toISOString().slice(0, CALENDAR_DATE_FORMAT.length)
}

export function hasTimePassed(time: LocalTime, now: Date): boolean {
  return getTimestampMs(time) <= now.getTime()
}

/** `end` is exclusive. */
export function isInTimeRange(time: LocalTime, { end, start }: LocalTimeRange): boolean {
  return getTimestampMs(start) <= getTimestampMs(time) && getTimestampMs(time) < getTimestampMs(end)
}

export function isRangeWithin(inner: LocalTimeRange, outer: LocalTimeRange): boolean {
  return (
    getTimestampMs(outer.start) <= getTimestampMs(inner.start) && getTimestampMs(inner.end) <= getTimestampMs(outer.end)
  )
}

function getWallClockMs(time: LocalTime): number {
  return getTimestampMs(time) + time.utcOffsetMinutes * 60_000
}

import { getWallClock, isOnCurrentDate, type LocalTime } from '@domain/entities/LocalTime'
import dayjs from 'dayjs'

/** "3 PM", or "3:30 PM" in a zone whose offset is not a whole hour. */
export function formatHour(time: LocalTime): string {
  return formatClockTime(time).replace(':00', '')
}

/** "6:52 AM". */
export function formatClockTime(time: LocalTime): string {
  return getWallClock(time).format('h:mm A')
}

/** "Jan 9". */
export function formatMonthDay(time: LocalTime): string {
  return getWallClock(time).format('MMM D')
}

/** "Jan 9, 6:52 AM". */
export function formatDateTime(time: LocalTime): string {
  return `${formatMonthDay(time)}, ${formatClockTime(time)}`
}

/** "Saturday" for the calendar date "2027-01-09". */
export function formatWeekday(date: string): string {
  return dayjs(date).format('dddd')
}

/** "3 PM" on the lake's current date, and "Sun 3 PM" on another. */
export function formatWeekdayTime(time: LocalTime, now: Date): string {
  return isOnCurrentDate(time, now) ? formatHour(time) : `${getWallClock(time).format('ddd')} ${formatHour(time)}`
}

import {
  getCurrentLocalTime,
  getWallClock,
  hasTimePassed,
  isOnCurrentDate,
  type LocalTime,
  type LocalTimeRange
} from '@domain/entities/LocalTime'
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

/** "Saturday, Jan 9" for the calendar date "2027-01-09". */
export function formatCalendarDate(date: string): string {
  return dayjs(date).format('dddd, MMM D')
}

/** "5 AM – 3 PM", "7 – 9 PM", "7 PM – midnight", "10 PM – Sun 2 AM" or "All day". */
export function formatTimeRange(range: LocalTimeRange): string {
  const startText = formatHour(range.start)
  const endText = formatRangeEnd(range)
  if (startText === '12 AM' && endText === 'midnight') {
    return 'All day'
  }

  const isInOneHalfDay = getWallClock(range.start).format('D A') === getWallClock(range.end).format('D A')

  return `${isInOneHalfDay ? startText.replace(/ [AP]M/, '') : startText} – ${endText}`
}

/** As `formatTimeRange`, but "Now – 3 PM" once `range` has started. */
export function formatRemainingTimeRange(range: LocalTimeRange, now: Date): string {
  return hasTimePassed(range.start, now)
    ? `Now – ${formatRangeEnd({ end: range.end, start: getCurrentLocalTime(range.start, now) })}`
    : formatTimeRange(range)
}

function formatRangeEnd({ end, start }: LocalTimeRange): string {
  const endClock = getWallClock(end)
  const nextMidnight = getWallClock(start).startOf('day').add(1, 'day')
  if (endClock.isSame(nextMidnight)) {
    return 'midnight'
  }

  return endClock.isBefore(nextMidnight) ? formatHour(end) : `${endClock.format('ddd')} ${formatHour(end)}`
}

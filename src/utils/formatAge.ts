import dayjs from 'dayjs'
import { formatCount } from './formatCount'

const AGE_UNITS = [
  { abbreviation: 'y', name: 'year' },
  { abbreviation: 'mo', name: 'month' },
  { abbreviation: 'wk', name: 'week' },
  { abbreviation: 'd', name: 'day' },
  { abbreviation: 'h', name: 'hour' },
  { abbreviation: 'min', name: 'minute' }
] as const

/** "3 days ago", or "just now" for less than a minute. */
export function formatAge(timestamp: string | number, now: Date): string {
  const age = getAge(timestamp, now)

  return age ? `${formatCount(age.count, age.name)} ago` : 'just now'
}

/** "5 h", or "<1 min" for less than a minute. */
export function formatShortAge(timestamp: string | number, now: Date): string {
  const age = getAge(timestamp, now)

  return age ? `${age.count} ${age.abbreviation}` : '<1 min'
}

function getAge(timestamp: string | number, now: Date): { abbreviation: string; count: number; name: string } | null {
  const startTime = dayjs(timestamp)
  const endTime = dayjs(now)

  for (const unit of AGE_UNITS) {
    const count = endTime.diff(startTime, unit.name)
    if (count >= 1) {
      return { ...unit, count }
    }
  }

  return null
}

import { FREE_CATCH_LIMIT, type CatchFields } from '@domain/entities/Catch'
import dayjs from 'dayjs'
import compact from 'lodash/compact'
import round from 'lodash/round'

export function formatLength(lengthIn: number): string {
  return `${round(lengthIn, 2)} in`
}

export function formatWeight(weightLb: number): string {
  return `${round(weightLb, 2)} lb`
}

/** "21.5 in · 5.8 lb", or either part alone. */
export function formatCatchSize({ lengthIn, weightLb }: CatchFields): string {
  const parts = compact([lengthIn !== null && formatLength(lengthIn), weightLb !== null && formatWeight(weightLb)])

  return parts.join(' · ') || 'Not measured'
}

/** "Today", "Yesterday", "Apr 4", or "Apr 4, 2026" in another year, on the phone's clock. */
export function formatCatchDay(timestamp: string, now: Date): string {
  const time = dayjs(timestamp)
  if (time.isSame(now, 'day')) {
    return 'Today'
  }
  if (time.add(1, 'day').isSame(now, 'day')) {
    return 'Yesterday'
  }

  return time.format(time.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY')
}

/** "Today at 6:52 AM". */
export function formatCatchTime(timestamp: string, now: Date): string {
  return `${formatCatchDay(timestamp, now)} at ${dayjs(timestamp).format('h:mm A')}`
}

/** "Apr 4 · Heron Reservoir". */
export function formatCatchDayAndLake({ caughtAt, lakeName }: CatchFields, now: Date): string {
  return compact([formatCatchDay(caughtAt, now), lakeName]).join(' · ')
}

/** Has no "Yesterday" and no year, to fit on one line of a tile. The grid's month headings give the year. */
export function formatCatchTileCaption({ caughtAt, lakeName }: CatchFields, now: Date): string {
  const time = dayjs(caughtAt)

  return compact([time.isSame(now, 'day') ? 'Today' : time.format('MMM D'), lakeName]).join(' · ')
}

export function formatCatchCount(catchCount: number): string {
  return `${catchCount.toLocaleString('en-US')} ${catchCount === 1 ? 'catch' : 'catches'}`
}

/** "18 / 25", or "18 catches" with Pro. */
export function formatCatchCounter(catchCount: number, isPro: boolean): string {
  return isPro ? formatCatchCount(catchCount) : `${catchCount} / ${FREE_CATCH_LIMIT}`
}

import type { LocalCatch } from '@domain/entities/Catch'
import dayjs from 'dayjs'
import chunk from 'lodash/chunk'
import groupBy from 'lodash/groupBy'

/** Only the first row of a month has `monthTitle`. */
export type GridRow = { catches: LocalCatch[]; key: string; monthTitle: string | null }

/** Splits `catches`, in their order, into rows that never span two months of the phone's clock. */
export function buildGridRows(catches: LocalCatch[], columnCount: number): GridRow[] {
  const catchesByMonth = groupBy(catches, ({ caughtAt }) => getMonthKey(new Date(caughtAt)))

  return Object.entries(catchesByMonth).flatMap(([monthKey, monthCatches]) =>
    chunk(monthCatches, columnCount).map((rowCatches, rowIndex) => ({
      catches: rowCatches,
      key: `${monthKey} ${rowIndex}`,
      monthTitle: rowIndex === 0 ? dayjs(monthKey).format('MMMM YYYY') : null
    }))
  )
}

// Formatting every catch with dayjs would take most of the time that a large log needs.
function getMonthKey(date: Date): string {
  return `${date.getFullYear()}-${date.getMonth() + 1}`
}

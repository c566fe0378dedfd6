import { buildCatch } from '@domain/__tests__/catchBuilders'
import { buildGridRows } from '../buildGridRows'

describe('buildGridRows', () => {
  it('starts each month on a new row with its title', () => {
    const catches = ['2027-01-20', '2027-01-15', '2027-01-10', '2026-11-15'].map(date =>
      buildCatch({ caughtAt: `${date}T12:00:00Z` })
    )

    expect(buildGridRows(catches, 2).map(row => [row.monthTitle, row.catches.length])).toEqual([
      ['January 2027', 2],
      [null, 1],
      ['November 2026', 1]
    ])
  })
})

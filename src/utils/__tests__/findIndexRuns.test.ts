import { findIndexRuns } from '../findIndexRuns'

it('returns each run of matches with an exclusive end', () => {
  expect(findIndexRuns([true, true, false, true], Boolean)).toEqual([
    { endIndex: 2, startIndex: 0 },
    { endIndex: 4, startIndex: 3 }
  ])
})

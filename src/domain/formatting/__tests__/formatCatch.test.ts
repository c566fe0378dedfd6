import { buildCatch } from '../../__tests__/catchBuilders'
import { formatCatchCounter, formatCatchDay, formatCatchSize, formatCatchTileCaption } from '../formatCatch'

it.each([
  [21.5, 5.8, '21.5 in · 5.8 lb'],
  [8, null, '8 in'],
  [null, 0, '0 lb'],
  [null, null, 'Not measured']
])('formats %p in and %p lb as %p', (lengthIn, weightLb, expected) => {
  expect(formatCatchSize(buildCatch({ lengthIn, weightLb }))).toBe(expected)
})

it.each([
  ['2027-06-01T00:00', 'Today'],
  ['2027-05-31T23:59', 'Yesterday'],
  ['2027-04-04T12:00', 'Apr 4'],
  ['2026-06-01T12:00', 'Jun 1, 2026']
])('formats the local time %s as %p', (timestamp, expected) => {
  expect(formatCatchDay(timestamp, new Date('2027-06-01T00:30'))).toBe(expected)
})

it.each([
  ['2027-06-01T00:00', null, 'Today'],
  ['2027-05-31T23:59', 'Loon Pond', 'May 31 · Loon Pond'],
  ['2026-06-01T12:00', 'Loon Pond', 'Jun 1 · Loon Pond']
])('captions the tile of a catch at %s on %p as %p', (caughtAt, lakeName, expected) => {
  expect(formatCatchTileCaption(buildCatch({ caughtAt, lakeName }), new Date('2027-06-01T00:30'))).toBe(expected)
})

it.each([
  [40, false, '40 / 25'],
  [1, true, '1 catch'],
  [1200, true, '1,200 catches']
])('formats a count of %p with isPro %p as %p', (catchCount, isPro, expected) => {
  expect(formatCatchCounter(catchCount, isPro)).toBe(expected)
})

import { addHours } from '@domain/__tests__/conditionBuilders'
import { buildOfflineLake } from '@domain/__tests__/packBuilders'
import { isPackStale } from '../OfflineLake'

it.each([
  [168, false],
  [168.01, true]
])('isPackStale after %p hours is %p', (hourCount, expected) => {
  expect(isPackStale(buildOfflineLake(), addHours(hourCount))).toBe(expected)
})

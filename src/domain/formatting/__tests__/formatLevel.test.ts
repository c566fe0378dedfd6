import { NOW } from '@domain/__tests__/builders'
import { addHours, buildLocalTime, buildReading } from '@domain/__tests__/conditionBuilders'
import {
  formatDepthEstimate,
  formatLevelChange,
  formatLevelHeadline,
  formatLevelTrend,
  formatReadingSource
} from '../formatLevel'

const STALE_CHANGE = { changeFt: 1.4, estimatedDepthFt: null, isStale: true, reading: buildReading() }

it.each([
  [-3.2, '3.2 ft', 'low'],
  [1, '1.0 ft', 'high'],
  [-0.04, 'Normal', 'pool'],
  [null, '399.8 ft', 'level']
])('formats a difference of %s ft from normal pool as %s %s', (differenceFromNormalPoolFt, figure, suffix) => {
  expect(formatLevelHeadline(buildReading({ differenceFromNormalPoolFt }))).toEqual({ figure, suffix })
})

it('labels a manual reading', () => {
  expect(formatReadingSource(buildReading({ isManual: true, source: 'Dam office' }), NOW)).toBe(
    'Manual reading by Dam office · updated just now'
  )
})

it('summarizes a series by its change and range', () => {
  const points = [403, 404, 401.5].map((levelFt, index) => ({ levelFt, readAt: buildLocalTime(index) }))

  expect(formatLevelTrend(points)).toBe('Down 1.5 ft since Jun 1.\nLow 401.5 ft, high 404.0 ft.')
})

it('words the change to a stale reading in the past tense', () => {
  expect(formatLevelChange(STALE_CHANGE)).toBe(
    'At its last reading, the lake was 1.4 ft higher than when this was reported'
  )
})

it('gives a stale reading’s age in place of a depth estimate', () => {
  expect(formatDepthEstimate(STALE_CHANGE, 2, addHours(80))).toBe('Level read 3 days ago, so it may be out of date.')
})

import { buildHazard, NOW } from '@domain/__tests__/builders'
import type { LocalHazard } from '@domain/entities/Hazard'
import dayjs from 'dayjs'
import { formatDepth, formatHazardSummary } from '../formatHazard'

const OBSERVED_AT = dayjs(NOW).subtract(3, 'day').toISOString()
const CONFIRMED_AT = dayjs(NOW).subtract(5, 'hour').toISOString()

describe('formatDepth', () => {
  it.each([
    [2.54, '2.5 ft under'],
    [-1, '1 ft above water'],
    [0.04, 'at the surface']
  ])('formats %d as "%s"', (depthFt, expectedText) => {
    expect(formatDepth(depthFt)).toBe(expectedText)
  })
})

describe('formatHazardSummary', () => {
  it.each<[string, Partial<LocalHazard>]>([
    ['Reported 3 days ago', {}],
    ['From State survey', { source: 'State survey' }],
    ['Confirmed by 6 · 5 hours ago', { confirmCount: 6, lastConfirmedAt: CONFIRMED_AT }],
    ['Marked gone by 3', { confirmCount: 1, goneCount: 3, status: 'gone' }],
    ['Under review', { status: 'hidden' }],
    ['Pending upload', { confirmCount: 1, uploadState: 'pending' }],
    ['Not uploaded', { status: 'gone', uploadState: 'failed' }]
  ])('gives "%s" for %j', (expectedText, overrides) => {
    expect(formatHazardSummary({ ...buildHazard({ observedAt: OBSERVED_AT }), ...overrides }, NOW)).toBe(expectedText)
  })
})

import { NOW } from '@domain/__tests__/builders'
import { addHours } from '@domain/__tests__/conditionBuilders'
import { buildOfflineLake } from '@domain/__tests__/packBuilders'
import type { Coverage } from '../../hooks/useCoverage'
import { buildCoverageNotices } from '../buildCoverageNotices'

function buildCoverage(overrides: Partial<Coverage> = {}): Coverage {
  return {
    hasUnloadedLakes: false,
    isComplete: true,
    isOffline: false,
    offlineLakes: [],
    syncedAt: NOW.toISOString(),
    ...overrides
  }
}

function buildPackCoverage(ageDays: number): Coverage {
  const downloadedAt = addHours(-24 * ageDays).toISOString()

  return buildCoverage({ isOffline: true, offlineLakes: [buildOfflineLake({ downloadedAt })], syncedAt: downloadedAt })
}

describe('online', () => {
  it('gives no notice for a current, complete area', () => {
    expect(buildCoverageNotices(buildCoverage(), NOW)).toEqual([])
  })

  it.each([
    ['Updating hazards…', { syncedAt: addHours(-1).toISOString() }],
    ['Loading hazards for this area…', { isComplete: false }],
    ['Zoom in to see every lake’s hazards', { hasUnloadedLakes: true }]
  ])('says "%s" for %j', (expectedTitle, overrides) => {
    expect(buildCoverageNotices(buildCoverage(overrides), NOW)).toMatchObject([{ title: expectedTitle }])
  })
})

describe('offline', () => {
  it('calls an area without a pack cached', () => {
    expect(buildCoverageNotices(buildCoverage({ isOffline: true }), NOW)).toMatchObject([
      { title: 'Offline – showing cached area' }
    ])
  })

  it('names a downloaded lake, with the age of its hazards', () => {
    expect(buildCoverageNotices(buildPackCoverage(3), NOW)).toMatchObject([
      { suffix: '3 d old', title: 'Offline – showing downloaded lake', tone: 'info' }
    ])
  })

  it('warns of a stale pack', () => {
    expect(buildCoverageNotices(buildPackCoverage(8), NOW)).toMatchObject([{ tone: 'warning' }])
  })

  it.each([
    ['Part of this area isn’t saved', { isComplete: false }],
    ['Part of this area isn’t saved', { hasUnloadedLakes: true }],
    ['No hazards saved for this area', { isComplete: false, syncedAt: undefined }]
  ])('adds "%s" for %j', (expectedTitle, overrides) => {
    const notices = buildCoverageNotices(buildCoverage({ isOffline: true, ...overrides }), NOW)

    expect(notices.at(1)?.title).toBe(expectedTitle)
  })
})

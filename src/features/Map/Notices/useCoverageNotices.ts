import type { Bounds } from '@domain/entities/Position'
import { useDebouncedValue } from '@hooks/useDebouncedValue'
import { useNow } from '@hooks/useNow'
import { useCoverage } from '../hooks/useCoverage'
import { buildCoverageNotices } from './buildCoverageNotices'
import type { MapNotice } from './MapNotice'

// A state that a good connection resolves within this time gets no notice.
const FLICKER_DELAY_MS = 1000

export function useCoverageNotices(bounds: Bounds | null): MapNotice[] {
  const coverage = useCoverage(bounds)
  const now = useNow()
  const isComplete = useDebouncedValue(coverage.isComplete, FLICKER_DELAY_MS) || coverage.isComplete
  const hasUnloadedLakes = useDebouncedValue(coverage.hasUnloadedLakes, FLICKER_DELAY_MS) && coverage.hasUnloadedLakes

  return buildCoverageNotices(coverage.isOffline ? coverage : { ...coverage, hasUnloadedLakes, isComplete }, now)
}

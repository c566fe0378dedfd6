import type { BestWindow, DayOutlook, DayPlan, DayPlanComparison } from '@domain/entities/DayPlan'
import type { FishingOutlook, FishingWindow } from '@domain/entities/Fishing'
import type { LocalTimeRange } from '@domain/entities/LocalTime'
import range from 'lodash/range'
import { NOW } from './builders'
import { buildDay, buildForecast, buildLocalTime } from './conditionBuilders'

export function buildTimeRange(startHoursFromNow: number, endHoursFromNow: number): LocalTimeRange {
  return { end: buildLocalTime(endHoursFromNow), start: buildLocalTime(startHoursFromNow) }
}

export function buildFishingWindow(startHoursFromNow: number, endHoursFromNow: number): FishingWindow {
  return { ...buildTimeRange(startHoursFromNow, endHoursFromNow), rating: 'good', score: 70 }
}

/** A Pro response with 65 hours over three days. */
export function buildFishingOutlook(overrides: Partial<FishingOutlook> = {}): FishingOutlook {
  return {
    ...buildForecast(),
    hours: range(65).map(offset => ({
      factors: [],
      isDay: true,
      rating: 'good',
      score: 70,
      start: buildLocalTime(offset)
    })),
    windows: [],
    ...overrides
  }
}

/** From 9 AM to 3 PM. */
export function buildBestWindow(overrides: Partial<BestWindow> = {}): BestWindow {
  return {
    ...buildTimeRange(2, 8),
    daylight: buildTimeRange(2, 8),
    fishingRating: 'good',
    fishingScore: 70,
    ...overrides
  }
}

export function buildDayOutlook(overrides: Partial<DayOutlook> = {}): DayOutlook {
  const day = buildDay()

  return {
    ...buildForecast(),
    ...day,
    bestWindow: buildBestWindow(),
    daylight: buildTimeRange(0, 13),
    fishingWindows: null,
    hours: day.hours.map(hour => ({ ...hour, fishingRating: null, fishingScore: null })),
    selectableDates: ['2027-06-01', '2027-06-02', '2027-06-03'],
    start: buildLocalTime(-7),
    ...overrides
  }
}

export function buildComparison(overrides: Partial<DayPlanComparison> = {}): DayPlanComparison {
  return {
    cautions: [],
    change: 'unchanged',
    currentBestWindow: buildBestWindow(),
    fetchedAt: buildLocalTime(0),
    isFallback: false,
    ...overrides
  }
}

export function buildDayPlan(overrides: Partial<DayPlan> = {}): DayPlan {
  return {
    bestWindowEnd: buildLocalTime(8),
    bestWindowStart: buildLocalTime(2),
    comparison: buildComparison(),
    date: '2027-06-01',
    dayEnd: buildLocalTime(17),
    id: 'plan-1',
    lakeId: 'lake-1',
    lakeName: 'Test Lake',
    notes: null,
    savedAt: NOW.toISOString(),
    ...overrides
  }
}

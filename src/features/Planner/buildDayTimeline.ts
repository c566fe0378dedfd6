import type { HourlyChartRow } from '@components/Charts/HourlyChart'
import type { HourlyChartBand } from '@components/Charts/HourlyPlot'
import type { DayOutlook } from '@domain/entities/DayPlan'
import { isInTimeRange } from '@domain/entities/LocalTime'
import type { SpeedUnit } from '@domain/entities/Settings'
import { buildNightBands, buildPrecipitationRow, buildWindRow } from '@features/Conditions/weatherChartRows'
import { buildFishingRow } from '@features/Fishing/fishingChartRow'
import { findIndexRuns, type IndexRun } from '@utils/findIndexRuns'
import compact from 'lodash/compact'

// Lower than elsewhere, so that the whole day fits on one screen.
const PLOT_HEIGHTS = { fishing: 48, precipitation: 26, wind: 56 }

type Timeline = {
  bands: HourlyChartBand[]
  bestRun: IndexRun | undefined
  /** The middle of the best window, or the first hour on a day without one. */
  initialIndex: number
  rows: HourlyChartRow[]
}

export function buildDayTimeline({ bestWindow, fishingWindows, hours }: DayOutlook, speedUnit: SpeedUnit): Timeline {
  const [bestRun] = findIndexRuns(hours, hour => bestWindow !== null && isInTimeRange(hour.start, bestWindow))
  const fishingHours = hours.map(hour => ({ rating: hour.fishingRating, score: hour.fishingScore }))

  return {
    bands: buildNightBands(hours),
    bestRun,
    initialIndex: bestRun ? Math.floor((bestRun.startIndex + bestRun.endIndex) / 2) : 0,
    rows: compact([
      { ...buildWindRow(hours, speedUnit), height: PLOT_HEIGHTS.wind },
      { ...buildPrecipitationRow(hours), height: PLOT_HEIGHTS.precipitation },
      fishingWindows && { ...buildFishingRow('Fishing', fishingHours), height: PLOT_HEIGHTS.fishing }
    ])
  }
}

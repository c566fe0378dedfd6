import { HourlyChart, type HourlyChartBand } from '@components/Charts/HourlyChart'
import type { DayOutlook } from '@domain/entities/DayPlan'
import { isInTimeRange } from '@domain/entities/LocalTime'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { buildNightBands, buildPrecipitationRow, buildWindRow } from '@features/Conditions/weatherChartRows'
import { buildFishingRow } from '@features/Fishing/fishingChartRow'
import { useSetting } from '@hooks/useSetting'
import { findIndexRuns } from '@utils/findIndexRuns'
import compact from 'lodash/compact'
import { useState, type ReactNode } from 'react'

// Lower than elsewhere, so that the whole day fits on one screen.
const PLOT_HEIGHTS = { fishing: 48, precipitation: 26, wind: 56 }

type DayTimelineProps = { outlook: DayOutlook }

export function DayTimeline({ outlook: { bestWindow, date, fishingWindows, hours } }: DayTimelineProps): ReactNode {
  const speedUnit = useSetting('speedUnit')
  const [bestRun] = findIndexRuns(hours, hour => bestWindow !== null && isInTimeRange(hour.start, bestWindow))
  const [scrubbedIndex, setScrubbedIndex] = useState(
    bestRun ? Math.floor((bestRun.startIndex + bestRun.endIndex) / 2) : 0
  )
  const bestBand: HourlyChartBand | undefined = bestRun && {
    ...bestRun,
    borderColor: 'fishingExcellent',
    color: 'bestWindow'
  }
  const fishingHours = hours.map(hour => ({ rating: hour.fishingRating, score: hour.fishingScore }))

  return (
    <HourlyChart
      bands={compact([...buildNightBands(hours), bestBand])}
      hourStarts={hours.map(hour => hour.start)}
      label={`Timeline for ${formatCalendarDate(date)}`}
      onSelect={setScrubbedIndex}
      rows={compact([
        { ...buildWindRow(hours, speedUnit), height: PLOT_HEIGHTS.wind },
        { ...buildPrecipitationRow(hours), height: PLOT_HEIGHTS.precipitation },
        fishingWindows && { ...buildFishingRow('Fishing', fishingHours), height: PLOT_HEIGHTS.fishing }
      ])}
      selectedIndex={Math.min(scrubbedIndex, hours.length - 1)}
    />
  )
}

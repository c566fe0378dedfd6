import { HourlyChart } from '@components/Charts/HourlyChart'
import type { DayOutlook } from '@domain/entities/DayPlan'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { useSetting } from '@hooks/useSetting'
import { useState, type ReactNode } from 'react'
import { buildDayTimeline } from './buildDayTimeline'

type DayTimelineProps = { outlook: DayOutlook }

export function DayTimeline({ outlook }: DayTimelineProps): ReactNode {
  const { date, hours } = outlook
  const { bands, bestRun, initialIndex, rows } = buildDayTimeline(outlook, useSetting('speedUnit'))
  const [scrubbedIndex, setScrubbedIndex] = useState(initialIndex)

  return (
    <HourlyChart
      bands={bands}
      highlightedRun={bestRun}
      hourStarts={hours.map(hour => hour.start)}
      label={`Timeline for ${formatCalendarDate(date)}`}
      onSelect={setScrubbedIndex}
      rows={rows}
      selectedIndex={Math.min(scrubbedIndex, hours.length - 1)}
    />
  )
}

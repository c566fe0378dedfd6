import { AppText } from '@components/AppText'
import { HourlyChart } from '@components/Charts/HourlyChart'
import { Card } from '@components/Layout/Card'
import { findWindowsInHours, listChartHours, type RemainingFishingOutlook } from '@domain/entities/Fishing'
import { findRemainingCautions } from '@domain/entities/Forecast'
import { getLocalDate, isInTimeRange } from '@domain/entities/LocalTime'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { CautionBanner } from '@features/Conditions/CautionBanner'
import { DayStrip } from '@features/Conditions/DayStrip'
import { buildNightBands } from '@features/Conditions/weatherChartRows'
import { useProAccess } from '@hooks/useProAccess'
import { formatCount } from '@utils/formatCount'
import uniq from 'lodash/uniq'
import { useState, type ReactNode } from 'react'
import { buildFishingRow } from './fishingChartRow'
import { FishingWindowList } from './FishingWindowList'

type WindowsCardProps = { now: Date; outlook: RemainingFishingOutlook }

export function WindowsCard({ now, outlook }: WindowsCardProps): ReactNode {
  const { isPro } = useProAccess()
  const [chosenDate, setChosenDate] = useState<string>()
  const [scrubbedIndex, setScrubbedIndex] = useState(0)
  const currentDate = getLocalDate(outlook.hours[0].start)
  const dates = isPro ? uniq(outlook.hours.map(hour => getLocalDate(hour.start))) : [currentDate]
  const date = chosenDate && dates.includes(chosenDate) ? chosenDate : currentDate
  const hours = listChartHours(outlook.hours, date)
  // The tab shows the current date's cautions above the outlook.
  const cautions =
    date === currentDate
      ? []
      : outlook.cautions.filter(caution => hours.some(hour => isInTimeRange(hour.start, caution)))
  const periodName = date === currentDate ? `Next ${formatCount(hours.length, 'hour')}` : formatCalendarDate(date)

  return (
    <Card>
      <AppText role="heading" variant="button">
        Forecast windows
      </AppText>
      {dates.length > 1 && <DayStrip dates={dates} onSelect={setChosenDate} selectedDate={date} />}
      <CautionBanner cautions={findRemainingCautions(cautions, now)} now={now} />
      <FishingWindowList date={date} now={now} windows={findWindowsInHours(outlook.windows, hours)} />
      <HourlyChart
        bands={buildNightBands(hours)}
        hourStarts={hours.map(hour => hour.start)}
        label="Fishing score, hour by hour"
        onSelect={setScrubbedIndex}
        rows={[buildFishingRow(periodName, hours)]}
        selectedIndex={Math.min(scrubbedIndex, hours.length - 1)}
      />
    </Card>
  )
}

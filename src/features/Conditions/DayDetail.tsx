import { AppText } from '@components/AppText'
import { HourlyChart } from '@components/Charts/HourlyChart'
import { SPACING } from '@constants/theme'
import type { DetailedForecastDay } from '@domain/entities/Forecast'
import { formatHour } from '@domain/formatting/formatLocalTime'
import { formatCondition, formatDaySummary, formatSunTime } from '@domain/formatting/formatWeather'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useWeatherUnits } from './useWeatherUnits'
import { buildDayRows, buildNightBands } from './weatherChartRows'

const MIDDAY_INDEX = 12

const SUN_EVENTS = [
  { field: 'dawn', label: 'First light' },
  { field: 'sunrise', label: 'Sunrise' },
  { field: 'sunset', label: 'Sunset' },
  { field: 'dusk', label: 'Last light' }
] as const

type DayDetailProps = { day: DetailedForecastDay; dayName: string; isToday: boolean }

export function DayDetail({ day, dayName, isToday }: DayDetailProps): ReactNode {
  const units = useWeatherUnits()
  const isLargeText = useIsLargeText()
  const { hours } = day
  const [scrubbedIndex, setScrubbedIndex] = useState(isToday ? 0 : MIDDAY_INDEX)
  // Past hours are dropped from today, so `scrubbedIndex` can exceed the last index.
  const selectedIndex = Math.min(scrubbedIndex, hours.length - 1)
  const selectedHour = hours[selectedIndex]

  return (
    <View style={styles.detail}>
      <AppText color="textMuted" variant="caption">
        {formatDaySummary(day, units)}
      </AppText>
      <View style={styles.spacedRow}>
        <AppText isCompact numberOfLines={1} style={styles.selectedHour} variant="bodyStrong">
          {selectedHour && `${formatHour(selectedHour.start)} · ${formatCondition(selectedHour.condition)}`}
        </AppText>
        <AppText aria-hidden color="textMuted" isCompact variant="footnote">
          Drag the chart
        </AppText>
      </View>
      <HourlyChart
        bands={buildNightBands(hours)}
        hourStarts={hours.map(hour => hour.start)}
        label={`${dayName}, hour by hour`}
        onSelect={setScrubbedIndex}
        rows={buildDayRows(hours, units)}
        selectedIndex={selectedIndex}
      />
      <View style={styles.spacedRow}>
        {SUN_EVENTS.map(({ field, label }) => (
          <View accessible key={field} style={isLargeText && styles.halfWidth}>
            <AppText color="textMuted" variant="footnote">
              {label}
            </AppText>
            <AppText variant="captionStrong">{formatSunTime(day[field])}</AppText>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  detail: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  selectedHour: { flex: 1 },
  spacedRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between'
  }
})

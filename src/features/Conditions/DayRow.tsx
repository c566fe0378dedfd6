import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { ExpandIndicator } from '@components/ExpandIndicator'
import { Row } from '@components/Layout/Row'
import { Divider } from '@components/Lists/Divider'
import { SPACING } from '@constants/theme'
import { getOverallCondition, hasWindCaution, isCurrentHour, type DetailedForecastDay } from '@domain/entities/Forecast'
import { formatWeekday } from '@domain/formatting/formatLocalTime'
import {
  formatCondition,
  formatDaySummary,
  formatPrecipitation,
  formatSpeed,
  formatTemperature
} from '@domain/formatting/formatWeather'
import { useTheme } from '@hooks/useTheme'
import Droplet from 'lucide-react-native/icons/droplet'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ConditionIcon } from './ConditionIcon'
import { DayDetail } from './DayDetail'
import { useWeatherUnits } from './useWeatherUnits'

type DayRowProps = { day: DetailedForecastDay; isInitiallyExpanded: boolean; now: Date }

export function DayRow({ day, isInitiallyExpanded, now }: DayRowProps): ReactNode {
  const units = useWeatherUnits()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const isToday = day.hours.some(hour => isCurrentHour(hour, now))
  const dayName = isToday ? 'Today' : formatWeekday(day.date)
  const condition = getOverallCondition(day.hours)

  return (
    <>
      <Divider />
      <Touchable
        aria-expanded={isExpanded}
        aria-label={`${dayName}. ${formatCondition(condition)}. ${formatDaySummary(day, units)}`}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row
          leading={<ConditionIcon condition={condition} size={26} />}
          style={styles.row}
          trailing={
            <>
              <AppText variant="figure">{formatTemperature(day.maxTemperatureC, units.temperatureUnit)}</AppText>
              <AppText color="textMuted" variant="figure">
                {formatTemperature(day.minTemperatureC, units.temperatureUnit)}
              </AppText>
              <ExpandIndicator isExpanded={isExpanded} />
            </>
          }
        >
          <AppText variant="bodyStrong">{dayName}</AppText>
          <WindAndPrecipitation day={day} />
        </Row>
      </Touchable>
      {isExpanded && <DayDetail day={day} dayName={dayName} isToday={isToday} />}
    </>
  )
}

type WindAndPrecipitationProps = { day: DetailedForecastDay }

function WindAndPrecipitation({ day }: WindAndPrecipitationProps): ReactNode {
  const { colors } = useTheme()
  const { speedUnit } = useWeatherUnits()

  return (
    <View style={styles.figures}>
      <AppText color={day.hours.some(hasWindCaution) ? 'caution' : 'textMuted'} variant="caption">
        {day.maxWindSpeedMps === null
          ? 'Wind partly unknown'
          : `Wind to ${formatSpeed(day.maxWindSpeedMps, speedUnit)}`}
      </AppText>
      {day.totalPrecipitationMm !== 0 && (
        <View style={styles.precipitation}>
          <Droplet color={colors.primary} size={14} />
          <AppText color="primary" variant="caption">
            {formatPrecipitation(day.totalPrecipitationMm)}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  figures: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  precipitation: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  row: { gap: SPACING.sm, minHeight: 58, paddingVertical: SPACING.sm }
})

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
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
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
              <AppText maxFontSizeMultiplier={1.3} variant="figure">
                {formatTemperature(day.maxTemperatureC, units.temperatureUnit)}
                <AppText color="textMuted" maxFontSizeMultiplier={1.3} variant="figure">
                  {`  ${formatTemperature(day.minTemperatureC, units.temperatureUnit)}`}
                </AppText>
              </AppText>
              <ExpandIndicator isExpanded={isExpanded} />
            </>
          }
        >
          <AppText variant="bodyStrong">{dayName}</AppText>
          <AppText color="textMuted" variant="caption">
            <AppText color={day.hours.some(hasWindCaution) ? 'caution' : 'textMuted'} variant="caption">
              Wind to {formatSpeed(day.maxWindSpeedMps, units.speedUnit)}
            </AppText>
            {day.totalPrecipitationMm !== 0 && ` · ${formatPrecipitation(day.totalPrecipitationMm)}`}
          </AppText>
        </Row>
      </Touchable>
      {isExpanded && <DayDetail day={day} dayName={dayName} isToday={isToday} />}
    </>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingVertical: SPACING.sm }
})

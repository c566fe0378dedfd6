import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import type { RemainingForecast } from '@domain/entities/Forecast'
import { formatCondition, formatTemperature, formatWind } from '@domain/formatting/formatWeather'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ConditionIcon } from './ConditionIcon'
import { HourlyStrip } from './HourlyStrip'
import { useWeatherUnits } from './useWeatherUnits'

type CurrentWeatherCardProps = { forecast: RemainingForecast; now: Date }

export function CurrentWeatherCard({ forecast, now }: CurrentWeatherCardProps): ReactNode {
  const { speedUnit, temperatureUnit } = useWeatherUnits()
  const [hour] = forecast.hours

  return (
    <Card style={styles.card}>
      <Row
        leading={
          <>
            <ConditionIcon color="primary" condition={hour.condition} isDay={hour.isDay} size={42} />
            <AppText variant="figureHero">{formatTemperature(hour.temperatureC, temperatureUnit)}</AppText>
          </>
        }
        style={styles.summary}
      >
        <AppText variant="bodyStrong">{formatCondition(hour.condition)}</AppText>
        <AppText color="textMuted" variant="caption">
          {formatWind(hour, speedUnit)}
        </AppText>
      </Row>
      <HourlyStrip hours={forecast.hours} now={now} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  summary: { paddingHorizontal: SPACING.lg }
})

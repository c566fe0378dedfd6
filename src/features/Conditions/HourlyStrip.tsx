import { MAX_COMPACT_FONT_SCALE } from '@components/AppText'
import { getFittedDomain } from '@components/Charts/chartGeometry'
import { ChartLabel } from '@components/Charts/ChartLabel'
import { ChartLine } from '@components/Charts/ChartMarks'
import { getHourlyPoints } from '@components/Charts/hourlyGeometry'
import { SPACING, TYPOGRAPHY } from '@constants/theme'
import { hasWindCaution, isCurrentHour, type ForecastHour } from '@domain/entities/Forecast'
import { formatHour } from '@domain/formatting/formatLocalTime'
import {
  formatHourSummary,
  formatPrecipitation,
  formatSpeedValue,
  formatTemperature
} from '@domain/formatting/formatWeather'
import { useTheme } from '@hooks/useTheme'
import clamp from 'lodash/clamp'
import Navigation2 from 'lucide-react-native/icons/navigation-2'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Svg } from 'react-native-svg'
import { ConditionIcon } from './ConditionIcon'
import { useWeatherUnits } from './useWeatherUnits'
import { MIN_TEMPERATURE_SPAN_C } from './weatherChartRows'

const COLUMN_WIDTH = 54
const ICON_SIZE = 24
const CURVE_HEIGHT = 38

type HourlyStripProps = { hours: ForecastHour[]; now: Date }

/** One column per hour, with the temperature as a curve through all of them. */
export function HourlyStrip({ hours, now }: HourlyStripProps): ReactNode {
  const units = useWeatherUnits()
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_COMPACT_FONT_SCALE)
  const columnWidth = COLUMN_WIDTH * fontScale
  const labelHeight = TYPOGRAPHY.caption.lineHeight * fontScale
  const width = columnWidth * hours.length
  const temperaturesC = hours.map(hour => hour.temperatureC)
  const domain = getFittedDomain(temperaturesC, MIN_TEMPERATURE_SPAN_C)
  const points = getHourlyPoints(temperaturesC, { domain, height: CURVE_HEIGHT, width })

  return (
    <ScrollView contentContainerStyle={styles.content} horizontal showsHorizontalScrollIndicator={false}>
      <View style={styles.columns} testID="hourly-forecast">
        <View style={[styles.curve, { top: 2 * (labelHeight + SPACING.xs) + ICON_SIZE }]}>
          <Svg height={CURVE_HEIGHT} width={width}>
            <ChartLine color="primary" points={points} />
          </Svg>
        </View>
        {hours.map((hour, index) => {
          const timeLabel = isCurrentHour(hour, now) ? 'Now' : formatHour(hour.start)

          return (
            <View
              accessible
              aria-label={`${timeLabel}: ${formatHourSummary(hour, units)}`}
              key={hour.start.utc}
              style={[styles.column, { width: columnWidth }]}
            >
              <ChartLabel variant="caption">{timeLabel}</ChartLabel>
              <ConditionIcon condition={hour.condition} isDay={hour.isDay} size={ICON_SIZE} />
              <View style={{ height: labelHeight + CURVE_HEIGHT }}>
                <ChartLabel
                  color="text"
                  style={{ top: (points[index]?.y ?? CURVE_HEIGHT / 2) - SPACING.xs }}
                  variant="captionStrong"
                >
                  {formatTemperature(hour.temperatureC, units.temperatureUnit)}
                </ChartLabel>
              </View>
              <WindLabel hour={hour} />
              <ChartLabel
                color={hour.precipitationMm ? 'primary' : 'textMuted'}
                variant={hour.precipitationMm ? 'captionStrong' : 'caption'}
              >
                {formatPrecipitation(hour.precipitationMm)}
              </ChartLabel>
            </View>
          )
        })}
      </View>
    </ScrollView>
  )
}

type WindLabelProps = { hour: ForecastHour }

/** The arrow points downwind. */
function WindLabel({ hour }: WindLabelProps): ReactNode {
  const { colors } = useTheme()
  const { speedUnit } = useWeatherUnits()

  return (
    <View style={styles.wind}>
      {hour.windDirectionDegrees !== null && (
        <View style={{ transform: [{ rotate: `${hour.windDirectionDegrees + 180}deg` }] }}>
          <Navigation2 color={colors.textMuted} size={14} />
        </View>
      )}
      <ChartLabel color={hasWindCaution(hour) ? 'caution' : 'text'} variant="bodyStrong">
        {formatSpeedValue(hour.windSpeedMps, speedUnit)}
      </ChartLabel>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACING.xs },
  columns: { flexDirection: 'row' },
  content: { paddingHorizontal: SPACING.sm },
  curve: { left: 0, position: 'absolute' },
  wind: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, marginBottom: -SPACING.xs }
})

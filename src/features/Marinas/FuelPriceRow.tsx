import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { ExpandIndicator } from '@components/ExpandIndicator'
import { Row } from '@components/Layout/Row'
import { UPLOAD_STATE_COLORS } from '@components/States/tones'
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName, type Theme } from '@constants/theme'
import { isFuelReportStale, type LocalFuelReport } from '@domain/entities/FuelReport'
import type { FuelHistory, LocalMarina } from '@domain/entities/Marina'
import { formatFuelPrice, formatFuelReportSummary, FUEL_TYPE_NAMES } from '@domain/formatting/formatFuel'
import { useNow } from '@hooks/useNow'
import { useStyles } from '@hooks/useTheme'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FuelFlagButton } from './FuelFlagButton'

type FuelPriceRowProps = { history: FuelHistory; marina: LocalMarina }

/** The latest price of one fuel type. A tap lists its recent reports. */
export function FuelPriceRow({ history, marina }: FuelPriceRowProps): ReactNode {
  const styles = useStyles(buildStyles)
  const now = useNow()
  const [isExpanded, setIsExpanded] = useState(false)
  const [latestReport] = history

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row
          style={styles.latestRow}
          trailing={
            <>
              <View style={styles.price}>
                <AppText color={getPriceColor(latestReport, now)} style={styles.figure} variant="figure">
                  {formatFuelPrice(latestReport.pricePerGal)}
                </AppText>
                <AppText color="textMuted" isCompact variant="caption">
                  /gal
                </AppText>
              </View>
              <ExpandIndicator isExpanded={isExpanded} />
            </>
          }
        >
          <ReportText now={now} report={latestReport} title={FUEL_TYPE_NAMES[latestReport.fuelType]} />
        </Row>
      </Touchable>
      {isExpanded && (
        <View style={styles.history}>
          {history.map(report => (
            <Row
              key={report.id}
              style={styles.historyRow}
              trailing={<FuelFlagButton marina={marina} report={report} />}
            >
              <ReportText now={now} report={report} title={formatFuelPrice(report.pricePerGal)} />
            </Row>
          ))}
        </View>
      )}
    </>
  )
}

type ReportTextProps = { now: Date; report: LocalFuelReport; title: string }

function ReportText({ now, report, title }: ReportTextProps): ReactNode {
  return (
    <>
      <AppText color={getPriceColor(report, now)}>{title}</AppText>
      <AppText color={report.uploadState ? UPLOAD_STATE_COLORS[report.uploadState] : 'textMuted'} variant="caption">
        {formatFuelReportSummary(report, now)}
      </AppText>
    </>
  )
}

function getPriceColor(report: LocalFuelReport, now: Date): ColorName {
  return isFuelReportStale(report, now) || report.status === 'hidden' ? 'textMuted' : 'text'
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    figure: { fontSize: 24, lineHeight: 30 },
    history: {
      backgroundColor: colors.canvas,
      borderRadius: RADIUS.control,
      marginBottom: SPACING.md,
      paddingLeft: SPACING.md,
      paddingVertical: SPACING.xs
    },
    historyRow: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs },
    latestRow: { gap: SPACING.xs, paddingVertical: 10 },
    price: { alignItems: 'baseline', flexDirection: 'row', gap: 2 }
  })

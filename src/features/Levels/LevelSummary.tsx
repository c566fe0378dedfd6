import { AppText } from '@components/AppText'
import { ChartLabel } from '@components/Charts/ChartLabel'
import { Banner } from '@components/States/Banner'
import { SPACING } from '@constants/theme'
import { isReadingStale, listRecentLevels, type LakeLevels, type LevelReading } from '@domain/entities/LakeLevel'
import { formatFeet, formatLevelHeadline, formatReadingSource } from '@domain/formatting/formatLevel'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useNow } from '@hooks/useNow'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { LevelChart } from './LevelChart'

type LevelSummaryProps = { levels: LakeLevels; reading: LevelReading }

export function LevelSummary({ levels, reading }: LevelSummaryProps): ReactNode {
  const now = useNow()
  const isLargeText = useIsLargeText()
  const { normalPoolFt } = levels
  const { figure, suffix } = formatLevelHeadline(reading)
  const isStale = isReadingStale(reading, now)
  const headlineColor = isStale ? 'textMuted' : 'text'
  const points = listRecentLevels(levels, now)
  const details = <ReadingDetails normalPoolFt={normalPoolFt} now={now} reading={reading} />

  return (
    <View style={styles.summary}>
      <View style={styles.columns}>
        <View style={styles.figures}>
          <View style={styles.headline}>
            <AppText color={headlineColor} variant="figureHero">
              {figure}
            </AppText>
            <AppText color={headlineColor} isCompact variant="button">
              {suffix}
            </AppText>
          </View>
          {!isLargeText && details}
        </View>
        {points.length > 1 && (
          <View aria-hidden style={styles.chart}>
            <LevelChart
              height={70}
              normalPoolFt={normalPoolFt}
              now={now}
              points={points}
              selectedIndex={points.length - 1}
            />
            <ChartLabel>30 days</ChartLabel>
          </View>
        )}
      </View>
      {isLargeText && details}
      {isStale && <Banner icon={Clock} title="This level may be out of date" tone="warning" />}
    </View>
  )
}

type ReadingDetailsProps = { normalPoolFt: number | null; now: Date; reading: LevelReading }

function ReadingDetails({ normalPoolFt, now, reading }: ReadingDetailsProps): ReactNode {
  return (
    <View>
      <AppText color="textMuted" variant="caption">
        {normalPoolFt === null
          ? 'No normal pool on record'
          : `${formatFeet(reading.levelFt)} · normal pool ${formatFeet(normalPoolFt)}`}
      </AppText>
      <AppText color="textMuted" variant="caption">
        {[formatReadingSource(reading, now), ...reading.qualifierLabels].join(' · ')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { flex: 1, minWidth: 76 },
  columns: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.lg },
  figures: { flexShrink: 1 },
  headline: { alignItems: 'baseline', columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  summary: { gap: SPACING.md }
})

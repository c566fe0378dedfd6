import { AppText } from '@components/AppText'
import { ChartLabel } from '@components/Charts/ChartLabel'
import { Banner } from '@components/States/Banner'
import { SPACING } from '@constants/theme'
import { isReadingStale, listRecentLevels, type LakeLevels, type LevelReading } from '@domain/entities/LakeLevel'
import { formatFeet, formatLevelHeadline, formatReadingSource } from '@domain/formatting/formatLevel'
import { useNow } from '@hooks/useNow'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { LevelChart } from './LevelChart'

type LevelSummaryProps = { levels: LakeLevels; reading: LevelReading }

export function LevelSummary({ levels, reading }: LevelSummaryProps): ReactNode {
  const now = useNow()
  const { normalPoolFt } = levels
  const { figure, suffix } = formatLevelHeadline(reading)
  const isStale = isReadingStale(reading, now)
  const headlineColor = isStale ? 'textMuted' : 'text'
  const points = listRecentLevels(levels, now)

  return (
    <View style={styles.summary}>
      <View style={styles.columns}>
        <View style={styles.figures}>
          <View style={styles.headline}>
            <AppText color={headlineColor} maxFontSizeMultiplier={1.3} variant="figureHero">
              {figure}
            </AppText>
            <AppText color={headlineColor} maxFontSizeMultiplier={1.3} variant="button">
              {suffix}
            </AppText>
          </View>
          <AppText color="textMuted" variant="caption">
            {normalPoolFt === null
              ? 'No normal pool on record'
              : `${formatFeet(reading.levelFt)} · normal pool ${formatFeet(normalPoolFt)}`}
          </AppText>
          <AppText color="textMuted" variant="caption">
            {[formatReadingSource(reading, now), ...reading.qualifierLabels].join(' · ')}
          </AppText>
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
      {isStale && <Banner icon={Clock} title="This level may be out of date" tone="warning" />}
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

import { AppText } from '@components/AppText'
import { ChartLabel } from '@components/Charts/ChartLabel'
import { Scrubber } from '@components/Fields/Scrubber'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { SPACING } from '@constants/theme'
import { listRecentLevels, type LakeLevels, type LevelReading } from '@domain/entities/LakeLevel'
import { formatFeet, formatLevelTrend, formatReadingSource } from '@domain/formatting/formatLevel'
import { formatDateTime } from '@domain/formatting/formatLocalTime'
import { useNow } from '@hooks/useNow'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { LevelChart } from './LevelChart'
import { findNearestPointIndex } from './levelChartLayout'

type LevelHistorySheetProps = { levels: LakeLevels; onClose: () => void; reading: LevelReading }

export function LevelHistorySheet({ levels, onClose, reading }: LevelHistorySheetProps): ReactNode {
  const now = useNow()
  const points = listRecentLevels(levels, now)
  const [selectedIndex, setSelectedIndex] = useState(points.length - 1)
  const { levelFt, readAt } = points[selectedIndex] ?? reading

  return (
    <ModalSheet onClose={onClose} title="Lake level">
      <View style={styles.spacedRow}>
        <AppText variant="figureLarge">{formatFeet(levelFt)}</AppText>
        <AppText color="textMuted">{formatDateTime(readAt)}</AppText>
      </View>
      {points.length > 1 && (
        <Scrubber
          findIndexAt={ratio => findNearestPointIndex(points, ratio, now)}
          itemCount={points.length}
          label="Lake level over 30 days"
          onSelect={setSelectedIndex}
          selectedIndex={selectedIndex}
          style={styles.chart}
          valueText={`${formatFeet(levelFt)}, ${formatDateTime(readAt)}`}
        >
          <LevelChart
            height={160}
            isFilled
            normalPoolFt={levels.normalPoolFt}
            now={now}
            points={points}
            selectedIndex={selectedIndex}
          />
          <View style={styles.spacedRow}>
            <ChartLabel>30 days ago</ChartLabel>
            <ChartLabel>Today</ChartLabel>
          </View>
        </Scrubber>
      )}
      <AppText>{formatLevelTrend(points)}</AppText>
      <AppText color="textMuted" variant="caption">
        {formatReadingSource(reading, now)}.{reading.isProvisional && ' Provisional data, subject to revision.'} Check
        official water-level sources.
      </AppText>
    </ModalSheet>
  )
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  spacedRow: {
    alignItems: 'baseline',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between'
  }
})

import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { Banner } from '@components/States/Banner'
import { formatPoolDifference } from '@domain/curation/formatCuration'
import { isReadingStale, type LevelReading } from '@domain/entities/LakeLevel'
import { formatFeet, formatReadingSource } from '@domain/formatting/formatLevel'
import { useNow } from '@hooks/useNow'
import { useTheme } from '@hooks/useTheme'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { View } from 'react-native'

type ReadingCardProps = { label: string; reading: LevelReading }

export function ReadingCard({ label, reading }: ReadingCardProps): ReactNode {
  const { colors } = useTheme()
  const now = useNow()

  return (
    <Card style={{ backgroundColor: colors.canvas }}>
      <View accessible>
        <AppText color="textMuted" variant="captionStrong">
          {label}
        </AppText>
        <AppText variant="figureHero">{formatFeet(reading.levelFt)}</AppText>
        <AppText variant="bodyStrong">{formatPoolDifference(reading)}</AppText>
        <AppText color="textMuted" variant="caption">
          {[formatReadingSource(reading, now), ...reading.qualifierLabels].join(' · ')}
        </AppText>
      </View>
      {isReadingStale(reading, now) && <Banner icon={Clock} title="This level may be out of date" tone="warning" />}
    </Card>
  )
}

import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { Badge } from '@components/States/Badge'
import { SPACING } from '@constants/theme'
import type { DayOutlook } from '@domain/entities/DayPlan'
import { hasTimePassed, type LocalTime } from '@domain/entities/LocalTime'
import { formatBestWindow } from '@domain/formatting/formatDayPlan'
import { RATING_NAMES } from '@domain/formatting/formatFishing'
import { formatSunTime } from '@domain/formatting/formatWeather'
import { RATING_TONES } from '@features/Fishing/ratingTones'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Sunset from 'lucide-react-native/icons/sunset'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { DayTimeline } from './DayTimeline'

type DayOutlookCardProps = { now: Date; outlook: DayOutlook }

export function DayOutlookCard({ now, outlook }: DayOutlookCardProps): ReactNode {
  const { bestWindow, sunrise, sunset } = outlook
  const { detail, headline } = formatBestWindow(bestWindow, now)
  const rating = bestWindow && !hasTimePassed(bestWindow.end, now) ? bestWindow.fishingRating : null

  return (
    <Card>
      <View accessible>
        <AppText color="textMuted" variant="caption">
          Best window
        </AppText>
        <View style={styles.spacedRow}>
          <AppText variant="figureLarge">{headline}</AppText>
          {rating && <Badge label={`${RATING_NAMES[rating]} fishing`} tone={RATING_TONES[rating]} />}
        </View>
        <AppText color="textMuted" variant="caption">
          {detail}
        </AppText>
      </View>
      <View>
        <DayTimeline outlook={outlook} />
        <View style={styles.spacedRow}>
          <SunTime icon={Sunrise} label="Sunrise" time={sunrise} />
          <SunTime icon={Sunset} label="Sunset" time={sunset} />
        </View>
      </View>
    </Card>
  )
}

type SunTimeProps = { icon: LucideIcon; label: string; time: LocalTime | null }

function SunTime({ icon: Icon, label, time }: SunTimeProps): ReactNode {
  const { colors } = useTheme()

  return (
    <View accessible aria-label={`${label} ${formatSunTime(time)}`} style={styles.sunTime}>
      <Icon color={colors.text} size={18} />
      <AppText variant="captionStrong">{formatSunTime(time)}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  spacedRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between'
  },
  sunTime: { alignItems: 'center', flexDirection: 'row', gap: 6, marginTop: SPACING.xs }
})

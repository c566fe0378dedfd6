import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { CardSkeleton } from '@components/States/CardSkeleton'
import { Banner } from '@components/States/Banner'
import { ProLockedCard } from '@components/States/ProLockedCard'
import { SPACING } from '@constants/theme'
import type { DetailedForecastDay } from '@domain/entities/Forecast'
import { useProAccess } from '@hooks/useProAccess'
import { useIsSessionExpired } from '@hooks/useSession'
import { router } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { DayRow } from './DayRow'

type WeekSectionProps = { days: DetailedForecastDay[] | null; isLoading: boolean; now: Date; onRetry: () => void }

export function WeekSection({ days, isLoading, now, onRetry }: WeekSectionProps): ReactNode {
  const { isPro } = useProAccess()
  const isSessionExpired = useIsSessionExpired()

  if (!isPro) {
    return (
      <ProLockedCard
        description="Gusts, pressure, cloud and twilight, hour by hour"
        feature="forecast"
        title="7-day forecast"
      />
    )
  }
  if (!days && isLoading) {
    return <CardSkeleton bodyHeights={[200]} />
  }
  if (!days) {
    return (
      <Banner
        action={
          isSessionExpired
            ? { label: 'Sign in', onPress: () => router.navigate('/sign-in') }
            : { label: 'Retry', onPress: onRetry }
        }
        icon={CloudOff}
        title="The 7-day forecast didn’t load"
        tone="info"
      />
    )
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="button">
        {days.length}-day forecast
      </AppText>
      <View>
        {days.map((day, index) => (
          <DayRow day={day} isInitiallyExpanded={index === 0} key={day.date} now={now} />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs }
})

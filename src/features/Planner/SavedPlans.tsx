import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Card } from '@components/Layout/Card'
import { Divider } from '@components/Lists/Divider'
import { ListRow } from '@components/Lists/ListRow'
import { Badge } from '@components/States/Badge'
import { Banner } from '@components/States/Banner'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import { SPACING } from '@constants/theme'
import {
  getRemainingComparison,
  getSavedWindow,
  hasWindowLostHours,
  isPlanPast,
  sortPlans,
  type DayPlan
} from '@domain/entities/DayPlan'
import { formatPlanWindow } from '@domain/formatting/formatDayPlan'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { useIsLargeText } from '@hooks/useIsLargeText'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type SavedPlansProps = { now: Date; onOpen: (date: string) => void; query: UseInfiniteQueryResult<DayPlan[]> }

export function SavedPlans({ now, onOpen, query }: SavedPlansProps): ReactNode {
  if (!query.data && query.isError) {
    return (
      <Banner
        action={{ label: 'Retry', onPress: query.refetch }}
        icon={CloudOff}
        title="Your saved plans didn’t load"
        tone="info"
      />
    )
  }
  if (!query.data?.length) {
    return null
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="button">
        Saved plans
      </AppText>
      <StaleDataBanner query={query} />
      <View>
        {sortPlans(query.data, now).map(plan => (
          <Fragment key={plan.id}>
            <Divider />
            <ListRow
              badge={<PlanBadges now={now} plan={plan} />}
              description={formatPlanWindow(getSavedWindow(plan))}
              icon={CalendarDays}
              label={formatCalendarDate(plan.date)}
              onPress={() => onOpen(plan.date)}
            />
          </Fragment>
        ))}
        {query.hasNextPage && (
          <Button
            isLoading={query.isFetchingNextPage}
            label="Show older plans"
            onPress={query.fetchNextPage}
            variant="plain"
          />
        )}
      </View>
    </Card>
  )
}

type PlanBadgesProps = { now: Date; plan: DayPlan }

function PlanBadges({ now, plan }: PlanBadgesProps): ReactNode {
  const isLargeText = useIsLargeText()
  const comparison = getRemainingComparison(plan, now)

  if (!comparison) {
    return isPlanPast(plan, now) && <Badge label="Past" tone="neutral" />
  }

  return (
    <View style={isLargeText ? styles.badgeRow : styles.badgeColumn}>
      {comparison.cautions.length > 0 && <Badge label="Caution" tone="warning" />}
      {comparison.change !== 'unchanged' && (
        <Badge label="Changed" tone={hasWindowLostHours(comparison) ? 'warning' : 'info'} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badgeColumn: { alignItems: 'flex-end', gap: SPACING.xs },
  badgeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  card: { paddingBottom: SPACING.xs }
})

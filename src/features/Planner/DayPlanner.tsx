import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Card } from '@components/Layout/Card'
import { SafetyNote } from '@components/SafetyNote'
import { CardSkeleton, SkeletonBlock } from '@components/States/CardSkeleton'
import { ErrorState } from '@components/States/ErrorState'
import { hasErrorStatus } from '@domain/entities/RequestError'
import { CautionBanner } from '@features/Conditions/CautionBanner'
import { ForecastAgeBanner } from '@features/Conditions/ForecastAgeBanner'
import { ForecastFooter } from '@features/Conditions/ForecastFooter'
import { ForecastUnavailable } from '@features/Conditions/ForecastUnavailable'
import { FishingWindowList } from '@features/Fishing/FishingWindowList'
import { useNow } from '@hooks/useNow'
import type { UseQueryResult } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { DateSelector } from './DateSelector'
import { DayOutlookCard } from './DayOutlookCard'
import { SavedPlans } from './SavedPlans'
import { useDayOutlook } from './useDayOutlook'
import { useDayPlans } from './useDayPlans'
import { WindowChangeBanner } from './WindowChangeBanner'

type DayPlannerProps = { lakeId: string; onOpenPlan: (date: string) => void }

export function DayPlanner({ lakeId, onOpenPlan }: DayPlannerProps): ReactNode {
  const now = useNow()
  const [chosenDate, setChosenDate] = useState<string>()
  const { date, dates, outlook, query } = useDayOutlook(lakeId, chosenDate, now)
  const plansQuery = useDayPlans(lakeId)
  const plan = plansQuery.data?.find(candidate => candidate.date === date)

  function reopenPlan(planDate: string): void {
    if (dates.includes(planDate)) {
      setChosenDate(planDate)
    }
    onOpenPlan(planDate)
  }

  return (
    <>
      {!date && query.isFetching && <SkeletonBlock height={57} width="100%" />}
      {date && (
        <DateSelector
          dates={dates}
          onSelect={setChosenDate}
          plannedDates={plansQuery.data?.map(savedPlan => savedPlan.date)}
          selectedDate={date}
        />
      )}
      {outlook ? (
        <>
          <CautionBanner cautions={outlook.cautions} now={now} />
          <ForecastAgeBanner forecast={outlook} now={now} query={query} />
          {plan && (
            <WindowChangeBanner
              action={{ label: 'Review', onPress: () => onOpenPlan(plan.date) }}
              now={now}
              plan={plan}
            />
          )}
          <DayOutlookCard key={outlook.date} now={now} outlook={outlook} />
        </>
      ) : (
        <MissingOutlook query={query} />
      )}
      <SafetyNote />
      {outlook && (
        // Without the list, a new plan could replace the notes of one that is already saved for this date.
        <Button
          isDisabled={!plansQuery.data}
          label={plan ? 'Open saved plan' : 'Save plan with notes'}
          onPress={() => onOpenPlan(outlook.date)}
        />
      )}
      {outlook?.fishingWindows && (
        <Card>
          <AppText role="heading" variant="button">
            Fishing windows
          </AppText>
          <FishingWindowList date={outlook.date} now={now} windows={outlook.fishingWindows} />
        </Card>
      )}
      <SavedPlans now={now} onOpen={reopenPlan} query={plansQuery} />
      {outlook && <ForecastFooter forecast={outlook} />}
    </>
  )
}

type MissingOutlookProps = { query: UseQueryResult }

function MissingOutlook({ query: { error, isFetching, isPending, refetch } }: MissingOutlookProps): ReactNode {
  if (isPending || isFetching) {
    return <CardSkeleton bodyHeights={[300]} />
  }

  return hasErrorStatus(error, 401, 403, 422) ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <ForecastUnavailable error={error} onRetry={refetch} />
  )
}

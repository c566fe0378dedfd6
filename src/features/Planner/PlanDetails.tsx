import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { ListRow } from '@components/Lists/ListRow'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { getRemainingComparison, getSavedWindow, isPlanPast, type DayPlan } from '@domain/entities/DayPlan'
import { isForecastOutdated } from '@domain/entities/Forecast'
import { formatPlanShareText, formatPlanWindow } from '@domain/formatting/formatDayPlan'
import { formatDateTime } from '@domain/formatting/formatLocalTime'
import { getResponseData } from '@domain/services/ApiClient'
import { CautionBanner } from '@features/Conditions/CautionBanner'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useMutation } from '@tanstack/react-query'
import { formatAge } from '@utils/formatAge'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePlanMutation } from './usePlanMutation'
import { WindowChangeBanner } from './WindowChangeBanner'

type PlanDetailsProps = { onDelete: () => void; onEditNotes: () => void; onUpdated: () => void; plan: DayPlan }

export function PlanDetails({ onDelete, onEditNotes, onUpdated, plan }: PlanDetailsProps): ReactNode {
  const { api, shareText } = useDependencies()
  const now = useNow()
  const comparison = getRemainingComparison(plan, now)
  const isForecastCurrent = comparison !== null && !isForecastOutdated(comparison, now)
  const shareMutation = useMutation({ mutationFn: () => shareText(formatPlanShareText(plan, now)) })
  const updateMutation = usePlanMutation({
    onSuccess: onUpdated,
    planKey: plan,
    sendRequest: () => getResponseData(api.POST('/v1/day-plans', { body: { date: plan.date, lakeId: plan.lakeId } })),
    successMessage: 'Plan updated'
  })

  return (
    <>
      {comparison && <CautionBanner cautions={comparison.cautions} now={now} />}
      <View accessible>
        <AppText color="textMuted" variant="caption">
          Best window, saved {formatAge(plan.savedAt, now)}
        </AppText>
        <AppText variant="figureLarge">{formatPlanWindow(getSavedWindow(plan))}</AppText>
        {!isPlanPast(plan, now) && (
          <AppText color={isForecastCurrent ? 'textMuted' : 'caution'} variant="caption">
            {comparison
              ? `${isForecastCurrent ? 'Latest forecast:' : 'Old forecast from'} ${formatDateTime(comparison.fetchedAt)}`
              : 'Not checked against a current forecast'}
          </AppText>
        )}
      </View>
      <WindowChangeBanner now={now} plan={plan} />
      {plan.notes && <AppText selectable>{plan.notes}</AppText>}
      <ErrorBanner error={updateMutation.error ?? shareMutation.error} />
      {comparison && comparison.change !== 'unchanged' && (
        <Button
          isLoading={updateMutation.isPending}
          label={isForecastCurrent ? 'Update to the latest forecast' : 'Update best window'}
          onPress={updateMutation.mutate}
        />
      )}
      <ButtonRow>
        <Button
          icon={Pencil}
          label={plan.notes ? 'Edit notes' : 'Add notes'}
          onPress={onEditNotes}
          variant="secondary"
        />
        <Button icon={Share} label="Share" onPress={shareMutation.mutate} variant="secondary" />
      </ButtonRow>
      <ListRow icon={Trash} isDestructive label="Delete plan" onPress={onDelete} />
    </>
  )
}

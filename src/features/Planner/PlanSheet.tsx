import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { planFormSchema, type PlanFormValues } from '@domain/entities/DayPlan'
import { getFieldErrorMessage } from '@domain/entities/RequestError'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { useState, type ReactNode } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { PlanDetails } from './PlanDetails'
import { PlanNotesField } from './PlanNotesField'
import { useDayPlans } from './useDayPlans'
import { usePlanMutation } from './usePlanMutation'

type Step = 'details' | 'notes' | 'confirmDiscard' | 'confirmDelete'

const QUESTIONS: Partial<Record<Step, string>> = {
  confirmDelete: 'Delete this plan?',
  confirmDiscard: 'Discard your notes?'
}

type PlanSheetProps = { date: string; lakeId: string; onClose: () => void }

/** Creates, shows, edits and deletes the plan for `date`. The steps share one modal, as iOS presents one at a time. */
export function PlanSheet({ date, lakeId, onClose }: PlanSheetProps): ReactNode {
  const { api } = useDependencies()
  const plan = useDayPlans(lakeId).data?.find(candidate => candidate.date === date)
  const [step, setStep] = useState<Step>(plan ? 'details' : 'notes')
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { notes: '' },
    resolver: zodResolver(planFormSchema)
  })
  const { isDirty } = useFormState({ control })
  const saving = usePlanMutation({
    lakeId,
    onSuccess: onClose,
    sendRequest: ({ notes }: PlanFormValues) =>
      plan
        ? api.PATCH('/v1/day-plans/{plan_id}', { body: { notes }, params: { path: { plan_id: plan.id } } })
        : api.POST('/v1/day-plans', { body: { date, lakeId, notes: notes || undefined } }),
    successMessage: 'Plan saved'
  })
  const deletion = usePlanMutation({
    lakeId,
    onSuccess: onClose,
    sendRequest: (planId: string) => api.DELETE('/v1/day-plans/{plan_id}', { params: { path: { plan_id: planId } } }),
    successMessage: 'Plan deleted'
  })

  function editNotes(): void {
    reset({ notes: plan?.notes ?? '' })
    setStep('notes')
  }

  function requestClose(): void {
    if (isDirty) {
      setStep(step === 'notes' ? 'confirmDiscard' : 'notes')
    } else {
      onClose()
    }
  }

  return (
    <ModalSheet onClose={requestClose} title={QUESTIONS[step] ?? formatCalendarDate(date)}>
      {step === 'details' &&
        (plan ? (
          <PlanDetails
            onDelete={() => setStep('confirmDelete')}
            onEditNotes={editNotes}
            onUpdated={onClose}
            plan={plan}
          />
        ) : (
          <AppText color="textMuted">This plan has been deleted.</AppText>
        ))}
      {step === 'notes' && (
        <>
          <PlanNotesField control={control} error={getFieldErrorMessage(saving.error, 'notes')} />
          <Button
            isLoading={saving.isPending}
            label="Save plan"
            onPress={handleSubmit(values => saving.mutate(values))}
          />
        </>
      )}
      {step === 'confirmDiscard' && (
        <>
          <AppText color="textMuted">What you typed hasn’t been saved.</AppText>
          <Button label="Discard" onPress={onClose} variant="danger" />
          <Button label="Keep editing" onPress={() => setStep('notes')} variant="secondary" />
        </>
      )}
      {step === 'confirmDelete' && plan && (
        <>
          <AppText color="textMuted">Your plan for {formatCalendarDate(date)} and its notes will be removed.</AppText>
          <ErrorBanner error={deletion.error} />
          <Button
            isLoading={deletion.isPending}
            label="Delete"
            onPress={() => deletion.mutate(plan.id)}
            variant="danger"
          />
          <Button label="Keep plan" onPress={() => setStep('details')} variant="secondary" />
        </>
      )}
    </ModalSheet>
  )
}

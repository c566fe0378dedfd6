import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { planFormSchema, type PlanFormValues } from '@domain/entities/DayPlan'
import { getFieldErrorMessage } from '@domain/entities/RequestError'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { getResponseData } from '@domain/services/ApiClient'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect, useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { PlanDetails } from './PlanDetails'
import { PlanNotesField } from './PlanNotesField'
import { useDayPlans } from './useDayPlans'
import { removePlanDraft, savePlanDraft, usePlanDrafts } from './usePlanDrafts'
import { usePlanMutation } from './usePlanMutation'

type Step = 'details' | 'notes' | 'confirmDiscard' | 'confirmDelete'

const QUESTIONS: Partial<Record<Step, string>> = {
  confirmDelete: 'Delete this plan?',
  confirmDiscard: 'Discard your notes?'
}

type PlanSheetProps = { date: string; lakeId: string; lakeName: string; onClose: () => void }

/** Creates, shows, edits and deletes the plan for `date`. The steps share one modal, as iOS presents one at a time. */
export function PlanSheet({ date, lakeId, lakeName, onClose }: PlanSheetProps): ReactNode {
  const { api, queryClient } = useDependencies()
  const plan = useDayPlans(lakeId).data?.find(candidate => candidate.date === date)
  const draft = usePlanDrafts().find(candidate => candidate.date === date && candidate.lakeId === lakeId)
  const savedNotes = plan?.notes ?? ''
  const [step, setStep] = useState<Step>(plan && !draft ? 'details' : 'notes')
  const { control, getValues, handleSubmit, reset, subscribe } = useForm({
    defaultValues: { notes: draft?.notes ?? '' },
    resolver: zodResolver(planFormSchema)
  })
  const saving = usePlanMutation({
    onSuccess: closeSheet,
    planKey: { date, lakeId },
    sendRequest: ({ notes }: PlanFormValues) =>
      plan
        ? getResponseData(
            api.PATCH('/v1/day-plans/{plan_id}', { body: { notes }, params: { path: { plan_id: plan.id } } })
          )
        : getResponseData(api.POST('/v1/day-plans', { body: { date, lakeId, notes: notes || undefined } })),
    successMessage: 'Plan saved'
  })
  const deletion = usePlanMutation({
    onSuccess: closeSheet,
    planKey: { date, lakeId },
    sendRequest: async (planId: string) => {
      await api.DELETE('/v1/day-plans/{plan_id}', { params: { path: { plan_id: planId } } })

      return null
    },
    successMessage: 'Plan deleted'
  })

  // A change of the chosen lake, which GPS can cause, unmounts this sheet.
  useEffect(() => {
    function storeDraft({ notes }: PlanFormValues): void {
      if (notes === savedNotes) {
        removePlanDraft(queryClient, { date, lakeId })
      } else {
        savePlanDraft(queryClient, { date, lakeId, lakeName, notes })
      }
    }

    return subscribe({ callback: ({ values }) => storeDraft(values), formState: { values: true } })
  }, [date, lakeId, lakeName, queryClient, savedNotes, subscribe])

  function closeSheet(): void {
    removePlanDraft(queryClient, { date, lakeId })
    onClose()
  }

  function editNotes(): void {
    reset({ notes: savedNotes })
    setStep('notes')
  }

  function requestClose(): void {
    if (step === 'confirmDiscard') {
      setStep('notes')
    } else if (step === 'notes' && getValues('notes') !== savedNotes) {
      setStep('confirmDiscard')
    } else {
      closeSheet()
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
          <Button label="Discard" onPress={closeSheet} variant="danger" />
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

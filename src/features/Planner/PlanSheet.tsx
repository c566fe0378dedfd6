import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ConfirmPrompt } from '@components/Sheets/ConfirmSheet'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { ErrorBanner } from '@components/States/ErrorBanner'
import type { PlanFormValues } from '@domain/entities/DayPlan'
import { getFieldErrorMessage } from '@domain/entities/RequestError'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useState, type ReactNode } from 'react'
import { PlanDetails } from './PlanDetails'
import { PlanNotesField } from './PlanNotesField'
import { useDayPlans } from './useDayPlans'
import { usePlanForm } from './usePlanForm'
import { usePlanMutation } from './usePlanMutation'

type Step = 'details' | 'notes' | 'confirmDiscard' | 'confirmDelete'

const PROMPT_TITLES: Partial<Record<Step, string>> = {
  confirmDelete: 'Delete this plan?',
  confirmDiscard: 'Discard your notes?'
}

type PlanSheetProps = { date: string; lakeId: string; lakeName: string; onClose: () => void }

/** Creates, shows, edits and deletes the plan for `date`. The steps share one modal, as iOS presents one at a time. */
export function PlanSheet({ date, lakeId, lakeName, onClose }: PlanSheetProps): ReactNode {
  const { api, planDraftStore } = useDependencies()
  const plan = useDayPlans(lakeId).data?.find(candidate => candidate.date === date)
  const savedNotes = plan?.notes ?? ''
  const { form, hasDraft } = usePlanForm({ date, lakeId, lakeName }, savedNotes)
  const [step, setStep] = useState<Step>(plan && !hasDraft ? 'details' : 'notes')
  const saveMutation = usePlanMutation({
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
  const deleteMutation = usePlanMutation({
    onSuccess: closeSheet,
    planKey: { date, lakeId },
    sendRequest: async (planId: string) => {
      await api.DELETE('/v1/day-plans/{plan_id}', { params: { path: { plan_id: planId } } })

      return null
    },
    successMessage: 'Plan deleted'
  })

  function closeSheet(): void {
    planDraftStore.removeDraft({ date, lakeId })
    onClose()
  }

  function editNotes(): void {
    form.reset({ notes: savedNotes })
    setStep('notes')
  }

  function requestClose(): void {
    if (step === 'confirmDiscard') {
      setStep('notes')
    } else if (step === 'notes' && form.getValues('notes') !== savedNotes) {
      setStep('confirmDiscard')
    } else {
      closeSheet()
    }
  }

  return (
    <ModalSheet onClose={requestClose} title={PROMPT_TITLES[step] ?? formatCalendarDate(date)}>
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
          <PlanNotesField control={form.control} error={getFieldErrorMessage(saveMutation.error, 'notes')} />
          <Button
            isLoading={saveMutation.isPending}
            label="Save plan"
            onPress={form.handleSubmit(values => saveMutation.mutate(values))}
          />
        </>
      )}
      {step === 'confirmDiscard' && (
        <ConfirmPrompt
          cancelLabel="Keep editing"
          confirmLabel="Discard notes"
          message="What you typed hasn’t been saved."
          onCancel={() => setStep('notes')}
          onConfirm={closeSheet}
        />
      )}
      {step === 'confirmDelete' && plan && (
        <ConfirmPrompt
          cancelLabel="Keep plan"
          confirmLabel="Delete plan"
          isLoading={deleteMutation.isPending}
          message={`Your plan for ${formatCalendarDate(date)} and its notes will be removed.`}
          onCancel={() => setStep('details')}
          onConfirm={() => deleteMutation.mutate(plan.id)}
        >
          <ErrorBanner error={deleteMutation.error} />
        </ConfirmPrompt>
      )}
    </ModalSheet>
  )
}

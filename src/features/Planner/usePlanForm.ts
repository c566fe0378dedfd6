import { isSamePlan, planFormSchema, type PlanDraft, type PlanFormValues } from '@domain/entities/DayPlan'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useStore } from 'zustand'

type PlanForm = { form: UseFormReturn<PlanFormValues, unknown, PlanFormValues>; hasDraft: boolean }

/** The form starts from the plan's stored draft, and stores every text that differs from `savedNotes`. */
export function usePlanForm({ date, lakeId, lakeName }: Omit<PlanDraft, 'notes'>, savedNotes: string): PlanForm {
  const { planDraftStore } = useDependencies()
  const draft = useStore(planDraftStore, ({ drafts }) =>
    drafts.find(candidate => isSamePlan(candidate, { date, lakeId }))
  )
  const form = useForm({ defaultValues: { notes: draft?.notes ?? '' }, resolver: zodResolver(planFormSchema) })
  const { subscribe } = form

  // The system can end the app, and GPS can change the chosen lake, which unmounts the form.
  useEffect(() => {
    function storeDraft({ notes }: PlanFormValues): void {
      if (notes === savedNotes) {
        planDraftStore.removeDraft({ date, lakeId })
      } else {
        planDraftStore.saveDraft({ date, lakeId, lakeName, notes })
      }
    }

    return subscribe({ callback: ({ values }) => storeDraft(values), formState: { values: true } })
  }, [date, lakeId, lakeName, planDraftStore, savedNotes, subscribe])

  return { form, hasDraft: draft !== undefined }
}

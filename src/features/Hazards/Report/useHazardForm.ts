import { hazardFormSchema, type HazardFormValues, type HazardSubmission } from '@domain/entities/HazardDraft'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'

export type HazardFormHandle = UseFormReturn<HazardFormValues, unknown, HazardSubmission>

export type HazardFormControl = HazardFormHandle['control']

export function useHazardForm(defaultValues: HazardFormValues): HazardFormHandle {
  return useForm({ defaultValues, mode: 'onChange', resolver: zodResolver(hazardFormSchema) })
}

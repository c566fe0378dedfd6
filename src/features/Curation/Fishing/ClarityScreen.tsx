import { clarityFormSchema } from '@domain/curation/fishingForms'
import type { LakeCuration } from '@domain/curation/LakeCuration'
import { CLARITY_NAMES } from '@domain/formatting/formatWeather'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { CurationForm } from '../Form/CurationForm'
import { FieldGroup } from '../Form/FieldGroup'
import { RadioList, type RadioOption } from '../Form/RadioList'
import { useCuratedLake } from '../useCuratedLake'

const CLARITY_OPTIONS: RadioOption<LakeCuration['clarity']>[] = [
  { description: 'A lure shows deeper than 4\u00A0ft', label: CLARITY_NAMES.clear, value: 'clear' },
  { description: 'A lure fades between 1 and 4\u00A0ft', label: CLARITY_NAMES.stained, value: 'stained' },
  { description: 'A lure disappears within 1\u00A0ft', label: CLARITY_NAMES.muddy, value: 'muddy' },
  { description: 'Boaters see no clarity reading', label: 'Not known', value: null }
]

export function ClarityScreen(): ReactNode {
  const { api } = useDependencies()
  const { curation, path } = useCuratedLake()
  const form = useForm({ defaultValues: { clarity: curation.clarity }, resolver: zodResolver(clarityFormSchema) })
  const { field } = useController({ control: form.control, name: 'clarity' })

  return (
    <CurationForm
      form={form}
      sendRequest={body => api.PATCH('/v1/moderation/lakes/{lake_id}', { body, params: { path } })}
      submitLabel="Save clarity"
      successMessage="Clarity saved"
      title="Water clarity"
    >
      <FieldGroup hint="Saving marks it as checked today, even if it hasn’t changed." label="How does the water look?">
        <RadioList label="Clarity" onChange={field.onChange} options={CLARITY_OPTIONS} value={field.value} />
      </FieldGroup>
    </CurationForm>
  )
}

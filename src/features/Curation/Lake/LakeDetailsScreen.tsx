import { FormTextField } from '@components/Fields/FormTextField'
import { SegmentedControl } from '@components/Fields/SegmentedControl'
import { lakeDetailsFormSchema } from '@domain/curation/lakeForms'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { pickChangedFields } from '@utils/pickChangedFields'
import { useState, type ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { CurationForm } from '../Form/CurationForm'
import { FieldGroup } from '../Form/FieldGroup'
import { FeetField } from '../Form/HintedTextField'
import { useCuratedLake } from '../useCuratedLake'

const SUPPORTED_OPTIONS = [
  { label: 'Not supported', value: false },
  { label: 'Supported', value: true }
]

export function LakeDetailsScreen(): ReactNode {
  const { api } = useDependencies()
  const { curation, path } = useCuratedLake()
  const [initialCuration] = useState(curation)
  const { name, normalPoolFt, region, supported } = curation
  const form = useForm({
    defaultValues: { name, normalPoolFt: String(normalPoolFt ?? ''), region, supported },
    resolver: zodResolver(lakeDetailsFormSchema)
  })
  const { field } = useController({ control: form.control, name: 'supported' })

  return (
    <CurationForm
      form={form}
      sendRequest={values =>
        api.PATCH('/v1/moderation/lakes/{lake_id}', {
          body: pickChangedFields(values, initialCuration),
          params: { path }
        })
      }
      submitLabel="Save details"
      successMessage="Details saved"
      title="Lake details"
    >
      <FieldGroup hint="Boaters see the depth chart, fishing guide and zones only on a supported lake." label="Status">
        <SegmentedControl label="Status" onChange={field.onChange} options={SUPPORTED_OPTIONS} value={field.value} />
      </FieldGroup>
      <FormTextField autoCapitalize="words" control={form.control} label="Name" name="name" />
      <FormTextField autoCapitalize="words" control={form.control} label="Region" name="region" />
      <FeetField
        control={form.control}
        hint="The level of the lake when it’s full. Boaters see how far it is above or below this."
        label="Normal pool (optional)"
        name="normalPoolFt"
      />
    </CurationForm>
  )
}

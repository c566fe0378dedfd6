import { fishListFormSchema } from '@domain/curation/fishingForms'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { CurationForm } from '../Form/CurationForm'
import { useCuratedLake } from '../useCuratedLake'
import { SpeciesField } from './SpeciesField'

export function FishListScreen(): ReactNode {
  const { api } = useDependencies()
  const { curation, path } = useCuratedLake()
  const form = useForm({
    defaultValues: { speciesIds: curation.species.map(({ id }) => id) },
    resolver: zodResolver(fishListFormSchema)
  })
  const { field, fieldState } = useController({ control: form.control, name: 'speciesIds' })

  return (
    <CurationForm
      form={form}
      sendRequest={body => api.PATCH('/v1/moderation/lakes/{lake_id}', { body, params: { path } })}
      submitLabel="Save fish list"
      successMessage="Fish list saved"
      title="Known fish"
    >
      <SpeciesField
        error={fieldState.error?.message}
        label={`Fish in ${curation.name}`}
        onChange={field.onChange}
        speciesIds={field.value}
        suggestionScope="catalog"
      />
    </CurationForm>
  )
}

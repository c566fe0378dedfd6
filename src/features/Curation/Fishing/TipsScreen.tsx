import { tipsFormSchema } from '@domain/curation/fishingForms'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { pickChangedFields } from '@utils/pickChangedFields'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { CurationForm } from '../Form/CurationForm'
import { useCuratedLake } from '../useCuratedLake'
import { TipListField } from './TipListField'

export function TipsScreen(): ReactNode {
  const { api } = useDependencies()
  const { curation, path } = useCuratedLake()
  const [initialCuration] = useState(curation)
  const form = useForm({
    defaultValues: { approaches: buildRows(curation.approaches), baits: buildRows(curation.baits) },
    resolver: zodResolver(tipsFormSchema)
  })

  return (
    <CurationForm
      form={form}
      sendRequest={values =>
        api.PATCH('/v1/moderation/lakes/{lake_id}', {
          body: pickChangedFields(values, initialCuration),
          params: { path }
        })
      }
      submitLabel="Save tips"
      successMessage="Tips saved"
      title="Approaches and baits"
    >
      <TipListField
        control={form.control}
        hint="Where and how to fish this lake, one idea each."
        isMultiline
        label="Approaches"
        name="approaches"
        noun="approach"
      />
      <TipListField
        control={form.control}
        hint="One lure or bait each."
        label="Lures and baits"
        name="baits"
        noun="bait"
      />
    </CurationForm>
  )
}

/** An empty list starts with one blank row. */
function buildRows(texts: string[]): { text: string }[] {
  return texts.length > 0 ? texts.map(text => ({ text })) : [{ text: '' }]
}

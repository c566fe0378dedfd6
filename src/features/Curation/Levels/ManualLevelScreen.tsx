import { AppText } from '@components/AppText'
import { manualLevelFormSchema } from '@domain/curation/lakeForms'
import { formatFeet } from '@domain/formatting/formatLevel'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import dayjs from 'dayjs'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { CurationForm } from '../Form/CurationForm'
import { FeetField, HintedTextField } from '../Form/HintedTextField'
import { useCuratedLake } from '../useCuratedLake'
import { ReadingCard } from './ReadingCard'

export function ManualLevelScreen(): ReactNode {
  const { api, now } = useDependencies()
  const { curation, path } = useCuratedLake()
  const { latestLevel, normalPoolFt } = curation
  const form = useForm({
    defaultValues: { ageHours: '', levelFt: '', source: latestLevel?.isManual ? latestLevel.source : '' },
    resolver: zodResolver(manualLevelFormSchema)
  })

  return (
    <CurationForm
      form={form}
      sendRequest={({ ageHours, ...reading }) =>
        api.POST('/v1/moderation/lakes/{lake_id}/level-readings', {
          body: { ...reading, readAt: ageHours ? dayjs(now()).subtract(ageHours, 'hour').toISOString() : null },
          params: { path }
        })
      }
      submitLabel="Save level"
      successMessage="Level saved"
      title="Enter a level"
    >
      {latestLevel && <ReadingCard label="Boaters now see" reading={latestLevel} />}
      <FeetField
        control={form.control}
        hint={`The elevation of the surface.${normalPoolFt === null ? '' : ` Normal pool is ${formatFeet(normalPoolFt)}.`}`}
        label="Lake level"
        name="levelFt"
      />
      <HintedTextField
        autoCapitalize="words"
        control={form.control}
        hint="Boaters see this name beside the level."
        label="Measured by"
        name="source"
      />
      <HintedTextField
        control={form.control}
        hint="Leave it empty for a reading taken just now."
        inputMode="decimal"
        label="When (optional)"
        name="ageHours"
        trailing={<AppText color="textMuted">hours ago</AppText>}
      />
    </CurationForm>
  )
}

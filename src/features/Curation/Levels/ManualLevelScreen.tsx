import { AppText } from '@components/AppText'
import { levelSchema } from '@domain/curation/fieldSchemas'
import { manualLevelFormSchema } from '@domain/curation/lakeForms'
import { formatFeet } from '@domain/formatting/formatLevel'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDebouncedValue } from '@hooks/useDebouncedValue'
import { useDependencies } from '@hooks/useDependencies'
import dayjs from 'dayjs'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { CurationForm } from '../Form/CurationForm'
import { FeetField, HintedTextField } from '../Form/HintedTextField'
import { useCuratedLake } from '../useCuratedLake'
import { DatumWarning } from './DatumWarning'
import { ReadingCard } from './ReadingCard'

// The first digits of a correct level are far from normal pool too.
const WARNING_DELAY_MS = 1000

export function ManualLevelScreen(): ReactNode {
  const { api, now } = useDependencies()
  const { curation, path } = useCuratedLake()
  const { latestLevel, normalPoolFt } = curation
  const form = useForm({
    defaultValues: { ageHours: '', levelFt: '', source: latestLevel?.isManual ? latestLevel.source : '' },
    resolver: zodResolver(manualLevelFormSchema)
  })
  const levelText = useDebouncedValue(useWatch({ control: form.control, name: 'levelFt' }), WARNING_DELAY_MS)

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
      <FeetField
        control={form.control}
        hint={`The elevation of the surface.${normalPoolFt === null ? '' : ` Normal pool is ${formatFeet(normalPoolFt)}.`}`}
        label="Lake level"
        name="levelFt"
      />
      <DatumWarning advice="Check it: depth estimates use it." levelFt={levelSchema.safeParse(levelText).data} />
      <HintedTextField
        autoCapitalize="words"
        control={form.control}
        hint="Boaters see this name beside the level."
        label="Measured by"
        name="source"
      />
      <HintedTextField
        control={form.control}
        hint="Leave it empty if measured just now. Saving replaces any manual reading within 30 minutes of that time."
        inputMode="decimal"
        label="When (optional)"
        name="ageHours"
        trailing={<AppText color="textMuted">hours ago</AppText>}
      />
      {latestLevel && <ReadingCard label="Boaters now see" reading={latestLevel} />}
    </CurationForm>
  )
}

import type { ApiSchemas } from '@/types/api'
import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { formatGaugeSite } from '@domain/curation/formatCuration'
import { gaugeFormSchema } from '@domain/curation/lakeForms'
import { formatFeet } from '@domain/formatting/formatLevel'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { CurationForm } from '../Form/CurationForm'
import { FieldGroup } from '../Form/FieldGroup'
import { RadioList } from '../Form/RadioList'
import { useCuratedLake } from '../useCuratedLake'
import { DatumWarning } from './DatumWarning'
import { GaugeTestStep } from './GaugeTestStep'
import { DEFAULT_PARAMETER_CODE } from './ParameterField'
import { ReadingCard } from './ReadingCard'

/** A gauge can be saved only after a test has shown its latest reading. */
export function GaugeScreen(): ReactNode {
  const { api } = useDependencies()
  const { curation, path } = useCuratedLake()
  const { gauge } = curation
  const now = useNow()
  const [testResult, setTestResult] = useState<ApiSchemas['GaugeTest'] | null>(null)
  const form = useForm({
    defaultValues: {
      datumOffsetFt: String(gauge?.datumOffsetFt || ''),
      parameterCode: gauge?.parameterCode ?? DEFAULT_PARAMETER_CODE,
      siteId: gauge?.siteId ?? '',
      timeSeriesId: null
    },
    resolver: zodResolver(gaugeFormSchema)
  })
  const { field: seriesField, fieldState } = useController({ control: form.control, name: 'timeSeriesId' })
  const series = testResult?.series ?? []
  const reading = series.find(({ timeSeriesId }) => timeSeriesId === seriesField.value)?.latest ?? testResult?.latest

  function showTestResult(result: ApiSchemas['GaugeTest'], testedSeriesId: string | null): void {
    form.setValue('timeSeriesId', result.outcome === 'ok' ? testedSeriesId : '')
    setTestResult(result)
  }

  function clearTestResult(): void {
    seriesField.onChange(null)
    setTestResult(null)
  }

  const deletion = {
    noun: 'gauge',
    sendRequest: () => api.DELETE('/v1/moderation/lakes/{lake_id}/gauge', { params: { path } }),
    warning:
      'The lake’s level stops updating. The gauge’s readings are hidden until you connect it again. Manual readings stay.'
  }

  return (
    <CurationForm
      deletion={gauge ? deletion : undefined}
      firstStep={!testResult && <GaugeTestStep form={form} onSuccess={showTestResult} />}
      form={form}
      sendRequest={body => api.PUT('/v1/moderation/lakes/{lake_id}/gauge', { body, params: { path } })}
      submitLabel="Save gauge"
      successMessage="Gauge saved"
      title="Level gauge"
    >
      {series.length > 0 && (
        <FieldGroup
          error={fieldState.error?.message}
          hint={testResult?.message ?? 'This site has more than one.'}
          label="Sensor"
        >
          <RadioList
            label="Sensor"
            onChange={seriesField.onChange}
            options={series.map(({ latest, timeSeriesId }, index) => ({
              description: `${formatFeet(latest.levelFt)} · ${formatAge(latest.readAt.utc, now)}`,
              label: `Sensor ${index + 1}`,
              value: timeSeriesId
            }))}
            value={seriesField.value}
          />
        </FieldGroup>
      )}
      {reading && <ReadingCard label="Latest reading" reading={reading} />}
      <DatumWarning advice="Check the site, the measurement and the offset." levelFt={reading?.levelFt} />
      <AppText color="textMuted">
        Compare this with the level that the lake’s operator publishes.
        {gauge &&
          ` Choosing another site, measurement or sensor hides the readings from ${formatGaugeSite(gauge)} until you switch back.`}
      </AppText>
      <Button icon={Pencil} label="Change settings" onPress={clearTestResult} variant="secondary" />
    </CurationForm>
  )
}

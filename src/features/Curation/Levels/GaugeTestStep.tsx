import type { ApiSchemas } from '@/types/api'
import { Button } from '@components/Buttons/Button'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Banner } from '@components/States/Banner'
import { SPACING } from '@constants/theme'
import type { GaugeFormValues, GaugeSubmission } from '@domain/curation/lakeForms'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useMutation } from '@tanstack/react-query'
import Activity from 'lucide-react-native/icons/activity'
import SearchX from 'lucide-react-native/icons/search-x'
import { useEffect, type ReactNode } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { FeetField, HintedTextField } from '../Form/HintedTextField'
import { RequestBanner } from '../Form/RequestBanner'
import { useCuratedLake } from '../useCuratedLake'
import { ParameterField } from './ParameterField'

type GaugeTestStepProps = {
  form: UseFormReturn<GaugeFormValues, unknown, GaugeSubmission>
  /** Called when the gauge has at least one reading. */
  onSuccess: (result: ApiSchemas['GaugeTest'], testedSeriesId: string | null) => void
}

export function GaugeTestStep({ form, onSuccess }: GaugeTestStepProps): ReactNode {
  const { api } = useDependencies()
  const { curation, path } = useCuratedLake()
  const { gauge } = curation
  const { datumOffsetFt, parameterCode, siteId } = useWatch({ control: form.control })
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: (body: GaugeSubmission) =>
      getResponseData(api.POST('/v1/moderation/lakes/{lake_id}/gauge-tests', { body, params: { path } }))
  })

  // A result applies only to the values that were sent, so an edit discards it, even while it is loading.
  useEffect(() => reset(), [datumOffsetFt, parameterCode, reset, siteId])

  const runTest = form.handleSubmit(submission => {
    const isSavedGauge = submission.siteId === gauge?.siteId && submission.parameterCode === gauge.parameterCode
    const body = { ...submission, timeSeriesId: isSavedGauge ? gauge.timeSeriesId : null }
    mutate(body, {
      onSuccess: result => {
        if (result.outcome !== 'no_readings') {
          onSuccess(result, body.timeSeriesId)
        }
      }
    })
  })

  return (
    <ScrollBody
      contentStyle={styles.content}
      footer={
        <>
          {data?.message ? (
            <Banner icon={SearchX} title={data.message} tone="danger" />
          ) : (
            <RequestBanner error={error} />
          )}
          <Button icon={Activity} isLoading={isPending} label="Test gauge" onPress={runTest} />
        </>
      }
      footerBackground="surface"
    >
      <HintedTextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={form.control}
        hint="Find it on waterdata.usgs.gov."
        label="USGS site number"
        name="siteId"
      />
      <ParameterField control={form.control} />
      <FeetField
        control={form.control}
        hint="Added to each reading so it matches the normal pool’s datum. It can be negative."
        label="Offset (optional)"
        name="datumOffsetFt"
      />
    </ScrollBody>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl }
})

import type { ApiSchemas } from '@/types/api'
import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { FigureRow } from '@components/FigureRow'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { Banner } from '@components/States/Banner'
import { formatFeet } from '@domain/formatting/formatLevel'
import { DepthLegend } from '@features/DepthChart/DepthLegend'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { formatAge } from '@utils/formatAge'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactNode } from 'react'
import { RequestBanner } from '../Form/RequestBanner'
import { CurationMap } from '../Map/CurationMap'
import { MapPanel } from '../Map/MapPanel'
import { useCuratedLake, useCurationMutation } from '../useCuratedLake'

type DepthChartReviewProps = { chart: ApiSchemas['DepthChart'] }

export function DepthChartReview({ chart }: DepthChartReviewProps): ReactNode {
  const { api } = useDependencies()
  const { curation, path } = useCuratedLake()
  const now = useNow()
  const [isPromptOpen, setIsPromptOpen] = useState(false)
  const {
    error,
    isPending,
    mutate: setPublished
  } = useCurationMutation(
    (isPublished: boolean) =>
      api.PATCH('/v1/moderation/lakes/{lake_id}/bathymetry', { body: { isPublished }, params: { path } }),
    chart.isPublished ? 'Chart withdrawn' : 'Chart published'
  )

  function withdrawChart(): void {
    setIsPromptOpen(false)
    setPublished(false)
  }

  return (
    <MapPanel
      footer={
        <>
          <RequestBanner error={error} />
          {chart.isPublished ? (
            <Button
              icon={EyeOff}
              isLoading={isPending}
              label="Withdraw"
              onPress={() => setIsPromptOpen(true)}
              variant="secondary"
            />
          ) : (
            <Button icon={Eye} isLoading={isPending} label="Republish" onPress={() => setPublished(true)} />
          )}
          {isPromptOpen && (
            <ConfirmSheet
              confirmLabel="Withdraw chart"
              message="Boaters will see no depths on this lake until you republish it, even after a new import."
              onCancel={() => setIsPromptOpen(false)}
              onConfirm={withdrawChart}
              title="Withdraw this chart?"
            />
          )}
        </>
      }
      map={<CurationMap markers={[]} testID="depth-chart-map" />}
    >
      {chart.isPublished && !curation.supported && (
        <Banner icon={EyeOff} title="Hidden until the lake is supported" tone="info" />
      )}
      <DepthLegend chart={chart} />
      <FigureRow
        figures={[
          { label: 'deepest', value: formatFeet(chart.maxDepthFt) },
          { label: 'surveyed', value: `${Math.floor(chart.surveyedFraction * 100)}%` },
          {
            label: 'reference level',
            value: chart.referenceLevelFt === null ? 'Not set' : formatFeet(chart.referenceLevelFt)
          }
        ]}
      />
      <AppText color="textMuted" variant="caption">
        {chart.source} · v{chart.version} · imported {formatAge(chart.importedAt, now)}
      </AppText>
    </MapPanel>
  )
}

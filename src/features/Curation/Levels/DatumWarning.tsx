import { Banner } from '@components/States/Banner'
import { isDatumMismatchLikely } from '@domain/curation/LakeCuration'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useCuratedLake } from '../useCuratedLake'

type DatumWarningProps = { advice: string; levelFt: number | undefined }

export function DatumWarning({ advice, levelFt }: DatumWarningProps): ReactNode {
  const { curation } = useCuratedLake()
  if (levelFt === undefined || !isDatumMismatchLikely(levelFt, curation)) {
    return null
  }

  return <Banner description={advice} icon={TriangleAlert} title="That’s a long way from normal pool" tone="warning" />
}

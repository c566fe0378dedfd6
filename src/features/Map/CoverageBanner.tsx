import { Banner } from '@components/States/Banner'
import type { Bounds } from '@domain/entities/Position'
import type { ReactNode } from 'react'
import { useCoverageNotices } from './Notices/useCoverageNotices'

type CoverageBannerProps = { bounds: Bounds }

/** Says so whenever the hazards inside `bounds` may be out of date or missing. */
export function CoverageBanner({ bounds }: CoverageBannerProps): ReactNode {
  return useCoverageNotices(bounds).map(notice => <Banner key={notice.title} {...notice} />)
}

import { FigureRow } from '@components/FigureRow'
import type { LocalHazard } from '@domain/entities/Hazard'
import { useNow } from '@hooks/useNow'
import { formatShortAge } from '@utils/formatAge'
import type { ReactNode } from 'react'

type HazardCountsProps = { hazard: LocalHazard }

export function HazardCounts({ hazard }: HazardCountsProps): ReactNode {
  const now = useNow()

  return (
    <FigureRow
      figures={[
        { label: 'confirmed', value: hazard.confirmCount },
        { label: 'said gone', value: hazard.goneCount },
        hazard.lastConfirmedAt
          ? { label: 'since last confirm', value: formatShortAge(hazard.lastConfirmedAt, now) }
          : { label: hazard.source ? 'since added' : 'since reported', value: formatShortAge(hazard.observedAt, now) }
      ]}
    />
  )
}

import type { MapMarker } from '@/types/map'
import type { LocalHazard } from '@domain/entities/Hazard'
import { useLakeBoundaryLoader } from '@features/Lakes/hooks/useLakeBoundaryLoader'
import { LakeMap, type LakeMapProps } from '@features/Map/LakeMap'
import { buildSelectedHazardMarker } from '@features/Map/markers'
import type { ReactNode } from 'react'

const HAZARD_ZOOM = 15.5

type HazardLocationMapProps = Pick<LakeMapProps, 'hasDepthNotice' | 'isInteractive' | 'padding'> & {
  hazard: LocalHazard
  lakeId: string | undefined
  otherMarkers?: MapMarker[]
}

export function HazardLocationMap({
  hazard,
  lakeId,
  otherMarkers = [],
  ...mapProps
}: HazardLocationMapProps): ReactNode {
  useLakeBoundaryLoader(lakeId)
  const marker = buildSelectedHazardMarker(hazard)

  return (
    <LakeMap
      initialCamera={{ center: marker.position, zoom: HAZARD_ZOOM }}
      key={`${hazard.lat},${hazard.lng}`}
      markers={[...otherMarkers, marker]}
      testID="hazard-location-map"
      {...mapProps}
    />
  )
}

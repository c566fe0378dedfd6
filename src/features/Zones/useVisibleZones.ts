import { useVisibleLake } from '@features/Map/hooks/useVisibleLake'
import { useSetting } from '@hooks/useSetting'
import { useZones, type LakeZones } from './useZones'

/** The chosen lake's zones, while the lake is in view and the layer is on. */
export function useVisibleZones(): LakeZones {
  const lake = useVisibleLake()
  const areZonesShown = useSetting('areZonesShown')

  return useZones(areZonesShown ? lake : undefined)
}

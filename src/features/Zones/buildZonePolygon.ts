import type { MapPolygon } from '@/types/map'
import type { Theme } from '@constants/theme'
import type { FishingZone } from '@domain/entities/Fishing'

const FILL_ALPHA_HEX = '38'

export function buildZonePolygon({ id, polygon }: FishingZone, { colors }: Theme): MapPolygon {
  return { fillColor: colors.mapZone + FILL_ALPHA_HEX, geometry: polygon, id, strokeColor: colors.mapZone }
}

import type { MapPolygon } from '@/types/map'
import type { FishingZone } from '@domain/entities/Fishing'

const FILL_ALPHA_HEX = '38'

export function buildZonePolygon({ id, polygon }: Pick<FishingZone, 'id' | 'polygon'>, color: string): MapPolygon {
  return { fillColor: color + FILL_ALPHA_HEX, geometry: polygon, id, strokeColor: color }
}

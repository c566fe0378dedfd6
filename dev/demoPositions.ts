import type { Position } from '@domain/entities/Position'

export const HERON_RESERVOIR_POSITION: Position = { lat: 32.8085, lng: -101.5867 }

/** Loon Pond has no demo hazards. */
export const LOON_POND_POSITION: Position = { lat: 33.05, lng: -101.3 }

export const LAND_POSITION: Position = { lat: 32.95, lng: -101.8 }

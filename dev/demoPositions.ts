import type { Position } from '@domain/entities/Position'

export const HERON_RESERVOIR_POSITION: Position = { lat: 32.8085, lng: -101.5867 }

/** Loon Pond has no demo hazards. */
export const LOON_POND_POSITION: Position = { lat: 33.05, lng: -101.3 }

export const LAND_POSITION: Position = { lat: 32.95, lng: -101.8 }

/** Osprey Lake's gauge is stale. */
export const OSPREY_LAKE_POSITION: Position = { lat: 32.801, lng: -101.54 }

/** Kingfisher Lake is unsupported, and has no gauge and no marinas. */
export const KINGFISHER_LAKE_POSITION: Position = { lat: 32.9, lng: -101.42 }

/** Pelican Reservoir has one marina, with one fuel price. */
export const PELICAN_RESERVOIR_POSITION: Position = { lat: 32.84, lng: -101.26 }

import type { MapMarker } from '@/types/map'
import {
  getClusterMarkerImage,
  getHazardMarkerImage,
  STALE_USER_MARKER_IMAGE,
  USER_MARKER_IMAGE
} from '@constants/markerImages'
import { getHazardAppearance, type LocalHazard } from '@domain/entities/Hazard'
import type { HazardCluster } from '@domain/entities/HazardCluster'
import type { Position } from '@domain/entities/Position'
import { formatHazardStatus, HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'

// The user's dot is below the pins, so it never hides a hazard or takes its tap.
export const MARKER_Z_INDEX = { active: 3, cluster: 4, gone: 2, pending: 5, selected: 6, user: 1 }

export function buildHazardMarker(hazard: LocalHazard): MapMarker {
  const appearance = getHazardAppearance(hazard)

  return {
    accessibilityLabel: `${HAZARD_TYPE_NAMES[hazard.type]} pin, ${formatHazardStatus(hazard)}`,
    id: hazard.id,
    image: getHazardMarkerImage(hazard.type, appearance),
    position: { lat: hazard.lat, lng: hazard.lng },
    zIndex: MARKER_Z_INDEX[appearance]
  }
}

/** The marker has the id of the cluster's seed. */
export function buildClusterMarker({ hazards, seed }: HazardCluster): MapMarker {
  if (hazards.length === 1) {
    return buildHazardMarker(seed)
  }

  return {
    ...buildHazardMarker(seed),
    accessibilityLabel: `Group of ${hazards.length} hazards`,
    image: getClusterMarkerImage(hazards.length),
    zIndex: MARKER_Z_INDEX.cluster
  }
}

export function buildUserMarker(position: Position, isStale: boolean): MapMarker {
  return {
    accessibilityLabel: isStale ? 'Your last known position' : 'Your position',
    id: 'user',
    image: isStale ? STALE_USER_MARKER_IMAGE : USER_MARKER_IMAGE,
    position,
    zIndex: MARKER_Z_INDEX.user
  }
}

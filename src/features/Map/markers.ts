import type { MapMarker } from '@/types/map'
import {
  DEPTH_POINT_MARKER_IMAGE,
  getClusterMarkerImage,
  getHazardMarkerImage,
  getSelectedHazardMarkerImage,
  MARINA_MARKER_IMAGE,
  STALE_USER_MARKER_IMAGE,
  USER_MARKER_IMAGE
} from '@constants/markerImages'
import { getHazardAppearance, type LocalHazard } from '@domain/entities/Hazard'
import type { HazardCluster } from '@domain/entities/HazardCluster'
import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { LocalMarina } from '@domain/entities/Marina'
import type { Position } from '@domain/entities/Position'
import { formatHazardStatus, HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'

// The user's dot and marinas are below the hazards, so they never hide one or take its tap.
export const MARKER_Z_INDEX = {
  active: 4,
  cluster: 5,
  depthPoint: 0,
  draft: 3,
  gone: 3,
  marina: 2,
  pending: 6,
  selected: 7,
  user: 1
}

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

export function buildSelectedHazardMarker(hazard: LocalHazard): MapMarker {
  return {
    ...buildHazardMarker(hazard),
    image: getSelectedHazardMarkerImage(hazard.type, getHazardAppearance(hazard)),
    zIndex: MARKER_Z_INDEX.selected
  }
}

export function buildDraftMarker({ id, values }: HazardDraft): MapMarker {
  return {
    accessibilityLabel: 'Your mark',
    id: `draft:${id}`,
    image: getSelectedHazardMarkerImage(null, 'active'),
    position: values.position,
    zIndex: MARKER_Z_INDEX.draft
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

export function buildMarinaMarker({ id, lat, lng, name }: Pick<LocalMarina, 'id' | 'lat' | 'lng' | 'name'>): MapMarker {
  return {
    accessibilityLabel: `Marina pin, ${name}`,
    id,
    image: MARINA_MARKER_IMAGE,
    position: { lat, lng },
    zIndex: MARKER_Z_INDEX.marina
  }
}

export function buildDepthPointMarker(position: Position): MapMarker {
  return {
    accessibilityLabel: 'Position of the depth shown',
    id: 'depthPoint',
    image: DEPTH_POINT_MARKER_IMAGE,
    position,
    zIndex: MARKER_Z_INDEX.depthPoint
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

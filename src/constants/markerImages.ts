import type { MarkerImage } from '@/types/map'
import cluster2 from '@assets/markers/cluster-2.png'
import cluster3 from '@assets/markers/cluster-3.png'
import cluster4 from '@assets/markers/cluster-4.png'
import cluster5 from '@assets/markers/cluster-5.png'
import cluster6 from '@assets/markers/cluster-6.png'
import cluster7 from '@assets/markers/cluster-7.png'
import cluster8 from '@assets/markers/cluster-8.png'
import cluster9 from '@assets/markers/cluster-9.png'
import cluster10 from '@assets/markers/cluster-10.png'
import cluster20 from '@assets/markers/cluster-20.png'
import cluster50 from '@assets/markers/cluster-50.png'
import cluster100 from '@assets/markers/cluster-100.png'
import cluster500 from '@assets/markers/cluster-500.png'
import cluster1k from '@assets/markers/cluster-1k.png'
import debrisActive from '@assets/markers/debris-active.png'
import debrisActiveSelected from '@assets/markers/debris-active-selected.png'
import debrisGone from '@assets/markers/debris-gone.png'
import debrisGoneSelected from '@assets/markers/debris-gone-selected.png'
import debrisPending from '@assets/markers/debris-pending.png'
import debrisPendingSelected from '@assets/markers/debris-pending-selected.png'
import depthPoint from '@assets/markers/depth-point.png'
import marina from '@assets/markers/marina.png'
import otherActive from '@assets/markers/other-active.png'
import otherActiveSelected from '@assets/markers/other-active-selected.png'
import otherGone from '@assets/markers/other-gone.png'
import otherGoneSelected from '@assets/markers/other-gone-selected.png'
import otherPending from '@assets/markers/other-pending.png'
import otherPendingSelected from '@assets/markers/other-pending-selected.png'
import rockActive from '@assets/markers/rock-active.png'
import rockActiveSelected from '@assets/markers/rock-active-selected.png'
import rockGone from '@assets/markers/rock-gone.png'
import rockGoneSelected from '@assets/markers/rock-gone-selected.png'
import rockPending from '@assets/markers/rock-pending.png'
import rockPendingSelected from '@assets/markers/rock-pending-selected.png'
import shallowActive from '@assets/markers/shallow-active.png'
import shallowActiveSelected from '@assets/markers/shallow-active-selected.png'
import shallowGone from '@assets/markers/shallow-gone.png'
import shallowGoneSelected from '@assets/markers/shallow-gone-selected.png'
import shallowPending from '@assets/markers/shallow-pending.png'
import shallowPendingSelected from '@assets/markers/shallow-pending-selected.png'
import stumpActive from '@assets/markers/stump-active.png'
import stumpActiveSelected from '@assets/markers/stump-active-selected.png'
import stumpGone from '@assets/markers/stump-gone.png'
import stumpGoneSelected from '@assets/markers/stump-gone-selected.png'
import stumpPending from '@assets/markers/stump-pending.png'
import stumpPendingSelected from '@assets/markers/stump-pending-selected.png'
import untypedSelected from '@assets/markers/untyped-selected.png'
import user from '@assets/markers/user.png'
import userStale from '@assets/markers/user-stale.png'
import vertex from '@assets/markers/vertex.png'
import vertexSelected from '@assets/markers/vertex-selected.png'
import type { HazardAppearance, HazardType } from '@domain/entities/Hazard'
import mapValues from 'lodash/mapValues'
import type { ImageRequireSource } from 'react-native'
import { MARKER_SIZE } from './markerSizes'

type HazardTable<Value> = Record<HazardType, Record<HazardAppearance, Value>>

const HAZARD_IMAGES = buildHazardImages(MARKER_SIZE.hazard, {
  debris: { active: debrisActive, gone: debrisGone, pending: debrisPending },
  other: { active: otherActive, gone: otherGone, pending: otherPending },
  rock: { active: rockActive, gone: rockGone, pending: rockPending },
  shallow: { active: shallowActive, gone: shallowGone, pending: shallowPending },
  stump: { active: stumpActive, gone: stumpGone, pending: stumpPending }
})

const SELECTED_HAZARD_IMAGES = buildHazardImages(MARKER_SIZE.selectedHazard, {
  debris: { active: debrisActiveSelected, gone: debrisGoneSelected, pending: debrisPendingSelected },
  other: { active: otherActiveSelected, gone: otherGoneSelected, pending: otherPendingSelected },
  rock: { active: rockActiveSelected, gone: rockGoneSelected, pending: rockPendingSelected },
  shallow: { active: shallowActiveSelected, gone: shallowGoneSelected, pending: shallowPendingSelected },
  stump: { active: stumpActiveSelected, gone: stumpGoneSelected, pending: stumpPendingSelected }
})

const UNTYPED_HAZARD_IMAGE: MarkerImage = { size: MARKER_SIZE.selectedHazard, source: untypedSelected }

const SMALLEST_CLUSTER_IMAGE: MarkerImage = { size: MARKER_SIZE.cluster, source: cluster2 }

/** Sorted by descending `minCount`. */
const CLUSTER_BUCKETS = [
  { minCount: 1000, source: cluster1k },
  { minCount: 500, source: cluster500 },
  { minCount: 100, source: cluster100 },
  { minCount: 50, source: cluster50 },
  { minCount: 20, source: cluster20 },
  { minCount: 10, source: cluster10 },
  { minCount: 9, source: cluster9 },
  { minCount: 8, source: cluster8 },
  { minCount: 7, source: cluster7 },
  { minCount: 6, source: cluster6 },
  { minCount: 5, source: cluster5 },
  { minCount: 4, source: cluster4 },
  { minCount: 3, source: cluster3 }
].map(({ minCount, source }) => ({ image: { size: MARKER_SIZE.cluster, source }, minCount }))

export const MARINA_MARKER_IMAGE: MarkerImage = { size: MARKER_SIZE.marina, source: marina }

export const DEPTH_POINT_MARKER_IMAGE: MarkerImage = { size: MARKER_SIZE.depthPoint, source: depthPoint }

export const USER_MARKER_IMAGE: MarkerImage = { size: MARKER_SIZE.user, source: user }

export const STALE_USER_MARKER_IMAGE: MarkerImage = { size: MARKER_SIZE.user, source: userStale }

export const VERTEX_MARKER_IMAGE: MarkerImage = { size: MARKER_SIZE.vertex, source: vertex }

export const SELECTED_VERTEX_MARKER_IMAGE: MarkerImage = { size: MARKER_SIZE.vertex, source: vertexSelected }

export function getHazardMarkerImage(type: HazardType, appearance: HazardAppearance): MarkerImage {
  return HAZARD_IMAGES[type][appearance]
}

/** A null `type` is a report whose type is not chosen yet. */
export function getSelectedHazardMarkerImage(type: HazardType | null, appearance: HazardAppearance): MarkerImage {
  return type === null ? UNTYPED_HAZARD_IMAGE : SELECTED_HAZARD_IMAGES[type][appearance]
}

/** The label is exact for a `count` of 2 to 9, then 10+, 20+, 50+, 100+, 500+ or 1k+. */
export function getClusterMarkerImage(count: number): MarkerImage {
  return CLUSTER_BUCKETS.find(bucket => count >= bucket.minCount)?.image ?? SMALLEST_CLUSTER_IMAGE
}

function buildHazardImages(size: number, sources: HazardTable<ImageRequireSource>): HazardTable<MarkerImage> {
  return mapValues(sources, sourceByAppearance => mapValues(sourceByAppearance, source => ({ size, source })))
}

export const MIN_MAP_ZOOM = 3

export const MAX_MAP_ZOOM = 19

export const UNITED_STATES_CAMERA = { center: { lat: 39, lng: -96 }, zoom: MIN_MAP_ZOOM }

/**
 * Markers are drawn above every overlay. Water is below 0 because iOS resets a tile overlay to 0 when it applies
 * `urlTemplate` after `zIndex`.
 */
export const OVERLAY_Z_INDEX = { accuracyCircle: 5, depthChart: 1, polygon: 3, polyline: 4, radar: 2, water: -1 }

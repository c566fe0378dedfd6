export const MIN_MAP_ZOOM = 3

export const MAX_MAP_ZOOM = 19

export type Position = { lat: number; lng: number }

export type Bounds = { east: number; north: number; south: number; west: number }

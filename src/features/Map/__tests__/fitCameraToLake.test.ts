import type { MapCamera } from '@/types/map'
import { getDegreesPerPoint } from '@domain/entities/MapCamera'
import { fitCameraToLake } from '../fitCameraToLake'

const BOUNDS = { east: -68.89, north: 45.2, south: 45, west: -68.91 }
const SIZE = { height: 400, width: 390 }

function getScreenY(lat: number, { center, zoom }: MapCamera): number {
  return SIZE.height / 2 - (lat - center.lat) / getDegreesPerPoint(zoom, center.lat).lat
}

it('keeps the north shore below the top inset', () => {
  const camera = fitCameraToLake(BOUNDS, SIZE, { bottom: 0, top: 100 })

  expect(getScreenY(BOUNDS.north, camera)).toBeGreaterThan(100)
})

it('keeps the south shore above the bottom inset', () => {
  const camera = fitCameraToLake(BOUNDS, SIZE, { bottom: 80, top: 48 })

  expect(getScreenY(BOUNDS.south, camera)).toBeLessThan(320)
})

it('returns a zoom when the insets cover the whole map', () => {
  expect(fitCameraToLake(BOUNDS, SIZE, { bottom: 300, top: 300 }).zoom).not.toBeNaN()
})

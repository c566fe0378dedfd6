import type { ApiSchemas } from '@/types/api'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import CheapRuler from 'cheap-ruler'
import deburr from 'lodash/deburr'
import { doBoundsIntersect, type Bounds, type Position } from './Position'

/** Without `tilePackSizeMb`, which a lake in the stored catalog can lack. */
export type Lake = Omit<ApiSchemas['Lake'], 'tilePackSizeMb'>

export type LakeBoundary = ApiSchemas['LakeBoundary']

/** Largest first. */
export function findLakesInBounds(lakes: Lake[], bounds: Bounds): Lake[] {
  return lakes.filter(lake => doBoundsIntersect(lake.bounds, bounds)).sort(compareAreasDescending)
}

/** The offline search: largest first, the lakes whose name contains each word of `searchText`. */
export function filterLakesByName(lakes: Lake[], searchText: string): Lake[] {
  const words = normalizeName(searchText).split(/\s+/)
  const hasEveryWord = (name: string): boolean => words.every(word => name.includes(word))

  return lakes.filter(lake => hasEveryWord(normalizeName(lake.name))).sort(compareAreasDescending)
}

/** Zero on the water; otherwise the distance to the nearest shoreline, island shorelines included. */
export function getDistanceToWaterMeters({ geometry }: LakeBoundary, { lat, lng }: Position): number {
  if (booleanPointInPolygon([lng, lat], geometry)) {
    return 0
  }

  const ruler = new CheapRuler(lat, 'meters')
  const ringDistancesMeters = geometry.coordinates.flat().map(ring => {
    const line = ring.map(([vertexLng = NaN, vertexLat = NaN]): [number, number] => [vertexLng, vertexLat])

    return ruler.distance([lng, lat], ruler.pointOnLine(line, [lng, lat]).point)
  })

  return Math.min(...ringDistancesMeters)
}

function compareAreasDescending(first: Lake, second: Lake): number {
  return second.areaAcres - first.areaAcres
}

function normalizeName(name: string): string {
  return deburr(name).toLowerCase().replace(/['’.]/g, '')
}

import type { ApiSchemas } from '@/types/api'
import { getDegreesPerPoint } from '@domain/entities/MapCamera'
import { getDistanceMeters, type Position } from '@domain/entities/Position'

type Polygon = ApiSchemas['FishingZone']['polygon']

type Edge = { end: Position; start: Position }

const HIT_RADIUS_POINTS = 24

/** Leaves out the vertex that closes the ring. */
export function listVertices({ coordinates: [ring = []] }: Polygon): Position[] {
  return ring.slice(0, -1).map(([lng = NaN, lat = NaN]) => ({ lat, lng }))
}

export function closeRing(vertices: Position[]): Position[] {
  return [...vertices, ...vertices.slice(0, 1)]
}

export function convertToPolygon(vertices: Position[]): Polygon {
  return { coordinates: [closeRing(vertices).map(({ lat, lng }) => [lng, lat])], type: 'Polygon' }
}

/** Inserts `position` into the edge where it lengthens the outline least. */
export function insertVertex(vertices: Position[], position: Position): Position[] {
  const addedLengthsMeters = listEdges(vertices).map(
    ({ end, start }) =>
      getDistanceMeters(start, position) + getDistanceMeters(position, end) - getDistanceMeters(start, end)
  )
  const index = addedLengthsMeters.lastIndexOf(Math.min(...addedLengthsMeters)) + 1

  return [...vertices.slice(0, index), position, ...vertices.slice(index)]
}

/** The index of the nearest vertex within a touch target of `position` on a map at `zoom`, or null. */
export function findVertexIndex(vertices: Position[], position: Position, zoom: number): number | null {
  const degreesPerPoint = getDegreesPerPoint(zoom, position.lat)
  const distancesPoints = vertices.map(({ lat, lng }) =>
    Math.hypot((lat - position.lat) / degreesPerPoint.lat, (lng - position.lng) / degreesPerPoint.lng)
  )
  const minDistancePoints = Math.min(...distancesPoints)

  return minDistancePoints <= HIT_RADIUS_POINTS ? distancesPoints.indexOf(minDistancePoints) : null
}

export function isSelfIntersecting(vertices: Position[]): boolean {
  const edges = listEdges(vertices)

  return edges.some(edge => edges.some(other => doesStraddle(edge, other) && doesStraddle(other, edge)))
}

function listEdges(vertices: Position[]): Edge[] {
  return vertices.map((start, index) => ({ end: vertices[(index + 1) % vertices.length] ?? start, start }))
}

/** Whether the ends of `edge` are strictly on opposite sides of the line through `line`. */
function doesStraddle(edge: Edge, line: Edge): boolean {
  return getCrossProduct(line, edge.start) * getCrossProduct(line, edge.end) < 0
}

function getCrossProduct({ end, start }: Edge, { lat, lng }: Position): number {
  return (end.lng - start.lng) * (lat - start.lat) - (end.lat - start.lat) * (lng - start.lng)
}

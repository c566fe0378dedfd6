import type { LakeBoundary } from '@domain/entities/Lake'
import { getCameraForBounds, getDegreesPerPoint } from '@domain/entities/MapCamera'
import { listPolygonParts } from '@domain/entities/MapPolygon'
import { expandBounds, getEnclosingBounds, type Position } from '@domain/entities/Position'

const MARGIN_RATIO = 0.07
const STEPS_PER_POINT = 2

/** The SVG path of the shoreline, fitted to a square of `size` points. Vertices that coincide at that size are merged. */
export function buildOutlinePath({ geometry }: LakeBoundary, size: number): string {
  const rings = listPolygonParts(geometry).flat()
  const bounds = expandBounds(getEnclosingBounds(rings.flat()), MARGIN_RATIO)
  const { center, zoom } = getCameraForBounds(bounds, { height: size, width: size })
  const degreesPerPoint = getDegreesPerPoint(zoom, center.lat)

  function formatVertex({ lat, lng }: Position): string {
    return [(lng - center.lng) / degreesPerPoint.lng, (center.lat - lat) / degreesPerPoint.lat]
      .map(offset => Math.round((size / 2 + offset) * STEPS_PER_POINT) / STEPS_PER_POINT)
      .join()
  }

  return rings
    .map(ring => ring.map(formatVertex).filter((vertex, index, vertices) => vertex !== vertices[index - 1]))
    .map(vertices => `M${vertices.join('L')}Z`)
    .join('')
}

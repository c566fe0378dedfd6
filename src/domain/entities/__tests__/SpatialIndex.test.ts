import { offsetPosition } from '@domain/__tests__/builders'
import fc from 'fast-check'
import sortBy from 'lodash/sortBy'
import { doBoundsIntersect, getBoundsAround, getDistanceMeters, getEnclosingBounds, type Position } from '../Position'
import { createSpatialIndex, findIndexesInBounds, findIndexesInRadius, findNearestIndexes } from '../SpatialIndex'

const RUN_PARAMETERS = { numRuns: 200, seed: 20_270_109 }

const centers = fc.record({ lat: fc.integer({ max: 84, min: -84 }), lng: fc.integer({ max: 179, min: -179 }) })
const offsetMeters = fc.integer({ max: 6000, min: -6000 })
const offsets = fc.array(fc.record({ eastMeters: offsetMeters, northMeters: offsetMeters }), {
  maxLength: 200,
  size: 'max'
})
const samples = fc.tuple(centers, offsets).map(([center, positionOffsets]) => ({
  center,
  positions: positionOffsets.map(offset => offsetPosition(offset, center))
}))

function scanIndexes(positions: Position[], isMatch: (position: Position) => boolean): number[] {
  return positions.flatMap((position, index) => (isMatch(position) ? [index] : []))
}

it.each([300, 3000, 100_000])('finds what a linear scan finds in bounds of %i m around a center', radiusMeters => {
  const property = fc.property(samples, ({ center, positions }) => {
    const bounds = getBoundsAround(center, radiusMeters)

    expect(sortBy(findIndexesInBounds(createSpatialIndex(positions), bounds))).toEqual(
      scanIndexes(positions, position => doBoundsIntersect(bounds, getEnclosingBounds([position])))
    )
  })

  fc.assert(property, RUN_PARAMETERS)
})

it('finds what a linear scan finds within a great-circle distance', () => {
  const property = fc.property(samples, ({ center, positions }) => {
    expect(sortBy(findIndexesInRadius(createSpatialIndex(positions), center, 5000))).toEqual(
      scanIndexes(positions, position => getDistanceMeters(center, position) <= 5000)
    )
  })

  fc.assert(property, RUN_PARAMETERS)
})

it('finds the nearest positions that a full sort finds', () => {
  const property = fc.property(samples, ({ center, positions }) => {
    const distancesMeters = positions.map(position => getDistanceMeters(center, position))

    const indexes = findNearestIndexes(createSpatialIndex(positions), center, { limit: 8, maxRadiusMeters: 5000 })

    expect(indexes.map(index => distancesMeters[index])).toEqual(
      sortBy(distancesMeters.filter(distanceMeters => distanceMeters <= 5000)).slice(0, 8)
    )
  })

  fc.assert(property, RUN_PARAMETERS)
})

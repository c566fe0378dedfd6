import { getDegreesPerPoint } from '@domain/entities/MapCamera'
import { verticesSchema } from '../zoneForm'
import { convertToPolygon, findVertexIndex, insertVertex, listVertices } from '../zoneOutline'

const SOUTHWEST = { lat: 33, lng: -101.01 }
const SOUTHEAST = { lat: 33, lng: -101 }
const NORTHEAST = { lat: 33.01, lng: -101 }
const NORTHWEST = { lat: 33.01, lng: -101.01 }
const SQUARE = [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST]

describe('verticesSchema', () => {
  it('accepts a concave outline', () => {
    expect(verticesSchema.safeParse([...SQUARE, { lat: 33.005, lng: -101.003 }]).success).toBe(true)
  })

  it.each([
    ['two vertices', [SOUTHWEST, SOUTHEAST], 'at least 3'],
    ['crossing edges', [SOUTHWEST, NORTHEAST, SOUTHEAST, NORTHWEST], 'crosses itself'],
    ['a closing edge that crosses another', [SOUTHWEST, SOUTHEAST, NORTHWEST, NORTHEAST], 'crosses itself']
  ])('rejects %s', (_description, vertices, expectedText) => {
    expect(verticesSchema.safeParse(vertices).error?.message).toContain(expectedText)
  })
})

describe('listVertices', () => {
  it('inverts convertToPolygon', () => {
    expect(listVertices(convertToPolygon(SQUARE))).toEqual(SQUARE)
  })
})

describe('insertVertex', () => {
  it('splits the nearest edge', () => {
    const south = { lat: 32.999, lng: -101.005 }

    expect(insertVertex(SQUARE, south)).toEqual([SOUTHWEST, south, SOUTHEAST, NORTHEAST, NORTHWEST])
  })
})

describe('findVertexIndex', () => {
  it.each([
    [23, 2],
    [25, null]
  ])('at %d points from a vertex returns %j', (distancePoints, expectedIndex) => {
    const lng = NORTHEAST.lng + distancePoints * getDegreesPerPoint(15, NORTHEAST.lat).lng

    expect(findVertexIndex(SQUARE, { ...NORTHEAST, lng }, 15)).toBe(expectedIndex)
  })
})

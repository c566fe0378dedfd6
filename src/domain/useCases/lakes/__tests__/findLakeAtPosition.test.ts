import { listGridCells } from '@domain/entities/GridCell'
import { getBoundsAround } from '@domain/entities/Position'
import { createLakeStore } from '@stores/lakeStore'
import { createMemoryStorage } from '../../../../../dev/fakes/createMemoryStorage'
import { buildBoundary, buildLake, buildSquareRing, offsetPosition, ORIGIN } from '../../../__tests__/builders'
import { findLakeAtPosition } from '../findLakeAtPosition'

const ALL_CELL_IDS = listGridCells(getBoundsAround(ORIGIN, 5000)).map(cell => cell.id)
const RINGS_WITH_ISLAND = [buildSquareRing(ORIGIN, 1000), buildSquareRing(ORIGIN, 500)]

function buildDependencies({ boundary = buildBoundary(), cellIds = ALL_CELL_IDS } = {}) {
  const lakeRepository = createLakeStore(createMemoryStorage(), jest.fn())
  lakeRepository.saveLakes([buildLake()], cellIds)
  lakeRepository.saveBoundary('lake-1', boundary)

  return { lakeRepository }
}

describe('findLakeAtPosition', () => {
  it.each([
    [0, 'water'],
    [1198, 'water'],
    [1205, 'land']
  ])('classifies a point %i m north of the center of a 2 km lake as %s', (northMeters, expectedStatus) => {
    expect(findLakeAtPosition(buildDependencies(), offsetPosition({ northMeters })).status).toBe(expectedStatus)
  })

  it.each([
    [310, 'water'],
    [290, 'land']
  ])('classifies a point %i m north of the center of a 1 km island as %s', (northMeters, expectedStatus) => {
    const dependencies = buildDependencies({ boundary: buildBoundary({ rings: RINGS_WITH_ISLAND }) })

    expect(findLakeAtPosition(dependencies, offsetPosition({ northMeters })).status).toBe(expectedStatus)
  })

  it('adds the simplification tolerance to the 200 m', () => {
    const boundary = buildBoundary({ rings: RINGS_WITH_ISLAND, toleranceMeters: 20 })

    expect(findLakeAtPosition(buildDependencies({ boundary }), offsetPosition({ northMeters: 290 })).status).toBe(
      'water'
    )
  })

  it('prefers the containing lake to a larger lake nearby', () => {
    const dependencies = buildDependencies()
    const centroid = offsetPosition({ northMeters: 2050 })
    dependencies.lakeRepository.saveLakes([buildLake({ areaAcres: 1, centroid, id: 'lake-2' })])
    dependencies.lakeRepository.saveBoundary('lake-2', buildBoundary({ rings: [buildSquareRing(centroid, 1000)] }))

    expect(findLakeAtPosition(dependencies, offsetPosition({ northMeters: 1060 }))).toMatchObject({
      lake: { id: 'lake-2' }
    })
  })

  it('is unknown in an area whose lakes were never loaded', () => {
    const position = offsetPosition({ northMeters: 3000 })

    expect(findLakeAtPosition(buildDependencies({ cellIds: [] }), position).status).toBe('unknown')
  })

  it('is unknown on a lake whose boundary is not stored', () => {
    const dependencies = buildDependencies()
    const centroid = offsetPosition({ northMeters: 3000 })
    dependencies.lakeRepository.saveLakes([buildLake({ centroid, id: 'lake-2' })])

    expect(findLakeAtPosition(dependencies, centroid).status).toBe('unknown')
  })
})

import { buildHazard, buildHazardFields, offsetPosition, ORIGIN } from '../../__tests__/builders'
import { countNearbyHazards, createHazardIndex, findDuplicateHazard, findNearbyHazards } from '../HazardIndex'

describe('findNearbyHazards', () => {
  it('sorts by great-circle distance, not by degrees', () => {
    const hazardIndex = createHazardIndex([
      buildHazard({ id: 'north', ...offsetPosition({ northMeters: 1000 }) }),
      buildHazard({ id: 'east', ...offsetPosition({ eastMeters: 900 }) })
    ])

    expect(findNearbyHazards(hazardIndex, ORIGIN, 10)).toMatchObject([{ id: 'east' }, { id: 'north' }])
  })

  it.each([
    [4999, 1],
    [5001, 0]
  ])('for a hazard at %i m returns %i hazards', (northMeters, expectedCount) => {
    const hazardIndex = createHazardIndex([buildHazard(offsetPosition({ northMeters }))])

    expect(findNearbyHazards(hazardIndex, ORIGIN, 10)).toHaveLength(expectedCount)
  })

  it('keeps the nearest hazards when there are more than the limit', () => {
    const hazardIndex = createHazardIndex([
      buildHazard({ id: 'far', ...offsetPosition({ northMeters: 200 }) }),
      buildHazard({ id: 'near', ...offsetPosition({ northMeters: 100 }) })
    ])

    expect(findNearbyHazards(hazardIndex, ORIGIN, 1)).toMatchObject([{ id: 'near' }])
  })

  it('returns nothing from an empty index', () => {
    expect(findNearbyHazards(createHazardIndex([]), ORIGIN, 10)).toEqual([])
  })
})

describe('countNearbyHazards', () => {
  it.each([
    [{ eastMeters: 4999 }, 1],
    [{ northMeters: -4999 }, 1],
    [{ eastMeters: 4000, northMeters: 4000 }, 0]
  ])('counts a hazard at %j as %i', (offset, expectedCount) => {
    expect(countNearbyHazards(createHazardIndex([buildHazard(offsetPosition(offset))]), ORIGIN)).toBe(expectedCount)
  })
})

describe('findDuplicateHazard', () => {
  it('finds an active hazard of the same type within 25 m', () => {
    const hazard = buildHazard(offsetPosition({ northMeters: 24.9 }))

    expect(findDuplicateHazard(createHazardIndex([hazard]), buildHazardFields())).toBe(hazard)
  })

  it.each([
    ['beyond 25 m', buildHazard(offsetPosition({ northMeters: 25.1 }))],
    ['of another type', buildHazard({ type: 'stump' })],
    ['that is gone', buildHazard({ status: 'gone' })]
  ])('ignores a hazard %s', (_description, hazard) => {
    expect(findDuplicateHazard(createHazardIndex([hazard]), buildHazardFields())).toBeUndefined()
  })
})

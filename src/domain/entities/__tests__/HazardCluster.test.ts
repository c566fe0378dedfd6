import range from 'lodash/range'
import { buildHazard, offsetPosition, ORIGIN } from '../../__tests__/builders'
import { clusterHazards, MAX_CLUSTER_COUNT } from '../HazardCluster'
import { createHazardIndex } from '../HazardIndex'
import { getBoundsAround } from '../Position'

const bounds = getBoundsAround(ORIGIN, 1500)

const pairIndex = createHazardIndex([buildHazard(), buildHazard({ id: 'b1', ...offsetPosition({ eastMeters: 40 }) })])

const denseIndex = createHazardIndex(
  range(10_000).map(index =>
    buildHazard({
      id: String(index),
      ...offsetPosition({ eastMeters: (index % 100) * 28 - 1400, northMeters: Math.floor(index / 100) * 28 - 1400 })
    })
  )
)

describe('clusterHazards', () => {
  it('groups hazards whose pins overlap', () => {
    expect(clusterHazards(pairIndex, { bounds, zoom: 14 })).toHaveLength(1)
  })

  it('separates them at a zoom where their pins fit', () => {
    expect(clusterHazards(pairIndex, { bounds, zoom: 17 })).toHaveLength(2)
  })

  it('does not group the hazards nearest to the user', () => {
    expect(clusterHazards(pairIndex, { bounds, zoom: 14 }, ORIGIN)).toHaveLength(2)
  })

  it('groups hazards near the user whose pins coincide', () => {
    const hazardIndex = createHazardIndex([buildHazard(), buildHazard({ id: 'b1' })])

    expect(clusterHazards(hazardIndex, { bounds, zoom: 14 }, ORIGIN)).toHaveLength(1)
  })

  it('does not group a pending report', () => {
    const hazardIndex = createHazardIndex([buildHazard(), { ...buildHazard({ id: 'b1' }), uploadState: 'pending' }])

    expect(clusterHazards(hazardIndex, { bounds, zoom: 10 })).toHaveLength(2)
  })

  it('leaves out hazards far outside the viewport', () => {
    const hazardIndex = createHazardIndex([buildHazard(offsetPosition({ northMeters: 5000 }))])

    expect(clusterHazards(hazardIndex, { bounds, zoom: 15 })).toEqual([])
  })

  it.each([10, 13, 15, 19])('stays within the marker limit at zoom %i', zoom => {
    expect(clusterHazards(denseIndex, { bounds, zoom }).length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT)
  })

  it('puts every hazard in the viewport into exactly one cluster', () => {
    const clusteredIds = clusterHazards(denseIndex, { bounds, zoom: 15 }).flatMap(({ hazards }) =>
      hazards.map(hazard => hazard.id)
    )

    expect(clusteredIds.sort()).toEqual(denseIndex.hazards.map(hazard => hazard.id).sort())
  })
})

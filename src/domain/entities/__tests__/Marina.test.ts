import { offsetPosition, ORIGIN } from '@domain/__tests__/builders'
import { addHours, buildFuelReport, buildMarina } from '@domain/__tests__/conditionBuilders'
import times from 'lodash/times'
import { MAX_CLUSTER_COUNT } from '../HazardCluster'
import { findMarinasInView, listFuelHistories } from '../Marina'
import { getBoundsAround } from '../Position'

const VIEWPORT = { bounds: getBoundsAround(ORIGIN, 1000), zoom: 14 }

describe('listFuelHistories', () => {
  it('groups reports by fuel type, newest first', () => {
    const fuelReports = [
      buildFuelReport({ fuelType: 'diesel', id: 'diesel' }),
      buildFuelReport({ id: 'older', reportedAt: addHours(-9).toISOString() }),
      buildFuelReport({ id: 'newer' })
    ]

    expect(listFuelHistories(buildMarina({ fuelReports }))).toMatchObject([
      [{ id: 'newer' }, { id: 'older' }],
      [{ id: 'diesel' }]
    ])
  })
})

describe('findMarinasInView', () => {
  it('leaves room for the clusters and the user within 150 markers', () => {
    const marinas = times(100, index => buildMarina({ id: `marina-${index}` }))

    expect(findMarinasInView(marinas, VIEWPORT).length + MAX_CLUSTER_COUNT).toBeLessThan(150)
  })

  it('omits a marina far outside the viewport', () => {
    const marinas = [buildMarina({ ...offsetPosition({ northMeters: 5000 }), id: 'outside' }), buildMarina()]

    expect(findMarinasInView(marinas, VIEWPORT)).toMatchObject([{ id: 'marina-1' }])
  })
})

import { buildPendingAction, offsetPosition, ORIGIN } from '@domain/__tests__/builders'
import { addHours, buildFuelReport, buildMarina } from '@domain/__tests__/conditionBuilders'
import times from 'lodash/times'
import { MAX_CLUSTER_COUNT } from '../HazardCluster'
import { applyFuelActions, findMarinasInView, listFuelHistories } from '../Marina'
import type { FuelRequest } from '../PendingAction'
import { getBoundsAround } from '../Position'

const CREATE_REQUEST: FuelRequest = {
  kind: 'createFuelReport',
  payload: { fields: buildFuelReport(), marina: buildMarina() },
  recordId: 'report-1'
}
const FLAG_REQUEST: FuelRequest = { kind: 'flagFuelReport', payload: { marina: buildMarina() }, recordId: 'report-1' }
const VIEWPORT = { bounds: getBoundsAround(ORIGIN, 1000), zoom: 14 }

describe('applyFuelActions', () => {
  it.each([
    [0, 'pending'],
    [10, 'failed']
  ])('adds a queued report after %d attempts as %s', (attempts, uploadState) => {
    const marina = applyFuelActions(buildMarina(), [buildPendingAction(CREATE_REQUEST, { attempts })])

    expect(marina.fuelReports).toMatchObject([{ pricePerGal: 4.29, uploadState }])
  })

  it('leaves another marina unchanged', () => {
    expect(applyFuelActions(buildMarina({ id: 'marina-2' }), [buildPendingAction(CREATE_REQUEST)]).fuelReports).toEqual(
      []
    )
  })

  it('does not repeat a report whose response was lost', () => {
    const marina = buildMarina({ fuelReports: [buildFuelReport()] })

    expect(applyFuelActions(marina, [buildPendingAction(CREATE_REQUEST)])).toEqual(marina)
  })

  it('applies a queued flag', () => {
    const marina = applyFuelActions(buildMarina({ fuelReports: [buildFuelReport()] }), [
      buildPendingAction(FLAG_REQUEST)
    ])

    expect(marina.fuelReports).toMatchObject([{ isFlaggedByMe: true }])
  })
})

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

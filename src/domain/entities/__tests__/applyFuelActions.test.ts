import { buildPendingAction } from '@domain/__tests__/builders'
import { buildFuelReport, buildMarina } from '@domain/__tests__/conditionBuilders'
import { applyFuelActions } from '../applyFuelActions'
import type { FuelRequest } from '../PendingAction'

const CREATE_REQUEST: FuelRequest = {
  kind: 'createFuelReport',
  payload: { fields: buildFuelReport(), marina: buildMarina() },
  recordId: 'report-1'
}
const FLAG_REQUEST: FuelRequest = { kind: 'flagFuelReport', payload: { marina: buildMarina() }, recordId: 'report-1' }

describe('applyFuelActions', () => {
  it.each([
    [0, 'pending'],
    [10, 'failed']
  ])('adds a queued report after %d attempts as %s', (attempts, uploadState) => {
    const marinas = applyFuelActions([buildMarina()], [buildPendingAction(CREATE_REQUEST, { attempts })])

    expect(marinas).toMatchObject([{ fuelReports: [{ pricePerGal: 4.29, uploadState }] }])
  })

  it('leaves another marina unchanged', () => {
    const marinas = applyFuelActions([buildMarina({ id: 'marina-2' })], [buildPendingAction(CREATE_REQUEST)])

    expect(marinas).toMatchObject([{ fuelReports: [] }])
  })

  it('does not repeat a report whose response was lost', () => {
    const marinas = [buildMarina({ fuelReports: [buildFuelReport()] })]

    expect(applyFuelActions(marinas, [buildPendingAction(CREATE_REQUEST)])).toEqual(marinas)
  })

  it('applies a queued flag', () => {
    const marinas = [buildMarina({ fuelReports: [buildFuelReport()] })]

    expect(applyFuelActions(marinas, [buildPendingAction(FLAG_REQUEST)])).toMatchObject([
      { fuelReports: [{ isFlaggedByMe: true }] }
    ])
  })
})

import { buildCreateRequest, buildHazard, buildHazardFields, buildPendingAction } from '../../__tests__/builders'
import { applyHazardActions } from '../applyHazardActions'
import type { VoteKind } from '../Hazard'
import type { ActionRequest } from '../PendingAction'

const deleteRequest: ActionRequest = { kind: 'deleteHazard', payload: null, recordId: 'a1' }

function buildVoteAction(voteKind: VoteKind) {
  return buildPendingAction({ kind: 'voteOnHazard', payload: { voteKind }, recordId: 'a1' })
}

describe('applyHazardActions', () => {
  it('adds a queued report as a pending hazard', () => {
    expect(applyHazardActions([], [buildPendingAction()])).toMatchObject([{ id: 'a1', uploadState: 'pending' }])
  })

  it('keeps a report that failed to upload', () => {
    const action = buildPendingAction(buildCreateRequest(), { attempts: 10 })

    expect(applyHazardActions([], [action])).toMatchObject([{ uploadState: 'failed' }])
  })

  it('shows one hazard when a sync delivers a report whose response was lost', () => {
    expect(applyHazardActions([buildHazard()], [buildPendingAction()])).toEqual([buildHazard()])
  })

  it('applies a queued edit', () => {
    const fields = buildHazardFields({ type: 'stump' })
    const action = buildPendingAction({ kind: 'updateHazard', payload: { fields }, recordId: 'a1' })

    expect(applyHazardActions([buildHazard()], [action])).toMatchObject([{ type: 'stump', uploadState: 'pending' }])
  })

  it('removes a hazard with a queued delete', () => {
    expect(applyHazardActions([buildHazard()], [buildPendingAction(deleteRequest)])).toEqual([])
  })

  it('shows a hazard again when its delete has failed', () => {
    const action = buildPendingAction(deleteRequest, { attempts: 10 })

    expect(applyHazardActions([buildHazard()], [action])).toMatchObject([{ uploadState: 'failed' }])
  })

  it('revives a gone hazard on a queued confirm', () => {
    const hazards = applyHazardActions([buildHazard({ status: 'gone' })], [buildVoteAction('confirm')])

    expect(hazards).toMatchObject([{ confirmCount: 1, status: 'active' }])
  })

  it('keeps a hazard active on a queued third gone vote', () => {
    const hazards = applyHazardActions([buildHazard({ goneCount: 2 })], [buildVoteAction('gone')])

    expect(hazards).toMatchObject([{ goneCount: 3, status: 'active' }])
  })

  it('ignores a vote on a hazard that is not loaded', () => {
    expect(applyHazardActions([], [buildVoteAction('confirm')])).toEqual([])
  })
})

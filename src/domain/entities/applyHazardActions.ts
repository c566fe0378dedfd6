import { applyEditAction, applyRecordActions, getUploadState } from './applyRecordActions'
import type { LocalHazard, VoteKind } from './Hazard'
import { isActionFailed, type PendingAction } from './PendingAction'

export function applyHazardActions(hazards: LocalHazard[], actions: PendingAction[]): LocalHazard[] {
  return applyRecordActions(hazards, actions, applyAction)
}

function applyAction(hazard: LocalHazard | undefined, action: PendingAction): LocalHazard | undefined {
  if (action.kind === 'createHazard') {
    return (
      hazard ?? {
        ...action.payload.fields,
        authorId: action.userId,
        confirmCount: 0,
        goneCount: 0,
        id: action.recordId,
        lastConfirmedAt: null,
        observedAt: action.payload.observedAt,
        photoUrl: null,
        source: null,
        status: 'active',
        thumbnailUrl: null,
        uploadState: getUploadState(action)
      }
    )
  }
  if (!hazard) {
    return undefined
  }

  if (action.kind === 'voteOnHazard') {
    return isActionFailed(action) ? hazard : applyVote(hazard, action.payload.voteKind, action.createdAt)
  }
  // The server pairs a changed depth with the lake level at the time of the edit.
  if (action.kind === 'updateHazard' && action.payload.fields.depthFt !== hazard.depthFt) {
    return applyEditAction({ ...hazard, levelFtAtDepth: null }, action)
  }

  return applyEditAction(hazard, action)
}

// Only the server marks a hazard gone or hidden, so an unconfirmed vote never greys or removes a pin.
function applyVote(hazard: LocalHazard, voteKind: VoteKind, votedAt: string): LocalHazard {
  const votedHazard = { ...hazard, pendingVotes: [...(hazard.pendingVotes ?? []), voteKind] }

  switch (voteKind) {
    case 'confirm':
      return {
        ...votedHazard,
        confirmCount: hazard.confirmCount + 1,
        lastConfirmedAt: votedAt,
        status: hazard.status === 'gone' ? 'active' : hazard.status
      }
    case 'gone':
      return { ...votedHazard, goneCount: hazard.goneCount + 1 }
    case 'flag':
      return votedHazard
  }
}

import groupBy from 'lodash/groupBy'
import type { LocalHazard, UploadState, VoteKind } from './Hazard'
import { isActionFailed, type PendingAction } from './PendingAction'

/** Returns `hazards` as they will be once `actions` are uploaded. Reports that exist only as actions come last. */
export function applyHazardActions(hazards: LocalHazard[], actions: PendingAction[]): LocalHazard[] {
  if (actions.length === 0) {
    return hazards
  }

  const actionsByRecordId = new Map(Object.entries(groupBy(actions, action => action.recordId)))
  const localHazards: (LocalHazard | undefined)[] = []

  for (const hazard of hazards) {
    const hazardActions = actionsByRecordId.get(hazard.id)
    if (hazardActions) {
      actionsByRecordId.delete(hazard.id)
    }
    localHazards.push(hazardActions ? hazardActions.reduce(applyAction, hazard) : hazard)
  }
  for (const recordActions of actionsByRecordId.values()) {
    localHazards.push(recordActions.reduce(applyAction, undefined))
  }

  return localHazards.filter(hazard => hazard !== undefined)
}

function applyAction(hazard: LocalHazard | undefined, action: PendingAction): LocalHazard | undefined {
  const uploadState: UploadState = isActionFailed(action) || hazard?.uploadState === 'failed' ? 'failed' : 'pending'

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
        uploadState
      }
    )
  }
  if (!hazard) {
    return undefined
  }

  switch (action.kind) {
    case 'updateHazard':
      return { ...hazard, ...action.payload.fields, uploadState }
    case 'deleteHazard':
      return isActionFailed(action) ? { ...hazard, uploadState } : undefined
    case 'uploadHazardPhoto':
      return { ...hazard, pendingPhotoPath: action.payload.photoPath, uploadState }
    case 'deleteHazardPhoto':
      return { ...hazard, photoUrl: null, thumbnailUrl: null, uploadState }
    case 'voteOnHazard':
      return isActionFailed(action) ? hazard : applyVote(hazard, action.payload.voteKind, action.createdAt)
    default:
      return hazard
  }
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

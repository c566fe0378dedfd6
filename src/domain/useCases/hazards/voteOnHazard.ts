import type { VoteKind } from '@domain/entities/Hazard'
import { enqueueActions, type QueueWriteDependencies } from '../queue/enqueueActions'

export function voteOnHazard(
  dependencies: QueueWriteDependencies,
  userId: string,
  hazardId: string,
  voteKind: VoteKind
): void {
  enqueueActions(
    dependencies,
    userId,
    [{ kind: 'voteOnHazard', payload: { voteKind }, recordId: hazardId }],
    action => action.recordId === hazardId && action.kind === 'voteOnHazard' && action.payload.voteKind === voteKind
  )
}

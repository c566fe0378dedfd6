import type { VoteKind } from '@domain/entities/Hazard'
import type { TestBackend } from './createTestBackend'

export async function voteAsNewUsers(backend: TestBackend, hazardId: string, voteKind: VoteKind, userCount: number) {
  for (let userIndex = 0; userIndex < userCount; userIndex += 1) {
    const voter = await backend.createUser()
    await voter.voteOnHazard(hazardId, voteKind)
  }
}

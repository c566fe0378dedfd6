import type { VoteKind } from '@domain/entities/Hazard'
import { voteOnHazard } from '@domain/useCases/hazards/voteOnHazard'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { router } from 'expo-router'

const VOTE_MESSAGES: Record<VoteKind, string> = {
  confirm: 'Thanks for confirming',
  flag: 'Flagged for a moderator',
  gone: 'Thanks. You marked it gone'
}

/** Returns a function that queues the vote, or opens sign-in for a guest, and returns whether it queued it. */
export function useVote(): (hazardId: string, voteKind: VoteKind) => boolean {
  const dependencies = useDependencies()
  const user = useUser()
  const { saveWithToast } = useToast()

  return (hazardId, voteKind) => {
    if (!user) {
      router.navigate('/sign-in')

      return false
    }

    return saveWithToast(() => voteOnHazard(dependencies, user.id, hazardId, voteKind), VOTE_MESSAGES[voteKind])
  }
}

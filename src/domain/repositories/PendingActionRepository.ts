import type { PendingAction } from '@domain/entities/PendingAction'

export type ActionProgress = Pick<PendingAction, 'attempts' | 'error' | 'nextAttemptAtMs' | 'wasSent'>

export type PendingActionRepository = {
  /** Oldest first. */
  listActions: (userId: string) => PendingAction[]
  /** Replaces all actions of `userId` in one write. */
  saveActions: (userId: string, actions: PendingAction[]) => void
  subscribe: (listener: () => void) => () => void
  /** Does nothing when the action is no longer stored. */
  updateAction: (action: PendingAction, progress: Partial<ActionProgress>) => void
}

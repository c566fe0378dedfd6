import type { PendingAction } from '@domain/entities/PendingAction'
import type { PendingActionRepository } from '@domain/repositories/PendingActionRepository'

type RetryActionDependencies = { pendingActionRepository: PendingActionRepository }

export function retryAction(dependencies: RetryActionDependencies, { id, userId }: PendingAction): void {
  resetAttempts(dependencies, userId, action => action.id === id)
}

/** Starts a new round of attempts for each action whose last failure was a network error, a 408 or a 5xx. */
export function retryTransientFailures(dependencies: RetryActionDependencies, userId: string): void {
  resetAttempts(dependencies, userId, action => action.error?.kind === 'transient')
}

/** A deletion makes room under the free limit, for which the server can have refused a catch that was sent first. */
export function retryRejectedCatches(dependencies: RetryActionDependencies, userId: string): void {
  resetAttempts(dependencies, userId, action => action.kind === 'createCatch' && action.error?.kind === 'rejected')
}

/** Makes at most one write, because each write serializes the whole queue. */
function resetAttempts(
  { pendingActionRepository }: RetryActionDependencies,
  userId: string,
  isRetried: (action: PendingAction) => boolean
): void {
  const actions = pendingActionRepository.listActions(userId)
  if (actions.some(isRetried)) {
    pendingActionRepository.saveActions(
      userId,
      actions.map(action => (isRetried(action) ? { ...action, attempts: 0, error: null, nextAttemptAtMs: 0 } : action))
    )
  }
}

import type { PendingAction } from '@domain/entities/PendingAction'
import type { PendingActionRepository } from '@domain/repositories/PendingActionRepository'

export type RetryActionDependencies = { pendingActionRepository: PendingActionRepository }

export function retryAction({ pendingActionRepository }: RetryActionDependencies, action: PendingAction): void {
  pendingActionRepository.updateAction(action, { attempts: 0, error: null, nextAttemptAtMs: 0 })
}

/** Starts a new round of attempts for each action whose last failure was a network error, a 408 or a 5xx. */
export function retryTransientFailures(dependencies: RetryActionDependencies, userId: string): void {
  for (const action of dependencies.pendingActionRepository.listActions(userId)) {
    if (action.error?.kind === 'transient') {
      retryAction(dependencies, action)
    }
  }
}

/** A deletion makes room under the free limit, for which the server can have refused a catch that was sent first. */
export function retryRejectedCatches(dependencies: RetryActionDependencies, userId: string): void {
  for (const action of dependencies.pendingActionRepository.listActions(userId)) {
    if (action.kind === 'createCatch' && action.error?.kind === 'rejected') {
      retryAction(dependencies, action)
    }
  }
}

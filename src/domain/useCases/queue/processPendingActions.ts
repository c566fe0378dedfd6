import {
  findRunnableActions,
  getActionPhotoPath,
  getRetryDelayMs,
  type PendingAction
} from '@domain/entities/PendingAction'
import { ApiError, getErrorMessage, isRequestError, isTransientError } from '@domain/entities/RequestError'
import type { ActionProgress } from '@domain/repositories/PendingActionRepository'
import type { SessionRepository } from '@domain/repositories/SessionRepository'
import type { Connectivity } from '@domain/services/Connectivity'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import { removeActions, type QueueWriteDependencies } from './enqueueActions'
import { retryRejectedCatches } from './retryActions'

const DEFAULT_RETRY_AFTER_SECONDS = 60

export type QueueDependencies = QueueWriteDependencies & {
  connectivity: Connectivity
  errorReporter: ErrorReporter
  /** Resolves once the server has confirmed `action`. On a 401 it expires the session before it rejects. */
  sendAction: (action: PendingAction) => Promise<void>
  sessionRepository: Pick<SessionRepository, 'getSession' | 'subscribe'>
}

/** Sends the signed-in user's due actions, one at a time, until none is left. */
export async function processPendingActions(dependencies: QueueDependencies, signal?: AbortSignal): Promise<void> {
  let action = findDueAction(dependencies)
  while (action && !signal?.aborted) {
    await attemptAction(dependencies, action)
    action = findDueAction(dependencies)
  }
}

/** Empty while the device is offline or no user is signed in. */
export function listRunnableActions({
  connectivity,
  pendingActionRepository,
  sessionRepository
}: QueueDependencies): PendingAction[] {
  const session = sessionRepository.getSession()
  if (!session || !connectivity.isOnline()) {
    return []
  }

  return findRunnableActions(pendingActionRepository.listActions(session.user.id))
}

function findDueAction(dependencies: QueueDependencies): PendingAction | undefined {
  const nowMs = dependencies.now().getTime()
  const dueActions = listRunnableActions(dependencies).filter(action => action.nextAttemptAtMs <= nowMs)

  // Photos go last, so that a brief connection carries the reports themselves.
  return dueActions.find(action => !getActionPhotoPath(action)) ?? dueActions[0]
}

async function attemptAction(dependencies: QueueDependencies, action: PendingAction): Promise<void> {
  const { errorReporter, pendingActionRepository, sendAction } = dependencies
  pendingActionRepository.updateAction(action, { wasSent: true })

  try {
    await sendAction(action)
    if (action.kind === 'deleteCatch') {
      retryRejectedCatches(dependencies, action.userId)
    }
    removeActions(dependencies, action.userId, ({ id }) => id === action.id)
  } catch (error) {
    if (!isRequestError(error)) {
      errorReporter.captureError(error)
    }
    pendingActionRepository.updateAction(action, getProgressAfterFailure(dependencies, action, error))
  }
}

function getProgressAfterFailure(
  { connectivity, now }: QueueDependencies,
  action: PendingAction,
  error: unknown
): Partial<ActionProgress> {
  const message = getErrorMessage(error)

  if (!(error instanceof ApiError) || isTransientError(error)) {
    if (!connectivity.isOnline()) {
      return {}
    }

    const attempts = action.attempts + 1

    return {
      attempts,
      error: { kind: 'transient', message },
      nextAttemptAtMs: now().getTime() + getRetryDelayMs(attempts)
    }
  }
  if (error.status === 401) {
    return {}
  }
  if (error.status === 429) {
    const delaySeconds = error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS

    return { error: { kind: 'rateLimited', message }, nextAttemptAtMs: now().getTime() + delaySeconds * 1000 }
  }

  return { error: { kind: 'rejected', message } }
}

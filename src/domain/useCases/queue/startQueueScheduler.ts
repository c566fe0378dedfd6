import { listRunnableActions, processPendingActions, type QueueDependencies } from './processPendingActions'
import { retryTransientFailures } from './retryActions'

const STORAGE_FAILURE_DELAY_MS = 30_000

type QueueScheduler = {
  /** Retries transient failures at once. A start, a sign-in and a reconnect do this by themselves. */
  startNewRound: () => void
  stop: () => void
}

/** Runs `processPendingActions` whenever an action is due, never twice at once. */
export function startQueueScheduler(dependencies: QueueDependencies): QueueScheduler {
  const { connectivity, errorReporter, now, pendingActionRepository, sessionRepository } = dependencies
  const abortController = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined
  let isProcessing = false

  function scheduleProcessing(minDelayMs = 0): void {
    clearTimeout(timer)
    const dueTimesMs = listRunnableActions(dependencies).map(action => action.nextAttemptAtMs)
    if (!isProcessing && !abortController.signal.aborted && dueTimesMs.length > 0) {
      timer = setTimeout(processQueue, Math.max(Math.min(...dueTimesMs) - now().getTime(), minDelayMs))
    }
  }

  async function processQueue(): Promise<void> {
    let minDelayMs = 0
    isProcessing = true
    try {
      await processPendingActions(dependencies, abortController.signal)
    } catch (error) {
      errorReporter.captureError(error)
      minDelayMs = STORAGE_FAILURE_DELAY_MS
    }
    isProcessing = false
    scheduleProcessing(minDelayMs)
  }

  function startNewRound(): void {
    const session = sessionRepository.getSession()
    if (session && connectivity.isOnline()) {
      try {
        retryTransientFailures(dependencies, session.user.id)
      } catch (error) {
        // This runs at the app's start, which a full disk must not stop.
        errorReporter.captureError(error)
      }
    }
    scheduleProcessing()
  }

  const unsubscribeFunctions = [
    connectivity.subscribe(startNewRound),
    sessionRepository.subscribe(startNewRound),
    pendingActionRepository.subscribe(() => scheduleProcessing())
  ]
  startNewRound()

  return {
    startNewRound,
    stop: () => {
      abortController.abort()
      clearTimeout(timer)
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
    }
  }
}

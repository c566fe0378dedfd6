const FAILED_POLL_INTERVAL_MS = 30_000
const POLLED_DATA_STALE_TIME_MS = 60_000

type PollingOptions = { refetchInterval: (query: { state: { status: string } }) => number; staleTime: number }

/** The options of a query that refreshes every `intervalMs` while it is on screen, and sooner after a failure. */
export function buildPollingOptions(intervalMs: number): PollingOptions {
  return {
    refetchInterval: query => (query.state.status === 'error' ? FAILED_POLL_INTERVAL_MS : intervalMs),
    staleTime: POLLED_DATA_STALE_TIME_MS
  }
}

/** Stays true during the next attempt, whereas a query without data clears `error` while it refetches. */
export function hasLastFetchFailed(query: { dataUpdatedAt: number; errorUpdatedAt: number }): boolean {
  return query.errorUpdatedAt > query.dataUpdatedAt
}

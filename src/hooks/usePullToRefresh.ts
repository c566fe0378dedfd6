import { useState } from 'react'

/** The props of a `RefreshControl` that spins for a pull only, not for a refresh in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>): { onRefresh: () => void; refreshing: boolean } {
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true)
    await refresh()
    setIsRefreshing(false)
  }

  return { onRefresh: handleRefresh, refreshing: isRefreshing }
}

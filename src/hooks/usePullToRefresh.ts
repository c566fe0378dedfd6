import { useState } from 'react'
import type { RefreshControlProps } from 'react-native'
import { useTheme } from './useTheme'

/** The props of a `RefreshControl` that spins for a pull only, not for a refresh in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true)
    await refresh()
    setIsRefreshing(false)
  }

  // iOS reads `tintColor`, and Android the other two colors.
  return {
    colors: [colors.primary],
    onRefresh: handleRefresh,
    progressBackgroundColor: colors.surface,
    refreshing: isRefreshing,
    tintColor: colors.primary
  }
}

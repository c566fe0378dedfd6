import { SPACING } from '@constants/theme'
import { usePullToRefresh } from '@hooks/usePullToRefresh'
import { useTheme } from '@hooks/useTheme'
import { FlashList } from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ErrorState } from '../States/ErrorState'
import { StaleDataBanner } from '../States/StaleDataBanner'

type PagedListProps<Item> = {
  emptyState: ReactElement
  getKey: (item: Item) => string
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode
  items: Item[]
  query: UseInfiniteQueryResult
  renderItem: (item: Item) => ReactElement
  skeleton: ReactElement
}

/** A virtualised list with the loading, error, stale and empty states of `query`, paging and pull to refresh. */
export function PagedList<Item>({
  emptyState,
  getKey,
  header,
  items,
  query,
  renderItem,
  skeleton
}: PagedListProps<Item>): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const refreshProps = usePullToRefresh(query.refetch)
  const hasContent = items.length > 0 || query.data !== undefined

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage()
    }
  }

  const unloadedState = query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton

  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg, paddingHorizontal: SPACING.lg }}
      data={items}
      keyExtractor={getKey}
      ListEmptyComponent={hasContent ? emptyState : unloadedState}
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator color={colors.primary} style={styles.spinner} /> : null
      }
      ListHeaderComponent={
        <>
          {header}
          {hasContent && <StaleDataBanner query={query} style={styles.banner} />}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      refreshControl={<RefreshControl {...refreshProps} />}
      renderItem={({ item }) => renderItem(item)}
    />
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  spinner: { marginVertical: SPACING.sm }
})

import { SPACING } from '@constants/theme'
import { usePullToRefresh } from '@hooks/usePullToRefresh'
import { useTheme } from '@hooks/useTheme'
import { FlashList } from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ErrorState } from '../States/ErrorState'
import { ListSkeleton } from '../States/ListSkeleton'
import { StaleDataBanner } from '../States/StaleDataBanner'

type PagedListProps<Item> = {
  emptyState: ReactElement
  getKey: (item: Item) => string
  items: Item[]
  query: UseInfiniteQueryResult
  renderItem: (item: Item) => ReactElement
}

/** A virtualised list with the loading, error, stale and empty states of `query`, paging and pull to refresh. */
export function PagedList<Item>({ emptyState, getKey, items, query, renderItem }: PagedListProps<Item>): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const refreshProps = usePullToRefresh(query.refetch)

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage()
    }
  }

  if (items.length === 0 && query.data === undefined) {
    return query.isError ? (
      <ScrollView>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollView>
    ) : (
      <ListSkeleton />
    )
  }

  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg, paddingHorizontal: SPACING.lg }}
      data={items}
      keyExtractor={getKey}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator color={colors.primary} style={styles.spaced} /> : null
      }
      ListHeaderComponent={<StaleDataBanner query={query} style={styles.spaced} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      refreshControl={<RefreshControl {...refreshProps} />}
      renderItem={({ item }) => renderItem(item)}
    />
  )
}

const styles = StyleSheet.create({
  spaced: { marginVertical: SPACING.sm }
})

import { ChipButton, ChipRow } from '@components/Buttons/ChipButton'
import { EmptyState } from '@components/States/EmptyState'
import { SPACING } from '@constants/theme'
import { EMPTY_CATCH_FILTER, filterCatches } from '@domain/entities/CatchFilter'
import { getPersonalBestIds } from '@domain/entities/PersonalBest'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useNow } from '@hooks/useNow'
import { usePullToRefresh } from '@hooks/usePullToRefresh'
import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import Fish from 'lucide-react-native/icons/fish'
import SearchX from 'lucide-react-native/icons/search-x'
import Trophy from 'lucide-react-native/icons/trophy'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { RefreshControl, StyleSheet, View } from 'react-native'
import { useCatches } from '../hooks/useCatches'
import { useCatchSync } from '../hooks/useCatchSync'
import { buildGridRows } from './buildGridRows'
import { CatchGridRow } from './CatchGridRow'
import { FilterChip } from './FilterChip'
import { LogBanners } from './LogBanners'
import { LogDownloadState } from './LogDownloadState'
import { LogHeader } from './LogHeader'

export function CatchLog(): ReactNode {
  const now = useNow()
  const catches = useCatches()
  const sync = useCatchSync()
  const refreshProps = usePullToRefresh(sync.refetch)
  const columnCount = useIsLargeText() ? 1 : 2
  const [filter, setFilter] = useState(EMPTY_CATCH_FILTER)
  const personalBestIds = useMemo(() => getPersonalBestIds(catches), [catches])
  const rows = useMemo(() => buildGridRows(filterCatches(catches, filter), columnCount), [catches, columnCount, filter])

  function renderEmptyState(): ReactElement {
    if (catches.length > 0) {
      return (
        <EmptyState
          action={{ label: 'Clear filters', onPress: () => setFilter(EMPTY_CATCH_FILTER) }}
          description="Try another species or lake."
          icon={SearchX}
          title="No catches match"
        />
      )
    }

    return sync.isDownloaded ? (
      <EmptyState
        description="Tap Log catch when you land one. It works without a signal, and only you can see it."
        icon={Fish}
        title="No catches yet"
      />
    ) : (
      <LogDownloadState sync={sync} />
    )
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={rows}
      keyExtractor={row => row.key}
      ListEmptyComponent={renderEmptyState()}
      ListHeaderComponent={
        <View style={styles.header}>
          <LogHeader catches={catches} isDownloaded={sync.isDownloaded} />
          <LogBanners catchCount={catches.length} sync={sync} />
          {catches.length > 0 && (
            <ChipRow>
              <ChipButton icon={Trophy} label="Bests" onPress={() => router.navigate('/catches/bests')} />
              <FilterChip catches={catches} field="species" filter={filter} onChange={setFilter} />
              <FilterChip catches={catches} field="lake" filter={filter} onChange={setFilter} />
            </ChipRow>
          )}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      renderItem={({ item }) => (
        <CatchGridRow columnCount={columnCount} now={now} personalBestIds={personalBestIds} row={item} />
      )}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.sm, marginBottom: SPACING.xs }
})

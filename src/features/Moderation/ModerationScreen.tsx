import { AppText } from '@components/AppText'
import { SegmentedControl, type SegmentOption } from '@components/Fields/SegmentedControl'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ListRow } from '@components/Lists/ListRow'
import { ListSection } from '@components/Lists/ListSection'
import { PagedList } from '@components/Lists/PagedList'
import { CardSkeleton } from '@components/States/CardSkeleton'
import { EmptyState } from '@components/States/EmptyState'
import { MEMORY_ONLY_QUERY_META, MODERATION_QUERY_KEY } from '@constants/queryKeys'
import { SPACING } from '@constants/theme'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { usePagedQuery } from '@hooks/usePagedQuery'
import { router } from 'expo-router'
import EyeOff from 'lucide-react-native/icons/eye-off'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FuelModerationCard } from './FuelModerationCard'
import { HazardModerationCard } from './HazardModerationCard'

type ListName = 'queue' | 'hidden'

const LIST_OPTIONS: SegmentOption<ListName>[] = [
  { label: 'Flagged', value: 'queue' },
  { label: 'Hidden', value: 'hidden' }
]

const EMPTY_STATES = {
  hidden: {
    description: 'Hidden reports are listed here, so you can restore them.',
    icon: EyeOff,
    title: 'Nothing is hidden'
  },
  queue: { description: 'Reports appear here when a boater flags them.', icon: ShieldCheck, title: 'Nothing to review' }
}

export function ModerationScreen(): ReactNode {
  const { api } = useDependencies()
  const [listName, setListName] = useState<ListName>('queue')
  const query = usePagedQuery({
    fetchPage: cursor => getResponseData(api.GET(`/v1/moderation/${listName}`, { params: { query: { cursor } } })),
    meta: MEMORY_ONLY_QUERY_META,
    queryKey: [...MODERATION_QUERY_KEY, listName]
  })
  const items = query.data ?? []

  return (
    <Screen>
      <ScreenHeader title="Moderation" />
      <PagedList
        emptyState={<EmptyState {...EMPTY_STATES[listName]} action={{ label: 'Refresh', onPress: query.refetch }} />}
        getKey={item => (item.kind === 'hazard' ? item.hazard.id : item.fuelReport.id)}
        header={
          <View style={styles.controls}>
            <ListSection>
              <ListRow icon={Waves} label="Curate a lake" onPress={() => router.navigate('/moderation/lakes')} />
            </ListSection>
            <SegmentedControl label="List" onChange={setListName} options={LIST_OPTIONS} value={listName} />
            {listName === 'queue' && items.length > 0 && (
              <AppText color="textMuted" variant="caption">
                Hide keeps a report from boaters. Restore and Dismiss clear its flags and show it.
              </AppText>
            )}
          </View>
        }
        items={items}
        query={query}
        renderItem={item =>
          item.kind === 'hazard' ? (
            <HazardModerationCard isInQueue={listName === 'queue'} item={item} />
          ) : (
            <FuelModerationCard isInQueue={listName === 'queue'} item={item} />
          )
        }
        skeleton={<CardSkeleton bodyHeights={[240, 240]} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingBottom: SPACING.md, paddingTop: SPACING.xs }
})

import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { Divider } from '@components/Lists/Divider'
import { PagedList } from '@components/Lists/PagedList'
import { EmptyState } from '@components/States/EmptyState'
import { ListSkeleton } from '@components/States/ListSkeleton'
import { OWN_HAZARDS_QUERY_KEY } from '@constants/queryKeys'
import { applyHazardActions } from '@domain/entities/applyHazardActions'
import { getResponseData } from '@domain/services/ApiClient'
import { HazardRow } from '@features/Hazards/HazardRow'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { usePagedQuery } from '@hooks/usePagedQuery'
import { usePendingActions } from '@hooks/usePendingActions'
import { useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import sortBy from 'lodash/sortBy'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import type { ReactNode } from 'react'

export function MyReportsScreen(): ReactNode {
  const { api } = useDependencies()
  const { colors } = useTheme()
  const actions = usePendingActions()
  const now = useNow()
  const query = usePagedQuery({
    fetchPage: cursor => getResponseData(api.GET('/v1/me/hazards', { params: { query: { cursor } } })),
    queryKey: OWN_HAZARDS_QUERY_KEY
  })
  const uploadedHazards = query.data ?? []
  const lakeNamesByHazardId = new Map(uploadedHazards.map(hazard => [hazard.id, hazard.lakeName]))
  // Reports that are not on the server yet come first.
  const hazards = sortBy(applyHazardActions(uploadedHazards, actions), hazard => lakeNamesByHazardId.has(hazard.id))

  return (
    <Screen background="surface">
      <ScreenHeader title="My reports" />
      <PagedList
        emptyState={
          <EmptyState
            action={{ label: 'Open the map', onPress: () => router.dismissTo('/') }}
            description={'Seen a stump, a rock or a shallow spot? Tap\u00A0+ on the map to warn the next boat.'}
            icon={MapPinPlus}
            title="No reports yet"
          />
        }
        getKey={hazard => hazard.id}
        items={hazards}
        query={query}
        renderItem={hazard => (
          <>
            <HazardRow
              hazard={hazard}
              lakeName={lakeNamesByHazardId.get(hazard.id)}
              now={now}
              trailing={<ChevronRight color={colors.textMuted} size={20} />}
            />
            <Divider />
          </>
        )}
        skeleton={<ListSkeleton isFullWidth />}
      />
    </Screen>
  )
}

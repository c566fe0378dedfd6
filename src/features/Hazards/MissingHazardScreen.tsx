import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { EmptyState } from '@components/States/EmptyState'
import { ErrorState } from '@components/States/ErrorState'
import { ListSkeleton } from '@components/States/ListSkeleton'
import { router } from 'expo-router'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactNode } from 'react'
import type { HazardDetailQuery } from './useHazard'

type MissingHazardScreenProps = { detailQuery: HazardDetailQuery }

export function MissingHazardScreen({ detailQuery }: MissingHazardScreenProps): ReactNode {
  return (
    <Screen background="surface">
      <ScreenHeader title="Hazard" />
      {detailQuery.isPending && <ListSkeleton />}
      {detailQuery.isError && <ErrorState error={detailQuery.error} onRetry={detailQuery.refetch} />}
      {detailQuery.isSuccess && (
        <EmptyState
          action={{ label: 'Open the map', onPress: () => router.dismissTo('/') }}
          description="It was deleted, or is hidden for review. The hazard itself may still be there."
          icon={MapPinOff}
          title="This report is no longer on the map"
        />
      )}
    </Screen>
  )
}

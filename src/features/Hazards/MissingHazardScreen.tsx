import { Row } from '@components/Layout/Row'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { SkeletonBlock } from '@components/States/CardSkeleton'
import { EmptyState } from '@components/States/EmptyState'
import { ErrorState } from '@components/States/ErrorState'
import { SPACING } from '@constants/theme'
import { useGoBack } from '@hooks/useGoBack'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { HazardDetailQuery } from './useHazard'

type MissingHazardScreenProps = { detailQuery: HazardDetailQuery }

export function MissingHazardScreen({ detailQuery }: MissingHazardScreenProps): ReactNode {
  const goBack = useGoBack()

  return (
    <Screen background="surface">
      <ScreenHeader title="Hazard" />
      <ScrollBody>
        {detailQuery.isPending && <HazardSkeleton />}
        {detailQuery.isError && <ErrorState error={detailQuery.error} onRetry={detailQuery.refetch} />}
        {detailQuery.isSuccess && (
          <EmptyState
            action={{ label: 'Go back', onPress: goBack }}
            description="It was deleted, or is hidden for review. The hazard itself may still be there."
            icon={MapPinOff}
            title="This report is no longer on the map"
          />
        )}
      </ScrollBody>
    </Screen>
  )
}

function HazardSkeleton(): ReactNode {
  return (
    <View accessible aria-label="Loading" role="progressbar" style={styles.skeleton}>
      <SkeletonBlock height={180} width="100%" />
      <Row leading={<SkeletonBlock height={52} width={52} />}>
        <View style={styles.heading}>
          <SkeletonBlock height={22} width="40%" />
          <SkeletonBlock height={12} width="70%" />
        </View>
      </Row>
      <SkeletonBlock height={14} width="90%" />
      <SkeletonBlock height={52} width="100%" />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  skeleton: { gap: SPACING.lg }
})

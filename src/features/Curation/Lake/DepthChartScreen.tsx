import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Badge } from '@components/States/Badge'
import { EmptyState } from '@components/States/EmptyState'
import { useGoBack } from '@hooks/useGoBack'
import Layers from 'lucide-react-native/icons/layers'
import type { ReactNode } from 'react'
import { useCuratedLake } from '../useCuratedLake'
import { DepthChartReview } from './DepthChartReview'

export function DepthChartScreen(): ReactNode {
  const { depthChart } = useCuratedLake().curation
  const goBack = useGoBack()
  const badge = depthChart?.isPublished ? (
    <Badge label="Published" tone="success" />
  ) : (
    <Badge label="Withdrawn" tone="warning" />
  )

  return (
    <Screen background="surface">
      <ScreenHeader title="Depth chart" trailing={depthChart && badge} />
      {depthChart ? (
        <DepthChartReview chart={depthChart} />
      ) : (
        <ScrollBody>
          <EmptyState
            action={{ label: 'Back to the lake', onPress: goBack }}
            description="Ask whoever runs your Covewatch server to import a depth survey. Then review its chart here."
            icon={Layers}
            title="No depth chart yet"
          />
        </ScrollBody>
      )}
    </Screen>
  )
}

import { AppText } from '@components/AppText'
import { Banner } from '@components/States/Banner'
import { hasDepthChart } from '@domain/entities/ChartedDepth'
import type { Lake } from '@domain/entities/Lake'
import { formatChartSource } from '@domain/formatting/formatChartedDepth'
import { LayerToggle } from '@features/Map/Layers/LayerToggle'
import { usePackState } from '@features/OfflineLakes/usePackState'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useSetting } from '@hooks/useSetting'
import { hasLastFetchFailed } from '@utils/queryState'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { DepthLegend } from './DepthLegend'
import { useDepthChart } from './useDepthChart'

type DepthChartSectionProps = { lake: Lake }

/** The depth chart's toggle, legend and source in the layers sheet. */
export function DepthChartSection({ lake }: DepthChartSectionProps): ReactNode {
  const { settingsStore } = useDependencies()
  const isShown = useSetting('isDepthChartShown')
  const isOnline = useIsOnline()
  const query = useDepthChart(lake)
  const isCharted = hasDepthChart(lake) && query.data !== null
  const isSaved = Boolean(usePackState(lake.id).offlineLake?.tiles)
  const chartDescription = isSaved && !isOnline ? 'Saved on this phone' : 'Tap the water for its depth'

  return (
    <>
      <LayerToggle
        description={isCharted ? chartDescription : 'None for this lake yet'}
        icon={Waves}
        isOn={isShown}
        label="Depth chart"
        onToggle={() => settingsStore.setState({ isDepthChartShown: !isShown })}
      />
      {isShown && isCharted && !isSaved && (!isOnline || hasLastFetchFailed(query)) && (
        <Banner
          action={isOnline ? { label: 'Retry', onPress: query.refetch } : undefined}
          description="Unshaded water may be shallow."
          icon={CloudOff}
          title={isOnline ? 'The depth chart didn’t load' : 'No signal, so depths aren’t shown'}
          tone="warning"
        />
      )}
      {isShown && isCharted && query.data && (
        <>
          <DepthLegend chart={query.data} />
          <AppText color="textMuted" variant="caption">
            {formatChartSource(query.data)}
          </AppText>
        </>
      )}
    </>
  )
}

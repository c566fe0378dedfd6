import { AppText } from '@components/AppText'
import { IconTile } from '@components/IconTile'
import { Row } from '@components/Layout/Row'
import { getLakeQueryKey, MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import { getLevelOffsetFt } from '@domain/entities/ChartedDepth'
import { getErrorMessage } from '@domain/entities/RequestError'
import { formatChartedDepth, type DepthText } from '@domain/formatting/formatChartedDepth'
import { getResponseData } from '@domain/services/ApiClient'
import { useLakeLevels } from '@features/Levels/useLakeLevels'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useDependencies } from '@hooks/useDependencies'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useNow } from '@hooks/useNow'
import { useQuery } from '@tanstack/react-query'
import Crosshair from 'lucide-react-native/icons/crosshair'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { DepthPoint } from './useDepthPoint'

type DepthReadoutProps = { point: DepthPoint; trailing?: ReactNode }

export function DepthReadout({ point, trailing }: DepthReadoutProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow()
  const { detail, figure, suffix } = useDepthText(point)
  useAnnouncement(suffix ? `${figure} ${suffix}` : figure)

  return (
    <Row leading={!isNarrowWindow && <IconTile icon={Crosshair} />} trailing={trailing}>
      <View accessible>
        <AppText isCompact variant="figureLarge">
          {figure}
          {suffix && <AppText isCompact variant="bodyStrong">{` ${suffix}`}</AppText>}
        </AppText>
        <AppText isCompact variant="caption">
          {detail}
        </AppText>
        <AppText color="textMuted" isCompact variant="footnote">
          Where you tapped · Not for navigation
        </AppText>
      </View>
    </Row>
  )
}

function useDepthText({ lake, position }: DepthPoint): DepthText {
  const { api } = useDependencies()
  const now = useNow()
  const reading = useLakeLevels(lake.id).data?.latest ?? null
  const { data: depth, error } = useQuery({
    gcTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: () =>
      getResponseData(
        api.GET('/v1/lakes/{lake_id}/depth', { params: { path: { lake_id: lake.id }, query: position } })
      ),
    queryKey: [...getLakeQueryKey(lake.id), 'depth', position]
  })

  if (depth) {
    return formatChartedDepth(depth, getLevelOffsetFt(depth.referenceLevelFt, reading, now))
  }

  return error
    ? { detail: getErrorMessage(error), figure: 'Depth unavailable' }
    : { detail: 'Reading the chart…', figure: 'Depth' }
}

import { getLakeQueryKey } from '@constants/queryKeys'
import { hasDepthChart, type DepthChart } from '@domain/entities/ChartedDepth'
import type { Lake } from '@domain/entities/Lake'
import { getTileIndex } from '@domain/entities/MapTile'
import { hasErrorCode } from '@domain/entities/RequestError'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import { requestDepthTile } from '@domain/services/requestDepthTile'
import { useDependencies } from '@hooks/useDependencies'
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { buildPollingOptions } from '@utils/queryState'

const POLL_INTERVAL_MS = 300_000
const PROBE_ZOOM = 12

/** `data` is null when the chart has been withdrawn since the phone stored `lake`. */
export function useDepthChart(lake: Lake): UseQueryResult<DepthChart | null> {
  return useQuery(buildDepthChartQuery(useDependencies().api, lake))
}

/** The query also fails when the chart's tiles do. */
export function buildDepthChartQuery(api: ApiClient, lake: Lake): UseQueryOptions<DepthChart | null> {
  return {
    ...buildPollingOptions(POLL_INTERVAL_MS),
    enabled: hasDepthChart(lake),
    queryFn: async () => {
      const chart = await fetchChart(api, lake)
      if (chart) {
        // The map view does not report a tile that fails.
        const tile = getTileIndex(lake.centroid, PROBE_ZOOM)
        await requestDepthTile(api, { lakeId: lake.id, tile, tileUrlTemplate: chart.tileUrlTemplate })
      }

      return chart
    },
    queryKey: [...getLakeQueryKey(lake.id), 'depthChart']
  }
}

async function fetchChart(api: ApiClient, lake: Lake): Promise<DepthChart | null> {
  try {
    return await getResponseData(api.GET('/v1/lakes/{lake_id}/bathymetry', { params: { path: { lake_id: lake.id } } }))
  } catch (error) {
    if (hasErrorCode(error, 'depth_chart_not_found')) {
      return null
    }
    throw error
  }
}

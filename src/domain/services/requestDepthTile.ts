import type { TileIndex } from '@domain/entities/MapTile'
import type { ApiClient } from './ApiClient'

const CHART_ID_PATTERN = /([^/]+)\/\{z\}/

type DepthTileRequest = { lakeId: string; signal?: AbortSignal; tile: TileIndex; tileUrlTemplate: string }

export async function requestDepthTile(
  api: ApiClient,
  { lakeId, signal, tile, tileUrlTemplate }: DepthTileRequest
): Promise<void> {
  const chartId = tileUrlTemplate.match(CHART_ID_PATTERN)?.[1]
  if (!chartId) {
    throw new Error(`tileUrlTemplate must have a chart id before {z}, got ${tileUrlTemplate}`)
  }

  const params = { path: { ...tile, chart_id: chartId, lake_id: lakeId } }
  await api.GET('/v1/lakes/{lake_id}/bathymetry/{chart_id}/{z}/{x}/{y}.png', { params, parseAs: 'text', signal })
}

import type { TileIndex } from '@domain/entities/MapTile'
import type { ApiClient } from './ApiClient'

const TILE_SET_ID_PATTERN = /([^/]+)\/\{z\}/

type DepthTileRequest = { lakeId: string; signal?: AbortSignal; tile: TileIndex; tileUrlTemplate: string }

export async function requestDepthTile(
  api: ApiClient,
  { lakeId, signal, tile, tileUrlTemplate }: DepthTileRequest
): Promise<void> {
  const tileSetId = tileUrlTemplate.match(TILE_SET_ID_PATTERN)?.[1]
  if (!tileSetId) {
    throw new Error(`tileUrlTemplate must have a tile set id before {z}, got ${tileUrlTemplate}`)
  }

  const params = { path: { ...tile, lake_id: lakeId, tile_set_id: tileSetId } }
  await api.GET('/v1/lakes/{lake_id}/bathymetry/{tile_set_id}/{z}/{x}/{y}.png', { params, parseAs: 'text', signal })
}

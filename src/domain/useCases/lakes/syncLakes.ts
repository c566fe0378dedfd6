import type { GridCell } from '@domain/entities/GridCell'
import type { Lake } from '@domain/entities/Lake'
import type { LakeRepository } from '@domain/repositories/LakeRepository'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'

const LAKE_PAGE_SIZE = 200

export type SyncLakesDependencies = { api: ApiClient; lakeRepository: LakeRepository }

export async function syncLakesInCell({ api, lakeRepository }: SyncLakesDependencies, cell: GridCell): Promise<void> {
  const { east, north, south, west } = cell.bounds
  const lakes: Lake[] = []
  let cursor: string | undefined

  do {
    const query = { bbox: [west, south, east, north].join(','), cursor, limit: LAKE_PAGE_SIZE }
    const page = await getResponseData(api.GET('/v1/lakes', { params: { query } }))
    lakes.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)

  lakeRepository.saveLakes(lakes, [cell.id])
}

export async function syncLakeBoundary({ api, lakeRepository }: SyncLakesDependencies, lake: Lake): Promise<void> {
  if (lakeRepository.getBoundary(lake.id)?.version !== lake.boundaryVersion) {
    const params = { path: { lake_id: lake.id } }
    lakeRepository.saveBoundary(lake.id, await getResponseData(api.GET('/v1/lakes/{lake_id}/boundary', { params })))
  }
}

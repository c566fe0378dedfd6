import type { OfflineLake, PackData, PackManifest } from '@domain/entities/OfflineLake'
import range from 'lodash/range'
import { buildBoundary, buildHazard, buildLake, NOW } from './builders'

export const TILE_URL_TEMPLATE = '/v1/lakes/lake-1/bathymetry/chart-1/{z}/{x}/{y}.png'

export const TILE_COUNT = 10

export function buildOfflineLake(overrides: Partial<OfflineLake> = {}): OfflineLake {
  return {
    dataDirectory: 'data-1',
    downloadedAt: NOW.toISOString(),
    lakeId: 'lake-1',
    sizeBytes: 6_400_000,
    tiles: { directory: 'tiles-1', maxZoom: 16, sizeBytes: 6_000_000, tileUrlTemplate: TILE_URL_TEMPLATE },
    version: 1,
    ...overrides
  }
}

export function buildManifest({ formatVersion = 1, tileUrlTemplate = TILE_URL_TEMPLATE } = {}): PackManifest {
  return {
    chartVersion: 1,
    estimatedDataSizeBytes: 1000,
    estimatedSizeBytes: 2000,
    formatVersion,
    lakeId: 'lake-1',
    tileSet: { maxZoom: 16, minZoom: 16, tiles: range(TILE_COUNT).map(x => ({ x, y: 0, z: 16 })), tileUrlTemplate }
  }
}

/** Its hazards are at revision 5 of the epoch 'epoch-1'. */
export function buildPackData(overrides: Partial<PackData> = {}): PackData {
  const emptyPage = { items: [], nextCursor: null }

  return {
    assembledAt: NOW.toISOString(),
    boundary: buildBoundary(),
    clarity: { clarity: 'stained', clarityUpdatedAt: null },
    contours: [],
    depthChart: null,
    fishing: { guide: null, lakeId: 'lake-1', outlook: null },
    forecast: null,
    formatVersion: 1,
    hazards: { items: [buildHazard()], nextCursor: null, removedIds: ['b2'], revision: 5, syncEpoch: 'epoch-1' },
    lake: { ...buildLake(), tilePackSizeMb: 0 },
    levels: { hasGauge: false, lakeId: 'lake-1', latest: null, normalPoolFt: null, series: [] },
    marinas: emptyPage,
    zones: emptyPage,
    ...overrides
  }
}

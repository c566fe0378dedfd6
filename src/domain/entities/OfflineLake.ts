import type { ApiSchemas } from '@/types/api'
import type { TileIndex } from './MapTile'

export type PackManifest = ApiSchemas['OfflinePackManifest']

export type PackTileSet = ApiSchemas['OfflinePackTileSet']

export type PackData = ApiSchemas['OfflinePackData']

/** The parts of `PackData` that stand in for query responses. The lake, boundary and hazards go to their stores. */
export type PackResponses = Pick<
  PackData,
  'clarity' | 'depthChart' | 'fishing' | 'forecast' | 'levels' | 'marinas' | 'zones'
>

/** `tileUrlTemplate` is the server's, and identifies the chart that the tiles belong to. */
export type PackTiles = Pick<PackTileSet, 'maxZoom' | 'tileUrlTemplate'> & { directory: string; sizeBytes: number }

export type OfflineLake = {
  dataDirectory: string
  /** When the phone requested the data document, so no part of it was read earlier. */
  downloadedAt: string
  lakeId: string
  sizeBytes: number
  /** Null for a lake without a depth chart. */
  tiles: PackTiles | null
  /** The pack's format version. */
  version: number
}

export type PackDownload = {
  abortController: AbortController
  dataDirectory: string
  lakeId: string
  receivedBytes: number
  tileDirectory: string
  /** An estimate. Null until the manifest has arrived. */
  totalBytes: number | null
}

export type PackFailure =
  | 'appOutdated'
  | 'chartChanged'
  | 'corrupt'
  | 'deviceError'
  | 'filesMissing'
  | 'interrupted'
  | 'networkError'
  | 'outOfSpace'
  | 'proRequired'
  | 'serverError'
  | 'signInRequired'

/** A lake can have a pack together with a running or a failed update. */
export type PackState = { download?: PackDownload; failure?: PackFailure; offlineLake?: OfflineLake }

export class PackError extends Error {
  override name = 'PackError'
  readonly failure: PackFailure

  constructor(failure: PackFailure) {
    super(`Pack download failed with reason ${failure}`)
    this.failure = failure
  }
}

export const MAX_OFFLINE_LAKE_COUNT = 10

export const PACK_FORMAT_VERSION = 1

export const RESPONSES_FILE_NAME = 'responses.json'

export const CONTOURS_FILE_NAME = 'contours.json'

const MAX_CURRENT_PACK_AGE_MS = 7 * 86_400_000

export function isPackStale({ downloadedAt }: Pick<OfflineLake, 'downloadedAt'>, now: Date): boolean {
  return now.getTime() - Date.parse(downloadedAt) > MAX_CURRENT_PACK_AGE_MS
}

/** Also takes the placeholders of a URL template. */
export function getTileFileName({ x, y, z }: Record<keyof TileIndex, number | string>): string {
  return `${z}-${x}-${y}.png`
}

/** The count that the limit applies to: saved lakes, and those that are being downloaded. */
export function countOfflineLakes(offlineLakes: OfflineLake[], downloads: PackDownload[]): number {
  return new Set([...offlineLakes, ...downloads].map(({ lakeId }) => lakeId)).size
}

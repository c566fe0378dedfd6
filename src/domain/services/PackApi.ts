import type { TileIndex } from '@domain/entities/MapTile'
import type { PackManifest } from '@domain/entities/OfflineLake'
import type { PackFile } from './PackStorage'

/** Its methods reject like those of `ApiClient`. */
export type PackApi = {
  fetchData: (manifest: PackManifest, signal: AbortSignal) => Promise<PackFile>
  fetchManifest: (lakeId: string, signal: AbortSignal) => Promise<PackManifest>
  fetchTile: (lakeId: string, tileUrlTemplate: string, tile: TileIndex, signal: AbortSignal) => Promise<PackFile>
}

import {
  getTileFileName,
  PACK_FORMAT_VERSION,
  PackError,
  RESPONSES_FILE_NAME,
  type OfflineLake,
  type PackDownload,
  type PackManifest,
  type PackTiles,
  type PackTileSet
} from '@domain/entities/OfflineLake'
import { isTransientError } from '@domain/entities/RequestError'
import type { Connectivity } from '@domain/services/Connectivity'
import type { PackApi } from '@domain/services/PackApi'
import type { PackFile } from '@domain/services/PackStorage'
import times from 'lodash/times'
import type { PackStorageDependencies } from './deleteUnusedPackFiles'

// A pack must leave room for the reports and photos that wait for a signal.
export const RESERVED_SPACE_BYTES = 50_000_000

const CONCURRENT_TILE_COUNT = 4
const MAX_ATTEMPT_COUNT = 3
const RETRY_DELAY_MS = 1000

export type DownloadPackFilesDependencies = PackStorageDependencies & {
  connectivity: Pick<Connectivity, 'isOnline'>
  now: () => Date
  packApi: PackApi
}

/** Saves and verifies the tiles, and the whole data document as `RESPONSES_FILE_NAME`. Writes nothing after an abort. */
export async function downloadPackFiles(
  dependencies: DownloadPackFilesDependencies,
  download: PackDownload
): Promise<OfflineLake> {
  const { now, packApi, packDownloadRepository, packStorage } = dependencies
  const { abortController, dataDirectory, lakeId } = download
  const { signal } = abortController

  const manifest = await runWithRetries(dependencies, signal, () => packApi.fetchManifest(lakeId, signal))
  throwIfAborted(signal)
  if (manifest.formatVersion !== PACK_FORMAT_VERSION) {
    throw new PackError('appOutdated')
  }

  const reusedTiles = findReusableTiles(dependencies, manifest)
  const totalBytes = reusedTiles ? manifest.estimatedDataSizeBytes : manifest.estimatedSizeBytes
  if (packStorage.getAvailableBytes() < totalBytes + RESERVED_SPACE_BYTES) {
    throw new PackError('outOfSpace')
  }

  const sizedDownload = { ...download, totalBytes }
  packDownloadRepository.saveDownload(sizedDownload)
  const tiles =
    reusedTiles ?? (manifest.tileSet && (await downloadTiles(dependencies, sizedDownload, manifest.tileSet)))

  // The document comes last: it is then current, and its request fails if the chart changed during the download.
  const downloadedAt = now().toISOString()
  const dataSizeBytes = await downloadFile(dependencies, signal, {
    directory: dataDirectory,
    fetchFile: () => packApi.fetchData(manifest, signal),
    fileName: RESPONSES_FILE_NAME
  })
  const sizeBytes = dataSizeBytes + (tiles?.sizeBytes ?? 0)

  return { dataDirectory, downloadedAt, lakeId, sizeBytes, tiles, version: manifest.formatVersion }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new PackError('interrupted')
  }
}

function findReusableTiles(
  { offlineLakeRepository, packStorage }: PackStorageDependencies,
  { lakeId, tileSet }: PackManifest
): PackTiles | null {
  const tiles = offlineLakeRepository.getOfflineLake(lakeId)?.tiles
  if (!tiles || tiles.tileUrlTemplate !== tileSet?.tileUrlTemplate) {
    return null
  }

  return packStorage.getDirectorySizeBytes(tiles.directory) === tiles.sizeBytes ? tiles : null
}

async function downloadTiles(
  dependencies: DownloadPackFilesDependencies,
  download: PackDownload,
  { maxZoom, tiles, tileUrlTemplate }: PackTileSet
): Promise<PackTiles> {
  const { abortController, lakeId, tileDirectory: directory } = download
  const { signal } = abortController
  // The workers share this iterator, so each tile goes to one of them.
  const remainingTiles = tiles.values()
  let sizeBytes = 0

  async function runWorker(): Promise<void> {
    for (const tile of remainingTiles) {
      const fetchFile = () => dependencies.packApi.fetchTile(lakeId, tileUrlTemplate, tile, signal)
      const fileName = getTileFileName(tile)
      const tileSizeBytes = await downloadFile(dependencies, signal, { directory, fetchFile, fileName })
      throwIfAborted(signal)
      sizeBytes += tileSizeBytes
      dependencies.packDownloadRepository.saveDownload({ ...download, receivedBytes: sizeBytes })
    }
  }
  await Promise.all(times(CONCURRENT_TILE_COUNT, runWorker))

  return { directory, maxZoom, sizeBytes, tileUrlTemplate }
}

/** Resolves to the file's size in bytes. */
function downloadFile(
  dependencies: DownloadPackFilesDependencies,
  signal: AbortSignal,
  { directory, fetchFile, fileName }: { directory: string; fetchFile: () => Promise<PackFile>; fileName: string }
): Promise<number> {
  return runWithRetries(dependencies, signal, async () => {
    const file = await fetchFile()
    throwIfAborted(signal)
    if (!dependencies.packStorage.saveFile(directory, fileName, file)) {
      throw new PackError('corrupt')
    }

    return file.bytes.length
  })
}

async function runWithRetries<Result>(
  { connectivity }: DownloadPackFilesDependencies,
  signal: AbortSignal,
  runAttempt: () => Promise<Result>
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    throwIfAborted(signal)
    try {
      return await runAttempt()
    } catch (error) {
      const isRetryable = isTransientError(error) || (error instanceof PackError && error.failure === 'corrupt')
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT || signal.aborted || !connectivity.isOnline()) {
        throw error
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS))
  }
}

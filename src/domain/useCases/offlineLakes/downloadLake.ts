import { listGridCells } from '@domain/entities/GridCell'
import { NEARBY_RADIUS_METERS } from '@domain/entities/HazardIndex'
import type { Lake } from '@domain/entities/Lake'
import {
  countOfflineLakes,
  MAX_OFFLINE_LAKE_COUNT,
  PackError,
  type PackDownload,
  type PackFailure
} from '@domain/entities/OfflineLake'
import { getBoundsAround } from '@domain/entities/Position'
import { ApiError, NetworkError } from '@domain/entities/RequestError'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import { syncLakesInCell, type SyncLakesDependencies } from '../lakes/syncLakes'
import { deleteUnusedPackFiles } from './deleteUnusedPackFiles'
import {
  downloadPackFiles,
  RESERVED_SPACE_BYTES,
  throwIfAborted,
  type DownloadPackFilesDependencies
} from './downloadPackFiles'
import { installPack, type InstallPackDependencies } from './installPack'

type DownloadLakeDependencies = DownloadPackFilesDependencies &
  InstallPackDependencies &
  SyncLakesDependencies & { createUuid: () => string; errorReporter: ErrorReporter }

export type DownloadResult = 'saved' | 'failed' | 'canceled' | 'alreadyRunning' | 'limitReached'

const FAILURES_BY_STATUS: Record<number, PackFailure> = {
  401: 'signInRequired',
  403: 'proRequired',
  404: 'chartChanged',
  409: 'chartChanged'
}

/** Downloads or updates a lake's pack, in new directories. The previous pack works until one write replaces it. */
export async function downloadLake(dependencies: DownloadLakeDependencies, lake: Lake): Promise<DownloadResult> {
  const { offlineLakeRepository, packDownloadRepository } = dependencies
  const lakeCount = countOfflineLakes(offlineLakeRepository.listOfflineLakes(), packDownloadRepository.listDownloads())
  if (packDownloadRepository.getDownload(lake.id)) {
    return 'alreadyRunning'
  }
  if (lakeCount >= MAX_OFFLINE_LAKE_COUNT && !offlineLakeRepository.getOfflineLake(lake.id)) {
    return 'limitReached'
  }

  const download = startDownload(dependencies, lake)
  const { signal } = download.abortController
  try {
    await syncSurroundingCells(dependencies, lake)
    const offlineLake = await downloadPackFiles(dependencies, download)
    await installPack(dependencies, offlineLake)
    throwIfAborted(signal)
    offlineLakeRepository.saveOfflineLake(offlineLake)
  } catch (error) {
    // `cancelLakeDownload` has cleaned up, and another download of the lake may be running by now.
    if (signal.aborted) {
      return 'canceled'
    }

    const failure = classifyError(dependencies, error)
    endDownload(dependencies, download)
    offlineLakeRepository.saveFailure(lake.id, failure)

    return 'failed'
  }
  endDownload(dependencies, download)

  return 'saved'
}

function startDownload(
  { createUuid, lakeRepository, offlineLakeRepository, packDownloadRepository }: DownloadLakeDependencies,
  lake: Lake
): PackDownload {
  const download = {
    abortController: new AbortController(),
    dataDirectory: createUuid(),
    lakeId: lake.id,
    receivedBytes: 0,
    tileDirectory: createUuid(),
    totalBytes: null
  }

  lakeRepository.saveLakes([lake])
  // Every outcome replaces this failure, so it remains only if the app is killed.
  offlineLakeRepository.saveFailure(lake.id, 'interrupted')
  packDownloadRepository.saveDownload(download)

  return download
}

function endDownload(dependencies: DownloadLakeDependencies, { abortController, lakeId }: PackDownload): void {
  abortController.abort()
  dependencies.packDownloadRepository.removeDownload(lakeId)
  deleteUnusedPackFiles(dependencies)
}

/** Without the cells around a lake, the map cannot tell that no other lake's hazards are missing. */
async function syncSurroundingCells(dependencies: SyncLakesDependencies, { bounds }: Lake): Promise<void> {
  const { south, west } = getBoundsAround({ lat: bounds.south, lng: bounds.west }, NEARBY_RADIUS_METERS)
  const { east, north } = getBoundsAround({ lat: bounds.north, lng: bounds.east }, NEARBY_RADIUS_METERS)

  for (const cell of listGridCells({ east, north, south, west })) {
    if (!dependencies.lakeRepository.hasCell(cell.id)) {
      await syncLakesInCell(dependencies, cell)
    }
  }
}

/** Call it before the partial files are deleted, because a full disk raises no error of its own type. */
function classifyError({ errorReporter, packStorage }: DownloadLakeDependencies, error: unknown): PackFailure {
  if (error instanceof PackError) {
    return error.failure
  }
  if (error instanceof NetworkError) {
    return 'networkError'
  }
  if (error instanceof ApiError) {
    return FAILURES_BY_STATUS[error.status] ?? 'serverError'
  }
  if (packStorage.getAvailableBytes() < RESERVED_SPACE_BYTES) {
    return 'outOfSpace'
  }
  errorReporter.captureError(error)

  return 'deviceError'
}

import type { OfflineLake, PackDownload, PackFailure } from '@domain/entities/OfflineLake'
import { formatAge } from '@utils/formatAge'

const BYTES_PER_MEGABYTE = 1_000_000
const MIN_SHOWN_SIZE_BYTES = 100_000

const FAILURE_TEXTS: Record<Exclude<PackFailure, 'filesMissing'>, string> = {
  appOutdated: 'get the latest Covewatch first',
  chartChanged: 'the depth chart just changed',
  corrupt: 'a file arrived damaged',
  deviceError: 'this phone couldn’t save it',
  interrupted: 'the app was closed',
  networkError: 'no signal',
  outOfSpace: 'not enough space on this phone',
  proRequired: 'it needs Covewatch Pro',
  serverError: 'Covewatch isn’t answering',
  signInRequired: 'sign in first'
}

export function formatPackSize(sizeBytes: number): string {
  return `${formatMegabytes(Math.max(sizeBytes, MIN_SHOWN_SIZE_BYTES))} MB`
}

export function formatPackSummary({ downloadedAt, sizeBytes }: OfflineLake, now: Date): string {
  return `${formatPackSize(sizeBytes)} · Updated ${formatAge(downloadedAt, now)}`
}

export function formatPackProgress({ receivedBytes, totalBytes }: PackDownload): string {
  return totalBytes === null
    ? 'Starting the download…'
    : `Downloading ${formatMegabytes(receivedBytes)} of ${formatPackSize(Math.max(totalBytes, receivedBytes))}`
}

export function formatPackFailure(failure: PackFailure, isUpdate: boolean): string {
  return failure === 'filesMissing'
    ? 'The saved copy can’t be read. Download it again.'
    : `${isUpdate ? 'Update' : 'Download'} stopped: ${FAILURE_TEXTS[failure]}.`
}

function formatMegabytes(sizeBytes: number): string {
  return (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)
}

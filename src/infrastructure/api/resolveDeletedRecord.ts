import type { PendingAction } from '@domain/entities/PendingAction'
import { hasErrorStatus } from '@domain/entities/RequestError'

/**
 * Returns null when `error` means that the record is deleted, which leaves nothing to apply, and throws any other
 * error. The 404 is for deleting a record whose create never arrived.
 */
export function resolveDeletedRecord({ kind }: PendingAction, error: unknown): null {
  const statuses = kind === 'deleteHazard' || kind === 'deleteCatch' ? [404, 410] : [410]
  if (hasErrorStatus(error, ...statuses) && error.body !== null) {
    return null
  }
  throw error
}

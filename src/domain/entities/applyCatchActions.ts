import sortBy from 'lodash/sortBy'
import { applyEditAction, applyRecordActions, getUploadState } from './applyRecordActions'
import type { LocalCatch } from './Catch'
import type { PendingAction } from './PendingAction'

/** Returns the log as it will be once `actions` are uploaded, newest `caughtAt` first. */
export function applyCatchActions(catches: LocalCatch[], actions: PendingAction[]): LocalCatch[] {
  return sortBy(applyRecordActions(catches, actions, applyAction), ({ caughtAt }) => -Date.parse(caughtAt), 'id')
}

function applyAction(loggedCatch: LocalCatch | undefined, action: PendingAction): LocalCatch | undefined {
  if (loggedCatch) {
    return applyEditAction(loggedCatch, action)
  }
  if (action.kind !== 'createCatch') {
    return undefined
  }

  const { fields, fishId } = action.payload

  return {
    ...fields,
    id: action.recordId,
    photoUrl: fishId?.photoUrl ?? null,
    thumbnailUrl: fishId?.thumbnailUrl ?? null,
    uploadState: getUploadState(action)
  }
}

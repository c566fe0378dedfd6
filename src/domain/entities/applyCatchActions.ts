import { applyEditAction, applyRecordActions, getUploadState } from './applyRecordActions'
import type { LocalCatch } from './Catch'
import type { PendingAction } from './PendingAction'

const EMPTY_FIELDS = {
  lakeId: null,
  lakeName: null,
  lat: null,
  lengthIn: null,
  lng: null,
  note: null,
  speciesName: '',
  weightLb: null
}

/** Returns the log as it will be once `actions` are uploaded, newest `caughtAt` first. */
export function applyCatchActions(catches: LocalCatch[], actions: PendingAction[]): LocalCatch[] {
  return applyRecordActions(catches, actions, applyAction)
    .map(loggedCatch => ({ caughtAtMs: Date.parse(loggedCatch.caughtAt), loggedCatch }))
    .sort(
      (first, second) => second.caughtAtMs - first.caughtAtMs || (first.loggedCatch.id < second.loggedCatch.id ? -1 : 1)
    )
    .map(({ loggedCatch }) => loggedCatch)
}

/** Returns what the `actions` of one catch hold of it, for a catch that is no longer in the log. */
export function buildCatchFromActions(actions: PendingAction[]): LocalCatch | undefined {
  const updateAction = actions.find(action => action.kind === 'updateCatch')
  const photoAction = actions.find(action => action.kind === 'uploadCatchPhoto')
  const firstAction = updateAction ?? photoAction
  if (!firstAction) {
    return undefined
  }

  return {
    ...(updateAction?.payload.fields ?? { ...EMPTY_FIELDS, caughtAt: firstAction.createdAt }),
    id: firstAction.recordId,
    pendingPhotoPath: photoAction?.payload.photoPath,
    photoUrl: null,
    thumbnailUrl: null
  }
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

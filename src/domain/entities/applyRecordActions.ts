import groupBy from 'lodash/groupBy'
import type { LocalRecord, UploadState } from './LocalRecord'
import { isActionFailed, type PendingAction } from './PendingAction'

/** Returns `records` as they will be once `actions` are uploaded. Records that exist only as actions come last. */
export function applyRecordActions<Item extends LocalRecord>(
  records: Item[],
  actions: PendingAction[],
  applyAction: (record: Item | undefined, action: PendingAction) => Item | undefined
): Item[] {
  if (actions.length === 0) {
    return records
  }

  const actionsByRecordId = new Map(Object.entries(groupBy(actions, action => action.recordId)))
  const localRecords: (Item | undefined)[] = []

  for (const record of records) {
    const recordActions = actionsByRecordId.get(record.id)
    if (recordActions) {
      actionsByRecordId.delete(record.id)
    }
    localRecords.push(recordActions ? recordActions.reduce(applyAction, record) : record)
  }
  for (const recordActions of actionsByRecordId.values()) {
    localRecords.push(recordActions.reduce(applyAction, undefined))
  }

  return localRecords.filter(record => record !== undefined)
}

/** Applies an update, a deletion or a photo change. Returns undefined for a deleted record. */
export function applyEditAction<Item extends LocalRecord>(record: Item, action: PendingAction): Item | undefined {
  const uploadState = record.uploadState === 'failed' ? 'failed' : getUploadState(action)

  switch (action.kind) {
    case 'updateCatch':
      return { ...record, ...action.payload.changes, uploadState }
    case 'updateHazard':
      return { ...record, ...action.payload.fields, uploadState }
    case 'deleteCatch':
    case 'deleteHazard':
      return isActionFailed(action) ? { ...record, uploadState } : undefined
    case 'uploadCatchPhoto':
    case 'uploadHazardPhoto':
      return { ...record, pendingPhotoPath: action.payload.photoPath, uploadState }
    case 'deleteCatchPhoto':
    case 'deleteHazardPhoto':
      return { ...record, photoUrl: null, thumbnailUrl: null, uploadState }
    default:
      return record
  }
}

export function getUploadState(action: PendingAction): UploadState {
  return isActionFailed(action) ? 'failed' : 'pending'
}

import type { FuelReportFields } from './FuelReport'
import type { HazardFields, VoteKind } from './Hazard'

export const MAX_ATTEMPTS = 10

const INITIAL_RETRY_DELAY_MS = 5000
const MAX_RETRY_DELAY_MS = 300_000

export type HazardRequest = { recordId: string } & (
  | { kind: 'createHazard'; payload: { fields: HazardFields; observedAt: string } }
  | { kind: 'updateHazard'; payload: { fields: HazardFields } }
  | { kind: 'deleteHazard'; payload: null }
  | { kind: 'uploadHazardPhoto'; payload: { photoPath: string } }
  | { kind: 'deleteHazardPhoto'; payload: null }
  | { kind: 'voteOnHazard'; payload: { voteKind: VoteKind } }
)

/** What Uploads and the sender need of a marina whose lake is not loaded. */
export type MarinaReference = { id: string; lakeId: string; name: string }

export type FuelRequest = { recordId: string } & (
  | { kind: 'createFuelReport'; payload: { fields: FuelReportFields; marina: MarinaReference } }
  | { kind: 'flagFuelReport'; payload: { marina: MarinaReference } }
)

/** A write to the record `recordId`. A create uses `recordId` as its `clientId`. */
export type ActionRequest = HazardRequest | FuelRequest

export type ActionError = { kind: 'transient' | 'rateLimited' | 'rejected'; message: string }

export type PendingAction<Request extends ActionRequest = ActionRequest> = Request & {
  attempts: number
  createdAt: string
  error: ActionError | null
  id: string
  nextAttemptAtMs: number
  userId: string
  /** True once a request may have reached the server, whether or not its response arrived. */
  wasSent: boolean
}

export function isFuelAction(action: PendingAction): action is PendingAction<FuelRequest> {
  return action.kind === 'createFuelReport' || action.kind === 'flagFuelReport'
}

/** Returns the request that deletes the record which `action` creates, or null when it creates no deletable record. */
export function getUndoRequest({ kind, recordId }: PendingAction): ActionRequest | null {
  return kind === 'createHazard' ? { kind: 'deleteHazard', payload: null, recordId } : null
}

/** False for a fuel report, which has no later actions to hold back or cancel. */
export function isCreateAction(action: PendingAction): boolean {
  return getUndoRequest(action) !== null
}

/** A failed action is shown as "Not uploaded" and is not retried on a timer. */
export function isActionFailed(action: PendingAction): boolean {
  return action.error?.kind === 'rejected' || action.attempts >= MAX_ATTEMPTS
}

export function getRetryDelayMs(attempts: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (attempts - 1), MAX_RETRY_DELAY_MS)
}

export function getActionPhotoPath({ payload }: ActionRequest): string | undefined {
  return payload && 'photoPath' in payload ? payload.photoPath : undefined
}

/**
 * Returns the next action of each record. The actions of a record run in order; a failed action is skipped, unless it
 * is the create that the others depend on.
 */
export function findRunnableActions(actions: PendingAction[]): PendingAction[] {
  const runnableActions: PendingAction[] = []
  const blockedRecordIds = new Set<string>()

  for (const action of actions) {
    if (!isActionFailed(action) && !blockedRecordIds.has(action.recordId)) {
      runnableActions.push(action)
    }
    if (!isActionFailed(action) || isCreateAction(action)) {
      blockedRecordIds.add(action.recordId)
    }
  }

  return runnableActions
}

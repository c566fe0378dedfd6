import type { CatchFields } from './Catch'
import type { FishIdReference } from './FishId'
import type { FuelReportFields } from './FuelReport'
import type { HazardFields, VoteKind } from './Hazard'

export const MAX_ATTEMPT_COUNT = 10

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
  | { kind: 'createFuelReport'; payload: { fields: FuelReportFields; marina: MarinaReference; replacesId?: string } }
  | { kind: 'flagFuelReport'; payload: { marina: MarinaReference } }
)

export type CatchRequest = { recordId: string } & (
  | { kind: 'createCatch'; payload: { fields: CatchFields; fishId: FishIdReference | null } }
  // Only `changes` is sent. `fields` is the whole catch, from which a deleted one can be saved again.
  | { kind: 'updateCatch'; payload: { changes: Partial<CatchFields>; fields: CatchFields } }
  | { kind: 'deleteCatch'; payload: null }
  | { kind: 'uploadCatchPhoto'; payload: { photoPath: string } }
  | { kind: 'deleteCatchPhoto'; payload: null }
)

/** A write to the record `recordId`. A create uses `recordId` as its `clientId`. */
export type ActionRequest = HazardRequest | FuelRequest | CatchRequest

type ActionError = { kind: 'transient' | 'rateLimited' | 'rejected'; message: string }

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

const CATCH_ACTION_KINDS: ActionRequest['kind'][] = [
  'createCatch',
  'updateCatch',
  'deleteCatch',
  'uploadCatchPhoto',
  'deleteCatchPhoto'
]

export function isCatchAction(action: PendingAction): action is PendingAction<CatchRequest> {
  return CATCH_ACTION_KINDS.includes(action.kind)
}

export function isFuelAction(action: PendingAction): action is PendingAction<FuelRequest> {
  return action.kind === 'createFuelReport' || action.kind === 'flagFuelReport'
}

/** False for a fuel report, which has no later actions to hold back or cancel. */
export function isCreateAction(action: PendingAction): boolean {
  return action.kind === 'createCatch' || action.kind === 'createHazard'
}

/** A failed action is shown as "Not uploaded" and is not retried on a timer. */
export function isActionFailed(action: PendingAction): boolean {
  return action.error?.kind === 'rejected' || action.attempts >= MAX_ATTEMPT_COUNT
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

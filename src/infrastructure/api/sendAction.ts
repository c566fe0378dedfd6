import { isCatchAction, isFuelAction, type PendingAction } from '@domain/entities/PendingAction'
import { sendCatchAction, type SendCatchActionDependencies } from './sendCatchAction'
import { sendFuelAction, type SendFuelActionDependencies } from './sendFuelAction'
import { sendHazardAction, type SendHazardActionDependencies } from './sendHazardAction'

type SendActionDependencies = SendCatchActionDependencies & SendFuelActionDependencies & SendHazardActionDependencies

/** Passes `action` to the sender of its record type. */
export function sendAction(dependencies: SendActionDependencies, action: PendingAction): Promise<void> {
  if (isCatchAction(action)) {
    return sendCatchAction(dependencies, action)
  }
  if (isFuelAction(action)) {
    return sendFuelAction(dependencies, action)
  }

  return sendHazardAction(dependencies, action)
}

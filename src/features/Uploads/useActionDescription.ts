import { isCatchAction, isFuelAction, type PendingAction } from '@domain/entities/PendingAction'
import { useCatch } from '@hooks/useCatch'
import { useDependencies } from '@hooks/useDependencies'
import { useStore } from 'zustand'
import type { ActionDescription } from './ActionDescription'
import { describeCatchAction } from './describeCatchAction'
import { describeFuelAction } from './describeFuelAction'
import { describeHazardAction } from './describeHazardAction'

/** Passes `action` to the describer of its record type. */
export function useActionDescription(action: PendingAction): ActionDescription {
  const { hazardIndexStore } = useDependencies()
  const hazardType = useStore(hazardIndexStore, ({ hazards }) => hazards.find(({ id }) => id === action.recordId)?.type)
  const loggedCatch = useCatch(action.recordId)

  if (isCatchAction(action)) {
    return describeCatchAction(action, loggedCatch?.speciesName)
  }
  if (isFuelAction(action)) {
    return describeFuelAction(action)
  }

  return describeHazardAction(action, hazardType)
}

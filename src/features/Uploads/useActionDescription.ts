import { isFuelAction, type PendingAction } from '@domain/entities/PendingAction'
import { useDependencies } from '@hooks/useDependencies'
import { useStore } from 'zustand'
import type { ActionDescription } from './ActionDescription'
import { describeFuelAction } from './describeFuelAction'
import { describeHazardAction } from './describeHazardAction'

/** Passes `action` to the describer of its record type. */
export function useActionDescription(action: PendingAction): ActionDescription {
  const { hazardIndexStore } = useDependencies()
  const hazardType = useStore(hazardIndexStore, ({ hazards }) => hazards.find(({ id }) => id === action.recordId)?.type)

  if (isFuelAction(action)) {
    return describeFuelAction(action)
  }

  return describeHazardAction(action, hazardType)
}

import type { TripState } from '@domain/underway/createTripMonitor'
import { getUnderwayStatus, type UnderwayStatus } from '@domain/underway/UnderwayStatus'
import { useDependencies } from '@hooks/useDependencies'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useUserPlacement } from '@hooks/useUserPlacement'
import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import type { Voice } from './useVoice'

// A status that ends within this time is shown but not spoken.
const SPEECH_DELAY_MS = 5000

const SPOKEN_STATUSES: Partial<Record<UnderwayStatus, string>> = {
  hazardsMissing: 'Hazards here are not loaded. You may get no warnings.',
  locationApproximate: 'Precise location is off.',
  noLake: 'No mapped lake here. You may get no warnings.',
  weakSignal: 'Weak GPS signal.'
}

/** Also speaks a lasting fault, since a driver who hears nothing would take the silence for no hazards. */
export function useUnderwayStatus(
  trip: TripState,
  speakMessage: Voice['speakMessage']
): { status: UnderwayStatus; syncedAt: string | null } {
  const { hazardRepository } = useDependencies()
  const { isLocationApproximate, isLocationOff } = useLocationAccess()
  const placement = useUserPlacement()
  const syncedAt = useStore(hazardRepository, ({ syncStatesByLakeId }) =>
    placement.status === 'water' ? (syncStatesByLakeId[placement.lake.id]?.syncedAt ?? null) : null
  )
  const status = getUnderwayStatus({ ...trip, isLocationApproximate, isLocationOff, placement, syncedAt })
  const announceStatus = useEffectEvent((message: string) => speakMessage(message))

  useEffect(() => {
    const message = SPOKEN_STATUSES[status]
    if (!message) {
      return undefined
    }

    const timeoutId = setTimeout(() => announceStatus(message), SPEECH_DELAY_MS)

    return () => clearTimeout(timeoutId)
  }, [status])

  return { status, syncedAt }
}

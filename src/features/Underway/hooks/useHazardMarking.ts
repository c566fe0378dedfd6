import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { LocationFix } from '@domain/entities/LocationFix'
import type { TripState } from '@domain/underway/createTripMonitor'
import { markHazard } from '@domain/useCases/hazards/markHazard'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { useEffect, useState } from 'react'

const UNDO_TIMEOUT_MS = 8000

type HazardMarking = {
  /** Undefined until the trip has a position. */
  markHere: (() => void) | undefined
  removeMark: (draft: HazardDraft) => void
  undoableDraft: HazardDraft | undefined
}

export function useHazardMarking({ lastTrack, track }: TripState): HazardMarking {
  const dependencies = useDependencies()
  const userId = useUser()?.id ?? null
  const { showError } = useToast()
  const [undoableDraft, setUndoableDraft] = useState<HazardDraft>()

  useEffect(() => {
    const timeoutId = setTimeout(() => setUndoableDraft(undefined), UNDO_TIMEOUT_MS)

    return () => clearTimeout(timeoutId)
  }, [undoableDraft])

  // Success gets no toast, because the Undo banner confirms it.
  function markAtFix(fix: LocationFix): void {
    try {
      setUndoableDraft(markHazard(dependencies, userId, { fix, hasSignal: track !== null }))
      notificationAsync(NotificationFeedbackType.Success).catch(dependencies.errorReporter.captureError)
    } catch (error) {
      showError(error)
    }
  }

  function removeMark(draft: HazardDraft): void {
    dependencies.hazardDraftRepository.removeDraft(draft.id)
    setUndoableDraft(undefined)
  }

  return { markHere: lastTrack ? () => markAtFix(lastTrack.fix) : undefined, removeMark, undoableDraft }
}

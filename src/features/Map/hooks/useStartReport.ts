import { getFixPositionSource, type PositionSource } from '@domain/entities/HazardDraft'
import { getBoundsCenter, type Position } from '@domain/entities/Position'
import { createHazardDraft } from '@domain/useCases/hazards/createHazardDraft'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { router, useFocusEffect } from 'expo-router'
import { useCallback, useRef } from 'react'
import { isFixInFocus } from './useNearbyOrigin'

type ReportStarters = {
  reportAtPosition: (position: Position) => void
  /** Uses the GPS fix at the time of the call, or the center of the map without one. */
  reportHere: () => void
}

export function useStartReport(): ReportStarters {
  const dependencies = useDependencies()
  const user = useUser()
  // Keeps a double tap from creating two drafts.
  const isOpeningRef = useRef(false)

  useFocusEffect(
    useCallback(() => {
      isOpeningRef.current = false
    }, [])
  )

  function openDraft(position: Position, positionSource: PositionSource): void {
    if (!isOpeningRef.current) {
      const draft = createHazardDraft(dependencies, user?.id ?? null, position, positionSource)
      dependencies.hazardDraftRepository.saveDraft(draft)
      isOpeningRef.current = true
      router.push(`/report/${draft.id}`)
    }
  }

  function reportAtPosition(position: Position): void {
    openDraft(position, { kind: 'manual' })
  }

  function reportHere(): void {
    const { fix } = dependencies.locationStore.getState()
    const { focus, viewport } = dependencies.mapStore.getState()
    if (fix && isFixInFocus(fix, focus)) {
      openDraft(fix.position, getFixPositionSource(fix, dependencies.now()))
    } else if (viewport) {
      openDraft(getBoundsCenter(viewport.bounds), { kind: 'mapCenter' })
    }
  }

  return { reportAtPosition, reportHere }
}

import type { CatchDraft } from '@domain/entities/CatchDraft'
import type { CatchContext } from '@domain/useCases/catches/createCatchDraft'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { router, type Href } from 'expo-router'
import { useRef } from 'react'

type DraftFactory = (context: CatchContext) => CatchDraft | Promise<CatchDraft>

/** Returns a function that replaces the current screen with a prefilled Log Catch form. */
export function useOpenCatchDraft(
  replaceScreen: (href: Href) => void = router.replace
): (createDraft: DraftFactory) => void {
  const { catchDraftRepository, locationStore } = useDependencies()
  const { showError } = useToast()
  const chosenLake = useChosenLake()
  const user = useUser()
  // Keeps a double tap from creating two drafts.
  const isOpeningRef = useRef(false)

  return async createDraft => {
    if (!user || isOpeningRef.current) {
      return
    }

    isOpeningRef.current = true
    try {
      const draft = await createDraft({ chosenLake, fix: locationStore.getState().fix, userId: user.id })
      catchDraftRepository.saveDraft(draft)
      replaceScreen(`/catches/${draft.id}/edit`)
    } catch (error) {
      isOpeningRef.current = false
      showError(error)
    }
  }
}

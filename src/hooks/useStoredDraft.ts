import type { DraftRepository } from '@domain/repositories/DraftRepository'
import { removeDrafts, type FormDraft } from '@domain/useCases/drafts/removeDrafts'
import { useEffect, useEffectEvent, useRef } from 'react'
import type { UseFormSubscribe } from 'react-hook-form'
import { useDependencies } from './useDependencies'
import { useUser } from './useSession'

type StoredDraftOptions<Draft extends FormDraft> = {
  draft: Draft
  draftRepository: DraftRepository<Draft>
  /** The draft is stored only while this returns true. By default it is always stored. */
  shouldStore?: (draft: Draft, values: Draft['values']) => boolean
  subscribe: UseFormSubscribe<Draft['values']>
}

type StoredDraft = {
  isRemoved: () => boolean
  /** Also deletes the draft's photo file, unless a pending action needs it. */
  removeDraft: () => void
}

/** Stores each change to a form, so that its input survives the system ending the app. */
export function useStoredDraft<Draft extends FormDraft>({
  draft,
  draftRepository,
  shouldStore,
  subscribe
}: StoredDraftOptions<Draft>): StoredDraft {
  const dependencies = useDependencies()
  const user = useUser()
  // A form still receives taps and text events while its screen closes.
  const isRemovedRef = useRef(false)

  const storeValues = useEffectEvent((values: Draft['values']) => {
    if (isRemovedRef.current || shouldStore?.(draft, values) === false) {
      draftRepository.removeDraft(draft.id)
    } else {
      draftRepository.saveDraft({ ...draft, values })
    }
  })

  useEffect(
    () => subscribe({ callback: ({ values }) => storeValues(values), formState: { values: true } }),
    [subscribe]
  )

  function removeDraft(): void {
    isRemovedRef.current = true
    removeDrafts(dependencies, user?.id, draftRepository, ({ id }) => id === draft.id)
  }

  return { isRemoved: () => isRemovedRef.current, removeDraft }
}

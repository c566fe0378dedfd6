import { getCatchPhoto, isCatchLimitReached } from '@domain/entities/Catch'
import {
  buildCatchFormSchema,
  hasUnsavedInput,
  type CatchDraft,
  type CatchFormValues,
  type CatchSubmission
} from '@domain/entities/CatchDraft'
import { resolveFormPhoto, type Photo } from '@domain/entities/Photo'
import { saveCatch } from '@domain/useCases/catches/saveCatch'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { useDiscardGuard, type DiscardGuard } from '@hooks/useDiscardGuard'
import { useProAccess } from '@hooks/useProAccess'
import { useStoredDraft } from '@hooks/useStoredDraft'
import { useToast } from '@hooks/useToast'
import { useForm, useWatch, type Control } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { useCatches } from '../hooks/useCatches'
import { useCatchSync } from '../hooks/useCatchSync'

export type CatchFormControl = Control<CatchFormValues, unknown, CatchSubmission>

type CatchForm = {
  closeForm: () => void
  control: CatchFormControl
  displayedPhoto: Photo | null
  guard: DiscardGuard
  /** The size of the log without this catch. */
  otherCatchCount: number
  submitForm: () => void
}

export function useCatchForm(draft: CatchDraft): CatchForm {
  const dependencies = useDependencies()
  const { catchDraftRepository, connectivity } = dependencies
  const catches = useCatches()
  const { isDownloaded } = useCatchSync()
  const { isPro, openPaywall } = useProAccess()
  const { saveWithToast } = useToast()
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: draft.values,
    mode: 'onChange',
    resolver: zodResolver(buildCatchFormSchema(dependencies.now))
  })
  const guard = useDiscardGuard(
    useWatch({ compute: (values: CatchFormValues) => hasUnsavedInput(draft, values), control })
  )
  const storedDraft = useStoredDraft({
    draft,
    draftRepository: catchDraftRepository,
    shouldStore: hasUnsavedInput,
    subscribe
  })
  const otherCatchCount = catches.filter(({ id }) => id !== draft.id).length
  const currentCatch = catches.find(({ id }) => id === draft.id)
  const formPhoto = useWatch({ control, name: 'photo' })
  const displayedPhoto = currentCatch
    ? resolveFormPhoto(formPhoto, { currentPhoto: getCatchPhoto(currentCatch), savedPhoto: draft.savedValues?.photo })
    : formPhoto

  function closeForm(): void {
    storedDraft.removeDraft()
    guard.closeScreen()
  }

  function saveSubmission(submission: CatchSubmission): void {
    if (storedDraft.isRemoved()) {
      return
    }

    Keyboard.dismiss()
    const message = connectivity.isOnline() ? 'Catch saved' : 'Catch saved on your phone'
    if (!draft.savedValues && isCatchLimitReached(otherCatchCount, isPro)) {
      openPaywall('catches')
    } else if (saveWithToast(() => saveCatch(dependencies, { catches, isDownloaded }, draft, submission), message)) {
      closeForm()
    }
  }

  return {
    closeForm,
    control,
    displayedPhoto,
    guard,
    otherCatchCount,
    submitForm: () => handleSubmit(saveSubmission)()
  }
}

import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { DiscardSheet } from '@components/Sheets/DiscardSheet'
import { getHazardPhoto, type LocalHazard } from '@domain/entities/Hazard'
import {
  createHazardEditDraft,
  hasUnsavedChanges,
  type HazardDraft,
  type HazardFormValues,
  type HazardSubmission
} from '@domain/entities/HazardDraft'
import { resolveFormPhoto } from '@domain/entities/Photo'
import { editHazard } from '@domain/useCases/hazards/editHazard'
import { NotFoundScreen } from '@features/Shell/NotFoundScreen'
import { useDependencies } from '@hooks/useDependencies'
import { useDiscardGuard } from '@hooks/useDiscardGuard'
import { useUser } from '@hooks/useSession'
import { useStoredDraft } from '@hooks/useStoredDraft'
import { useToast } from '@hooks/useToast'
import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { MissingHazardScreen } from '../MissingHazardScreen'
import { useHazard } from '../useHazard'
import { HazardForm } from './HazardForm'
import { useHazardForm } from './useHazardForm'

type EditHazardScreenProps = { hazardId: string }

/** Resumes the stored edit of the hazard, or starts one. The form stays open if a sync unloads or hides the hazard. */
export function EditHazardScreen({ hazardId }: EditHazardScreenProps): ReactNode {
  const { hazardDraftRepository } = useDependencies()
  const user = useUser()
  const { detailQuery, hazard } = useHazard(hazardId)
  const [draft, setDraft] = useState(() =>
    hazardDraftRepository.listDrafts().find(({ id, savedValues }) => id === hazardId && savedValues)
  )
  if (!draft && hazard) {
    setDraft(createHazardEditDraft(hazard))
  }
  if (!draft) {
    return <MissingHazardScreen detailQuery={detailQuery} />
  }

  return user && draft.userId === user.id ? (
    <HazardEditor draft={draft} hazard={hazard} userId={user.id} />
  ) : (
    <NotFoundScreen />
  )
}

type HazardEditorProps = { draft: HazardDraft; hazard: LocalHazard | undefined; userId: string }

function HazardEditor({ draft, hazard, userId }: HazardEditorProps): ReactNode {
  const dependencies = useDependencies()
  const { saveWithToast } = useToast()
  const form = useHazardForm(draft.values)
  const guard = useDiscardGuard(
    useWatch({ compute: (values: HazardFormValues) => hasUnsavedChanges(draft, values), control: form.control })
  )
  const storedDraft = useStoredDraft({
    draft,
    draftRepository: dependencies.hazardDraftRepository,
    shouldStore: hasUnsavedChanges,
    subscribe: form.subscribe
  })
  const formPhoto = useWatch({ control: form.control, name: 'photo' })
  const displayedPhoto = hazard
    ? resolveFormPhoto(formPhoto, { currentPhoto: getHazardPhoto(hazard), savedPhoto: draft.savedValues?.photo })
    : formPhoto

  function closeForm(): void {
    storedDraft.removeDraft()
    guard.closeScreen()
  }

  function saveChanges(submission: HazardSubmission): void {
    if (saveWithToast(() => editHazard(dependencies, userId, draft, submission), 'Changes saved')) {
      closeForm()
    }
  }

  return (
    <Screen background="surface">
      <ScreenHeader isModal title="Edit report" />
      <HazardForm
        displayedPhoto={displayedPhoto}
        form={form}
        hazardId={draft.id}
        onSubmit={saveChanges}
        submitLabel="Save changes"
      />
      <DiscardSheet guard={guard} message="Your report will stay as it was." onDiscard={closeForm} />
    </Screen>
  )
}

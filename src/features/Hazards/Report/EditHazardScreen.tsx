import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { getHazardPhoto, type LocalHazard } from '@domain/entities/Hazard'
import { getHazardFormValues, type HazardSubmission } from '@domain/entities/HazardDraft'
import { editHazard } from '@domain/useCases/hazards/editHazard'
import { releasePhoto } from '@domain/useCases/queue/releasePhoto'
import { NotFoundScreen } from '@features/Shell/NotFoundScreen'
import { useDependencies } from '@hooks/useDependencies'
import { useDiscardGuard } from '@hooks/useDiscardGuard'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import isEqual from 'lodash/isEqual'
import { useState, type ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { MissingHazardScreen } from '../MissingHazardScreen'
import { useHazard } from '../useHazard'
import { HazardForm } from './HazardForm'
import { useHazardForm } from './useHazardForm'

type EditHazardScreenProps = { hazardId: string }

export function EditHazardScreen({ hazardId }: EditHazardScreenProps): ReactNode {
  const user = useUser()
  const { detailQuery, hazard: currentHazard } = useHazard(hazardId)
  // The form stays open, with its input, if a sync unloads or hides the hazard meanwhile.
  const [openedHazard, setOpenedHazard] = useState(currentHazard)
  if (currentHazard && !openedHazard) {
    setOpenedHazard(currentHazard)
  }

  const hazard = currentHazard ?? openedHazard
  if (!hazard) {
    return <MissingHazardScreen detailQuery={detailQuery} />
  }

  return hazard.authorId === user?.id ? <HazardEditor hazard={hazard} userId={user.id} /> : <NotFoundScreen />
}

type HazardEditorProps = { hazard: LocalHazard; userId: string }

function HazardEditor({ hazard, userId }: HazardEditorProps): ReactNode {
  const dependencies = useDependencies()
  const { saveWithToast } = useToast()
  const [initialValues] = useState(() => getHazardFormValues(hazard))
  const form = useHazardForm(initialValues)
  const { isDirty } = useFormState({ control: form.control })
  const guard = useDiscardGuard(isDirty)

  function saveChanges({ fields, photo }: HazardSubmission): void {
    // A pending photo can finish uploading while the form is open, which deletes its local file.
    const currentPhoto = isEqual(photo, initialValues.photo) ? getHazardPhoto(hazard) : photo
    if (
      saveWithToast(() => editHazard(dependencies, userId, hazard, { fields, photo: currentPhoto }), 'Changes saved')
    ) {
      guard.closeScreen()
    }
  }

  function discardChanges(): void {
    releasePhoto(dependencies, userId, form.getValues('photo'))
    guard.closeScreen()
  }

  return (
    <Screen background="surface">
      <ScreenHeader isModal title="Edit report" />
      <HazardForm form={form} hazardId={hazard.id} onSubmit={saveChanges} submitLabel="Save changes" />
      {guard.isPromptVisible && (
        <ConfirmSheet
          cancelLabel="Keep editing"
          confirmLabel="Discard changes"
          message="Your report will stay as it was."
          onCancel={guard.cancelPrompt}
          onConfirm={discardChanges}
          title="Discard your changes?"
        />
      )}
    </Screen>
  )
}

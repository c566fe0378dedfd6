import { useGoBack } from '@hooks/useGoBack'
import { useToast } from '@hooks/useToast'
import { router, type Href } from 'expo-router'
import upperFirst from 'lodash/upperFirst'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { ConfirmSheet } from '../Sheets/ConfirmSheet'
import { Button } from './Button'
import { ButtonRow } from './ButtonRow'

type EditDeleteButtonsProps = { deleteWarning: string; editHref: Href; onDelete: () => void; recordNoun: string }

/** The owner's actions on a detail screen. Delete asks first, and goes back once `onDelete` has returned. */
export function EditDeleteButtons({
  deleteWarning,
  editHref,
  onDelete,
  recordNoun
}: EditDeleteButtonsProps): ReactNode {
  const goBack = useGoBack()
  const { saveWithToast } = useToast()
  const [isPromptOpen, setIsPromptOpen] = useState(false)

  function deleteRecord(): void {
    setIsPromptOpen(false)
    if (saveWithToast(onDelete, `${upperFirst(recordNoun)} deleted`)) {
      goBack()
    }
  }

  return (
    <>
      <ButtonRow>
        <Button icon={Pencil} label="Edit" onPress={() => router.navigate(editHref)} />
        <Button icon={Trash} label="Delete" onPress={() => setIsPromptOpen(true)} variant="secondary" />
      </ButtonRow>
      {isPromptOpen && (
        <ConfirmSheet
          confirmLabel={`Delete ${recordNoun}`}
          message={`${deleteWarning} This can’t be undone.`}
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={deleteRecord}
          title={`Delete this ${recordNoun}?`}
        />
      )}
    </>
  )
}

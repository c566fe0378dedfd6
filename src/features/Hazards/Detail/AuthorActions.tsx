import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { enqueueDeletion } from '@domain/useCases/queue/enqueueDeletion'
import { useDependencies } from '@hooks/useDependencies'
import { useGoBack } from '@hooks/useGoBack'
import { useToast } from '@hooks/useToast'
import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'

type AuthorActionsProps = { hazardId: string; userId: string }

export function AuthorActions({ hazardId, userId }: AuthorActionsProps): ReactNode {
  const dependencies = useDependencies()
  const goBack = useGoBack()
  const { saveWithToast } = useToast()
  const [isPromptOpen, setIsPromptOpen] = useState(false)

  function deleteHazard(): void {
    setIsPromptOpen(false)
    const isDeleted = saveWithToast(
      () => enqueueDeletion(dependencies, userId, { kind: 'deleteHazard', payload: null, recordId: hazardId }),
      'Report deleted'
    )
    if (isDeleted) {
      goBack()
    }
  }

  return (
    <>
      <ButtonRow>
        <Button icon={Pencil} label="Edit" onPress={() => router.navigate(`/hazards/${hazardId}/edit`)} />
        <Button icon={Trash} label="Delete" onPress={() => setIsPromptOpen(true)} variant="secondary" />
      </ButtonRow>
      {isPromptOpen && (
        <ConfirmSheet
          confirmLabel="Delete report"
          message="Other boaters will no longer see this hazard. This can’t be undone."
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={deleteHazard}
          title="Delete this report?"
        />
      )}
    </>
  )
}

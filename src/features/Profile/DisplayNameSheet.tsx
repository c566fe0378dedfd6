import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { FormTextField } from '@components/Fields/FormTextField'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { useDisplayNameForm } from '@features/SignIn/useDisplayNameForm'
import { useToast } from '@hooks/useToast'
import type { ReactNode } from 'react'

type DisplayNameSheetProps = { onClose: () => void }

export function DisplayNameSheet({ onClose }: DisplayNameSheetProps): ReactNode {
  const { showSuccess } = useToast()
  const { fieldProps, isSaving, submitForm } = useDisplayNameForm(() => {
    onClose()
    showSuccess('Name saved')
  })

  return (
    <ModalSheet onClose={onClose} title="Your name">
      <AppText color="textMuted">Other boaters see this name on your reports.</AppText>
      <FormTextField {...fieldProps} />
      <Button isLoading={isSaving} label="Save name" onPress={submitForm} />
    </ModalSheet>
  )
}

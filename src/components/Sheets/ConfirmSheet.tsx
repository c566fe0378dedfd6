import type { ReactNode } from 'react'
import { AppText } from '../AppText'
import { Button, type ButtonVariant } from '../Buttons/Button'
import { ModalSheet } from './ModalSheet'

type ConfirmSheetProps = {
  cancelLabel?: string
  /** Shown above `message`. */
  children?: ReactNode
  confirmLabel: string
  confirmVariant?: ButtonVariant
  isLoading?: boolean
  message: string
  onCancel: () => void
  onConfirm: () => void
  title: string
}

export function ConfirmSheet({
  cancelLabel = 'Cancel',
  children,
  confirmLabel,
  confirmVariant = 'danger',
  isLoading,
  message,
  onCancel,
  onConfirm,
  title
}: ConfirmSheetProps): ReactNode {
  return (
    <ModalSheet onClose={onCancel} title={title}>
      {children}
      <AppText color="textMuted">{message}</AppText>
      <Button isLoading={isLoading} label={confirmLabel} onPress={onConfirm} variant={confirmVariant} />
      <Button label={cancelLabel} onPress={onCancel} variant="secondary" />
    </ModalSheet>
  )
}

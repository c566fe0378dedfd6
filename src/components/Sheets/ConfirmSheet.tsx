import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '../AppText'
import { Button, type ButtonVariant } from '../Buttons/Button'
import { ModalSheet } from './ModalSheet'

type ConfirmSheetProps = ConfirmPromptProps & { title: string }

export function ConfirmSheet({ title, ...promptProps }: ConfirmSheetProps): ReactNode {
  return (
    <ModalSheet onClose={promptProps.onCancel} title={title}>
      <ConfirmPrompt {...promptProps} />
    </ModalSheet>
  )
}

type ConfirmPromptProps = {
  cancelLabel?: string
  /** Shown above `message`. */
  children?: ReactNode
  confirmLabel: string
  confirmVariant?: ButtonVariant
  isLoading?: boolean
  message: string
  onCancel: () => void
  onConfirm: () => void
}

/** The content of a `ConfirmSheet`, for a step of a sheet that is already open. */
export function ConfirmPrompt({
  cancelLabel = 'Cancel',
  children,
  confirmLabel,
  confirmVariant = 'danger',
  isLoading,
  message,
  onCancel,
  onConfirm
}: ConfirmPromptProps): ReactNode {
  return (
    <>
      {children}
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      <Button isLoading={isLoading} label={confirmLabel} onPress={onConfirm} variant={confirmVariant} />
      <Button label={cancelLabel} onPress={onCancel} variant="secondary" />
    </>
  )
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm }
})

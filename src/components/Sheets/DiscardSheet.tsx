import type { DiscardGuard } from '@hooks/useDiscardGuard'
import type { ReactNode } from 'react'
import { ConfirmSheet } from './ConfirmSheet'

type DiscardSheetProps = {
  cancelLabel?: string
  guard: DiscardGuard
  message: string
  /** Replaces `guard.closeScreen` for a form that must also delete its draft. */
  onDiscard?: () => void
  /** Names a new record. Without it, the sheet asks about changes to an existing one. */
  recordNoun?: string
}

/** The prompt of `useDiscardGuard`. It renders nothing until the user tries to leave. */
export function DiscardSheet({
  cancelLabel = 'Keep editing',
  guard,
  message,
  onDiscard,
  recordNoun
}: DiscardSheetProps): ReactNode {
  if (!guard.isPromptVisible) {
    return null
  }

  return (
    <ConfirmSheet
      cancelLabel={cancelLabel}
      confirmLabel={`Discard ${recordNoun ?? 'changes'}`}
      message={message}
      onCancel={guard.cancelPrompt}
      onConfirm={onDiscard ?? guard.closeScreen}
      title={recordNoun ? `Discard this ${recordNoun}?` : 'Discard your changes?'}
    />
  )
}

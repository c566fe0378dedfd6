import type { ReactNode } from 'react'
import { AppText } from '../AppText'

type FieldErrorProps = { message: string | undefined }

export function FieldError({ message }: FieldErrorProps): ReactNode {
  if (!message) {
    return null
  }

  return (
    <AppText aria-live="polite" color="danger" role="alert" variant="captionStrong">
      {message}
    </AppText>
  )
}

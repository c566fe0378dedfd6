import { useAnnouncement } from '@hooks/useAnnouncement'
import type { ReactNode } from 'react'
import { AppText } from '../AppText'

type FieldErrorProps = { message: string | undefined }

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message)
  if (!message) {
    return null
  }

  return (
    <AppText color="danger" role="alert" variant="captionStrong">
      {message}
    </AppText>
  )
}

import { getErrorMessage, hasErrorStatus, NetworkError } from '@domain/entities/RequestError'
import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { EmptyState } from './EmptyState'

type ErrorStateProps = { error: unknown; onRetry: () => void }

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const isOffline = error instanceof NetworkError

  return (
    <EmptyState
      action={
        hasErrorStatus(error, 401)
          ? { label: 'Sign in', onPress: () => router.navigate('/sign-in') }
          : { label: 'Retry', onPress: onRetry }
      }
      description={getErrorMessage(error)}
      icon={isOffline ? CloudOff : CircleAlert}
      title={isOffline ? 'No connection' : 'That didn’t load'}
    />
  )
}

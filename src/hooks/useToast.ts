import { getErrorMessage, isRequestError } from '@domain/entities/RequestError'
import type { Toast } from '@stores/toastStore'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { AccessibilityInfo } from 'react-native'
import { useDependencies } from './useDependencies'

type ToastActions = {
  /** Runs a write to the phone's storage and shows its outcome. Returns whether it succeeded. */
  saveWithToast: (write: () => void, successMessage: string) => boolean
  showError: (error: unknown) => void
  showFailure: (message: string) => void
  showSuccess: (message: string) => void
}

export function useToast(): ToastActions {
  const { errorReporter, toastStore } = useDependencies()

  function showToast(toast: Toast): void {
    const feedbackType = toast.tone === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error
    toastStore.setState({ toast })
    AccessibilityInfo.announceForAccessibility(toast.message)
    notificationAsync(feedbackType).catch(errorReporter.captureError)
  }

  function showFailure(message: string): void {
    showToast({ message, tone: 'error' })
  }

  function showError(error: unknown): void {
    if (!isRequestError(error)) {
      errorReporter.captureError(error)
    }
    showFailure(getErrorMessage(error))
  }

  function showSuccess(message: string): void {
    showToast({ message, tone: 'success' })
  }

  function saveWithToast(write: () => void, successMessage: string): boolean {
    try {
      write()
    } catch (error) {
      showError(error)

      return false
    }
    showSuccess(successMessage)

    return true
  }

  return { saveWithToast, showError, showFailure, showSuccess }
}

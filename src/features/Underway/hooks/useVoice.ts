import { useDependencies } from '@hooks/useDependencies'
import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { createSpeechQueue } from '../createSpeechQueue'

export type Voice = {
  /** The phone could not speak the last message. */
  hasFailed: boolean
  isMuted: boolean
  /** Waits for the current message to end, unless `isUrgent`. */
  speakMessage: (message: string, options?: { isUrgent: boolean }) => void
  toggleMute: () => void
}

/** Mute is not stored, so that a trip never starts silent because of an earlier one. */
export function useVoice(): Voice {
  const { errorReporter } = useDependencies()
  const [isMuted, setIsMuted] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const [speechQueue] = useState(() => createSpeechQueue(errorReporter, setHasFailed))

  useEffect(() => speechQueue.clearQueue, [speechQueue])

  function speakMessage(message: string, options?: { isUrgent: boolean }): void {
    if (isMuted) {
      AccessibilityInfo.announceForAccessibility(message)

      return
    }

    if (options?.isUrgent) {
      speechQueue.clearQueue()
    }
    speechQueue.enqueueMessage(message)
  }

  function toggleMute(): void {
    setIsMuted(!isMuted)
    if (isMuted) {
      speechQueue.enqueueMessage('Voice on.')
    } else {
      speechQueue.clearQueue()
    }
  }

  return { hasFailed, isMuted, speakMessage, toggleMute }
}

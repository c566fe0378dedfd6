import { useDependencies } from '@hooks/useDependencies'
import { speak, stop as stopSpeech } from 'expo-speech'
import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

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

  useEffect(() => () => void stopSpeech().catch(errorReporter.captureError), [errorReporter])

  function enqueueSpeech(message: string): void {
    speak(message, {
      // Android passes this to `Locale(language)`, which does not parse a region.
      language: 'en',
      onError: () => setHasFailed(true),
      onStart: () => setHasFailed(false),
      // On iOS, the app's own audio session stops music and is muted by the silent switch.
      useApplicationAudioSession: false
    })
  }

  function speakMessage(message: string, options?: { isUrgent: boolean }): void {
    if (isMuted) {
      AccessibilityInfo.announceForAccessibility(message)

      return
    }

    // The native module runs its calls in order, so the stop needs no await.
    if (options?.isUrgent) {
      stopSpeech().catch(errorReporter.captureError)
    }
    enqueueSpeech(message)
  }

  function toggleMute(): void {
    setIsMuted(!isMuted)
    if (isMuted) {
      enqueueSpeech('Voice on.')
    } else {
      stopSpeech().catch(errorReporter.captureError)
    }
  }

  return { hasFailed, isMuted, speakMessage, toggleMute }
}

import type { ErrorReporter } from '@domain/services/ErrorReporter'
import { speak, stop } from 'expo-speech'

const START_TIMEOUT_MS = 4000
// Well above the longest message at a slow speech rate.
const END_TIMEOUT_MS = 12_000

type SpeechQueue = { clearQueue: () => void; enqueueMessage: (message: string) => void }

/** Times each utterance, because iOS never emits an error, nor does Android's engine after an activity restart. */
export function createSpeechQueue(
  errorReporter: ErrorReporter,
  onFailureChange: (hasFailed: boolean) => void
): SpeechQueue {
  const pendingIds = new Set<number>()
  let nextId = 0
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  function resetTracking(): void {
    clearTimeout(timeoutId)
    pendingIds.clear()
  }

  function handleFailure(): void {
    resetTracking()
    onFailureChange(true)
  }

  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timeoutId)
    timeoutId = setTimeout(handleFailure, timeoutMs)
  }

  function handleStart(id: number): void {
    onFailureChange(false)
    if (pendingIds.has(id)) {
      restartTimeout(END_TIMEOUT_MS)
    }
  }

  function handleEnd(id: number): void {
    if (pendingIds.delete(id) && pendingIds.size > 0) {
      restartTimeout(START_TIMEOUT_MS)
    } else if (pendingIds.size === 0) {
      clearTimeout(timeoutId)
    }
  }

  function enqueueMessage(message: string): void {
    const id = nextId++
    if (pendingIds.size === 0) {
      restartTimeout(START_TIMEOUT_MS)
    }
    pendingIds.add(id)

    speak(message, {
      // Android passes this to `Locale(language)`, which does not parse a region.
      language: 'en',
      onDone: () => handleEnd(id),
      onError: handleFailure,
      onStart: () => handleStart(id),
      onStopped: () => handleEnd(id),
      // On iOS, the app's own audio session stops music and is muted by the silent switch.
      useApplicationAudioSession: false
    })
  }

  // The native module runs its calls in order, so the next message need not await the stop.
  function clearQueue(): void {
    resetTracking()
    stop().catch(errorReporter.captureError)
  }

  return { clearQueue, enqueueMessage }
}

import { useDependencies } from '@hooks/useDependencies'
import { useIsForeground } from '@hooks/useIsForeground'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import type { Voice } from './useVoice'

const PAUSE_NOTICE = { body: 'Reopen Covewatch to turn them back on.', title: 'Hazard warnings are off' }

/** Tells the user that warnings have stopped when the app moves to the background. */
export function usePauseNotice(speakMessage: Voice['speakMessage']): void {
  const { errorReporter, pushNotifications } = useDependencies()
  const isForeground = useIsForeground()
  const announcePause = useEffectEvent(() => speakMessage('Hazard warnings are off until you reopen Covewatch.'))

  useEffect(() => {
    if (!isForeground) {
      announcePause()
    }
  }, [isForeground])

  // Without the audio background mode, iOS may not play the speech.
  useEffect(() => {
    if (isForeground || Platform.OS !== 'ios') {
      return undefined
    }

    pushNotifications.showNotice(PAUSE_NOTICE).catch(errorReporter.captureError)

    return () => void pushNotifications.dismissNotice().catch(errorReporter.captureError)
  }, [errorReporter, isForeground, pushNotifications])
}

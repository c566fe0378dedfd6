import type { BannerProps } from '@components/States/Banner'
import { useNotificationPermission } from '@features/Alerts/useAlertSettings'
import { useDebouncedValue } from '@hooks/useDebouncedValue'
import { useDependencies } from '@hooks/useDependencies'
import { useIsForeground } from '@hooks/useIsForeground'
import { useToast } from '@hooks/useToast'
import BellOff from 'lucide-react-native/icons/bell-off'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect, useState } from 'react'
import { Platform } from 'react-native'

const HINT_DURATION_MS = 8000

const SOUND_HINT: BannerProps = {
  icon: Volume2,
  // Expo documents that silent mode mutes speech on iOS, and an app cannot read the switch.
  title: Platform.OS === 'ios' ? 'Turn silent mode off and the volume up' : 'Turn the volume up to hear warnings',
  tone: 'info'
}

const KEEP_OPEN_HINT: BannerProps = {
  description: 'Or warnings stop silently.',
  icon: BellOff,
  title: 'Keep Covewatch open',
  tone: 'warning'
}

const RESUME_HINT: BannerProps = {
  description: 'They work only while the app is open.',
  icon: BellOff,
  title: 'Warnings were off',
  tone: 'warning'
}

/** The hints that follow each other from the trip's first fix, and the one after a return from the background. */
export function useTripHint(hasStarted: boolean, isMuted: boolean): BannerProps | undefined {
  const { pushNotifications } = useDependencies()
  const { showError } = useToast()
  const permission = useNotificationPermission()
  const hasJustResumed = useHasJustResumed()
  const isSoundHintExpired = useDebouncedValue(hasStarted, HINT_DURATION_MS)
  const isKeepOpenHintExpired = useDebouncedValue(hasStarted, 2 * HINT_DURATION_MS)

  if (hasJustResumed) {
    return RESUME_HINT
  }
  if (!hasStarted || isKeepOpenHintExpired) {
    return undefined
  }
  if (!isSoundHintExpired) {
    return isMuted ? undefined : SOUND_HINT
  }
  // On iOS, `usePauseNotice` can reach the user in the background only with a notification.
  if (Platform.OS !== 'ios' || permission === 'granted') {
    return undefined
  }

  const action = { label: 'Alert me', onPress: () => pushNotifications.requestPermission().catch(showError) }

  return { ...KEEP_OPEN_HINT, action: permission === 'undetermined' ? action : undefined }
}

function useHasJustResumed(): boolean {
  const isForeground = useIsForeground()
  const [wasInBackground, setWasInBackground] = useState(false)
  if (!isForeground && !wasInBackground) {
    setWasInBackground(true)
  }

  useEffect(() => {
    if (!isForeground) {
      return undefined
    }

    const timeoutId = setTimeout(() => setWasInBackground(false), HINT_DURATION_MS)

    return () => clearTimeout(timeoutId)
  }, [isForeground])

  return isForeground && wasInBackground
}

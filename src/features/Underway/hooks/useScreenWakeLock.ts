import { useDependencies } from '@hooks/useDependencies'
import { deactivateKeepAwake, useKeepAwake } from 'expo-keep-awake'
import { useEffect } from 'react'
import { Platform } from 'react-native'

const KEEP_AWAKE_TAG = 'underway'

export function useScreenWakeLock(): void {
  const { errorReporter } = useDependencies()

  // Once Android has destroyed the activity, deactivation rejects and keeps the tag. The next activation would then do
  // nothing, so the tag is released first.
  useEffect(() => {
    if (Platform.OS === 'android') {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(errorReporter.captureError)
    }
  }, [errorReporter])
  useKeepAwake(KEEP_AWAKE_TAG, { suppressDeactivateWarnings: true })
}

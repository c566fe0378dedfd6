import { canReadLocation } from '@domain/services/LocationProvider'
import { useDependencies } from '@hooks/useDependencies'
import { useIsForeground } from '@hooks/useIsForeground'
import { useEffect } from 'react'
import { useStore } from 'zustand'

/** Runs the app's one GPS watcher while the app is in the foreground and has permission. */
export function useLocationWatcher(): void {
  const { errorReporter, locationProvider, locationStore } = useDependencies()
  const isForeground = useIsForeground()
  const isGranted = useStore(locationStore, state => canReadLocation(state.permission))
  const accuracy = useStore(locationStore, state => (state.isUnderway ? 'navigation' : 'high'))

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) {
      locationProvider
        .getPermission()
        .then(permission =>
          locationStore.setState(canReadLocation(permission) ? { permission } : { fix: null, permission })
        )
        .catch(errorReporter.captureError)
    }
  }, [errorReporter, isForeground, locationProvider, locationStore])

  useEffect(() => {
    if (!isForeground || !isGranted) {
      return undefined
    }

    return locationProvider.watchFixes(
      fix => locationStore.setState({ fix, isUnavailable: false }),
      () => locationStore.setState({ isUnavailable: true }),
      accuracy
    )
  }, [accuracy, isForeground, isGranted, locationProvider, locationStore])
}

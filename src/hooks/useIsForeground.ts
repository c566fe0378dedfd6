import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)

  return () => subscription.remove()
}

// iOS reports 'inactive' under a permission prompt or Control Center, where the app is still visible.
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background'
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground)
}

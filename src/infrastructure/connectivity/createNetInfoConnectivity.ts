import type { Connectivity } from '@domain/services/Connectivity'
import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

export function createNetInfoConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>()
  let isOnline = true

  // By default NetInfo polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  NetInfo.addEventListener(state => {
    // The native modules report `isConnected: false` for the type 'unknown'.
    const nextIsOnline = state.type === 'unknown' || state.isConnected
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline
      listeners.forEach(listener => listener(nextIsOnline))
    }
  })

  // iOS delivers no network change to a suspended app.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void NetInfo.refresh()
    }
  })

  return {
    isOnline: () => isOnline,

    subscribe: listener => {
      listeners.add(listener)

      return () => {
        listeners.delete(listener)
      }
    }
  }
}

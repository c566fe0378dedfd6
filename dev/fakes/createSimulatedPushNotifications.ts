import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { Notice, NotificationPermission, PushNotifications } from '@domain/services/PushNotifications'
import { createPersistedStore, type PersistedStore } from '@stores/createPersistedStore'

export type PushSimulation = {
  isMuted: boolean
  notice: Notice | null
  permission: NotificationPermission
  /** The user's answer when the app asks for an undetermined permission. */
  promptResult: 'granted' | 'denied'
  /** The data of a tapped notification, until the app has received it. */
  tappedData: Record<string, string> | null
  token: string | null
}

export type PushSimulationStore = PersistedStore<PushSimulation>

export function createPushSimulationStore(storage: KeyValueStorage): PushSimulationStore {
  return createPersistedStore<PushSimulation>(
    storage,
    { key: 'dev.push', version: 1 },
    {
      isMuted: false,
      notice: null,
      permission: 'undetermined',
      promptResult: 'granted',
      tappedData: null,
      token: null
    },
    console.error
  )
}

export function createSimulatedPushNotifications(
  store: PushSimulationStore,
  createUuid: () => string
): PushNotifications {
  return {
    deleteDeviceToken: async () => store.setState({ token: null }),

    dismissNotice: async () => store.setState({ notice: null }),

    async getDeviceToken() {
      const token = store.getState().token ?? createUuid()
      store.setState({ token })

      return { platform: 'ios', token }
    },

    getPermission: async () => store.getState().permission,

    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: store.getState().promptResult })
      }

      return store.getState().permission
    },

    setMuted: isMuted => store.setState({ isMuted }),

    showNotice: async notice => store.setState({ notice: store.getState().permission === 'granted' ? notice : null }),

    subscribeToTaps(listener) {
      function deliverTap() {
        const { tappedData } = store.getState()
        if (tappedData) {
          store.setState({ tappedData: null })
          listener(tappedData)
        }
      }
      deliverTap()

      return store.subscribe(deliverTap)
    }
  }
}

import type { AppServices, SharedFile } from '@/types/services'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { randomUUID } from 'expo-crypto'
import packageJson from '../../../package.json'
import { ALWAYS_ONLINE_CONNECTIVITY } from '../../fakes/alwaysOnlineConnectivity'
import { createDataUriPhotoStorage } from '../../fakes/createDataUriPhotoStorage'
import { createFakeBilling } from '../../fakes/createFakeBilling'
import { createKeyValuePackStorage } from '../../fakes/createKeyValuePackStorage'
import { createPlaintextTokenStorage } from '../../fakes/createPlaintextTokenStorage'
import { createSimulatedLocationProvider } from '../../fakes/createSimulatedLocationProvider'
import {
  createSimulatedPushNotifications,
  type PushSimulationStore
} from '../../fakes/createSimulatedPushNotifications'
import type { SimulationStore } from '../../fakes/createSimulationStore'
import { createSwitchableNetwork } from '../../fakes/createSwitchableNetwork'
import { createSwitchablePhotoPicker } from '../../fakes/createSwitchablePhotoPicker'
import { getDevApiUrl } from '../../getDevApiUrl'
import { API_URL_STORAGE_KEY } from '../apiUrlStorageKey'
import { LeafletMapView } from '../map/LeafletMapView'
import { BrowserDateTimePicker } from './BrowserDateTimePicker'
import { createFileInputPhotoPicker } from './createFileInputPhotoPicker'

export function createPreviewServices(
  storage: KeyValueStorage,
  simulationStore: SimulationStore,
  pushStore: PushSimulationStore
): AppServices {
  const apiUrl = storage.getString(API_URL_STORAGE_KEY) ?? getDevApiUrl(location.hostname)
  const now = () => new Date()

  return {
    ...createSwitchableNetwork(simulationStore, {
      connectivity: ALWAYS_ONLINE_CONNECTIVITY,
      createWebSocket: url => new WebSocket(url),
      fetch: (request, init) => fetch(request, init)
    }),
    apiUrl,
    appVersion: packageJson.version,
    // A page cannot clear the browser's cache.
    clearFileCaches: async () => {},
    createBilling: context => createFakeBilling(simulationStore, context, openBrowserTab),
    createUuid: randomUUID,
    DateTimePicker: BrowserDateTimePicker,
    errorReporter: { captureError: error => console.error(error) },
    locationProvider: createSimulatedLocationProvider(simulationStore, now),
    MapView: LeafletMapView,
    now,
    openAppSettings: async () => alert('A phone opens Settings here. Change permissions in the dev menu.'),
    // Images load while the simulation is offline, so the server's tiles stand in for a pack's.
    packStorage: createKeyValuePackStorage(storage, { tileOrigin: apiUrl }),
    photoPicker: createSwitchablePhotoPicker(simulationStore, createFileInputPhotoPicker()),
    photoStorage: createDataUriPhotoStorage(storage, randomUUID),
    pushNotifications: createSimulatedPushNotifications(pushStore, randomUUID),
    shareFile: downloadFile,
    shareText: async text => alert(`A phone opens the share sheet here, with:\n\n${text}`),
    storage,
    tokenStorage: createPlaintextTokenStorage(storage)
  }
}

async function downloadFile({ content, mimeType, name }: SharedFile): Promise<void> {
  const link = document.createElement('a')
  link.download = name
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  link.click()
  URL.revokeObjectURL(link.href)
}

/** A browser cannot follow the redirect to the app's scheme, so this resolves when the preview has the focus again. */
function openBrowserTab(url: string): Promise<null> {
  window.open(url)

  return new Promise(resolve => window.addEventListener('focus', () => resolve(null), { once: true }))
}

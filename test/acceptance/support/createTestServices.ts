import type { AppServices, SharedFile } from '@/types/services'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { PhotoPickResult, PhotoSource } from '@domain/services/PhotoPicker'
import { createHostedCheckoutBilling } from '@infrastructure/billing/createHostedCheckoutBilling'
import { createHash, randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import packageJson from '../../../package.json'
import { ALWAYS_ONLINE_CONNECTIVITY } from '../../../dev/fakes/alwaysOnlineConnectivity'
import { createDataUriPhotoStorage, JPEG_DATA_URI_PREFIX } from '../../../dev/fakes/createDataUriPhotoStorage'
import { createKeyValuePackStorage } from '../../../dev/fakes/createKeyValuePackStorage'
import { createPlaintextTokenStorage } from '../../../dev/fakes/createPlaintextTokenStorage'
import { createSimulatedLocationProvider } from '../../../dev/fakes/createSimulatedLocationProvider'
import {
  createSimulatedPushNotifications,
  type PushSimulationStore
} from '../../../dev/fakes/createSimulatedPushNotifications'
import type { SimulationStore } from '../../../dev/fakes/createSimulationStore'
import { createSwitchableNetwork } from '../../../dev/fakes/createSwitchableNetwork'
import { createSwitchablePhotoPicker } from '../../../dev/fakes/createSwitchablePhotoPicker'
import { TEST_PHOTO_PATH } from '../../support/testPhoto'
import { testServer } from './backend'
import { FakeDateTimePicker } from './FakeDateTimePicker'
import { FakeMapView } from './FakeMapView'
import { submitHostedPage } from './submitHostedPage'

type TestServicesOptions = Pick<AppServices, 'fetch' | 'now'> & {
  mocks: ReturnType<typeof createServiceMocks>
  pushStore: PushSimulationStore
  simulationStore: SimulationStore
  storage: KeyValueStorage
}

export const TEST_PHOTO_URI = JPEG_DATA_URI_PREFIX + readFileSync(TEST_PHOTO_PATH, 'base64')

export function createServiceMocks() {
  return {
    /** Fails the test through `console.error`. A test that expects a report replaces the implementation. */
    captureError: jest.fn((error: unknown) => console.error('Unexpected errorReporter.captureError:', error)),
    clearFileCaches: jest.fn<Promise<void>, []>().mockResolvedValue(),
    openAppSettings: jest.fn<Promise<void>, []>().mockResolvedValue(),
    openHostedPage: jest.fn((url: string) => submitHostedPage(url, 'pay')),
    pickPhoto: jest
      .fn<Promise<PhotoPickResult>, [PhotoSource]>()
      .mockResolvedValue({ status: 'picked', uri: TEST_PHOTO_URI }),
    recoverPhoto: jest.fn<Promise<PhotoPickResult>, []>().mockResolvedValue({ status: 'canceled' }),
    shareFile: jest.fn<Promise<void>, [SharedFile]>().mockResolvedValue(),
    shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue()
  }
}

export function createTestServices({
  fetch,
  mocks,
  now,
  pushStore,
  simulationStore,
  storage
}: TestServicesOptions): AppServices {
  return {
    ...createSwitchableNetwork(simulationStore, { connectivity: ALWAYS_ONLINE_CONNECTIVITY, createWebSocket, fetch }),
    apiUrl: testServer.apiUrl,
    appVersion: packageJson.version,
    clearFileCaches: mocks.clearFileCaches,
    createBilling: ({ api }) => createHostedCheckoutBilling(api, mocks.openHostedPage),
    createUuid: randomUUID,
    DateTimePicker: FakeDateTimePicker,
    errorReporter: { captureError: mocks.captureError },
    locationProvider: createSimulatedLocationProvider(simulationStore, now),
    MapView: FakeMapView,
    now,
    openAppSettings: mocks.openAppSettings,
    packStorage: createKeyValuePackStorage(storage, {
      tileOrigin: 'file://',
      verifyFile: ({ bytes, md5 }) => createHash('md5').update(bytes).digest('hex') === md5
    }),
    photoPicker: createSwitchablePhotoPicker(simulationStore, mocks),
    photoStorage: createDataUriPhotoStorage(storage, randomUUID),
    pushNotifications: createSimulatedPushNotifications(pushStore, randomUUID),
    shareFile: mocks.shareFile,
    shareText: mocks.shareText,
    storage,
    tokenStorage: createPlaintextTokenStorage(storage)
  }
}

function createWebSocket(url: string): WebSocket {
  const socket = new NodeWebSocket(url)
  // Unlike a phone's WebSocket, `ws` throws an error event that has no listener. The close event follows it.
  socket.addEventListener('error', () => {})

  return socket
}

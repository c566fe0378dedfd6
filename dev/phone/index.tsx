import { registerApp } from '@/registerApp'
import { openExpoWebBrowserPage } from '@infrastructure/billing/openExpoWebBrowserPage'
import { createDeviceServices } from '@infrastructure/di/createDeviceServices'
import Constants from 'expo-constants'
import { createFakeBilling } from '../fakes/createFakeBilling'
import { createSimulatedLocationProvider } from '../fakes/createSimulatedLocationProvider'
import { createPushSimulationStore, createSimulatedPushNotifications } from '../fakes/createSimulatedPushNotifications'
import { createSimulationStore } from '../fakes/createSimulationStore'
import { createSwitchableNetwork } from '../fakes/createSwitchableNetwork'
import { createSwitchablePhotoPicker } from '../fakes/createSwitchablePhotoPicker'
import { getDevApiUrl } from '../getDevApiUrl'
import { DevMenu } from '../menu/DevMenu'
import { createSwitchableLocationProvider } from './createSwitchableLocationProvider'

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname
const deviceServices = createDeviceServices(getDevApiUrl(metroHostname))
const pushStore = createPushSimulationStore(deviceServices.storage)
const simulationStore = createSimulationStore(deviceServices.storage)

registerApp(
  {
    ...deviceServices,
    ...createSwitchableNetwork(simulationStore, deviceServices),
    createBilling: context => createFakeBilling(simulationStore, context, openExpoWebBrowserPage),
    locationProvider: createSwitchableLocationProvider(simulationStore, {
      device: deviceServices.locationProvider,
      simulated: createSimulatedLocationProvider(simulationStore, deviceServices.now)
    }),
    photoPicker: createSwitchablePhotoPicker(simulationStore, deviceServices.photoPicker),
    pushNotifications: createSimulatedPushNotifications(pushStore, deviceServices.createUuid)
  },
  <DevMenu hasDeviceLocation pushStore={pushStore} simulationStore={simulationStore} />
)

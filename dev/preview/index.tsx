import '@expo/metro-runtime'
import { registerApp } from '@/registerApp'
import { createPushSimulationStore } from '../fakes/createSimulatedPushNotifications'
import { createSimulationStore } from '../fakes/createSimulationStore'
import { DevMenu } from '../menu/DevMenu'
import { isDesktopWindow, mountPhoneFrame } from './phoneFrame'
import './preview.css'
import { createBrowserStorage } from './services/createBrowserStorage'
import { createPreviewServices } from './services/createPreviewServices'
import { simulateFontScale } from './simulateFontScale'

if (isDesktopWindow()) {
  mountPhoneFrame()
} else {
  const storage = createBrowserStorage()
  const pushStore = createPushSimulationStore(storage)
  const simulationStore = createSimulationStore(storage)
  window.updateSimulation = changes => simulationStore.setState(changes)
  simulateFontScale()
  registerApp(
    createPreviewServices(storage, simulationStore, pushStore),
    <DevMenu pushStore={pushStore} simulationStore={simulationStore} />
  )
}

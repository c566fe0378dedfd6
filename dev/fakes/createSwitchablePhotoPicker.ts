import type { PhotoPicker } from '@domain/services/PhotoPicker'
import type { SimulationStore } from './createSimulationStore'

export function createSwitchablePhotoPicker(simulationStore: SimulationStore, photoPicker: PhotoPicker): PhotoPicker {
  return {
    ...photoPicker,
    pickPhoto: async source =>
      simulationStore.getState().isPhotoAccessDenied ? { status: 'denied' } : photoPicker.pickPhoto(source)
  }
}

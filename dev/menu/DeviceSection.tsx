import type { ReactNode } from 'react'
import type { SimulationStore } from '../fakes/createSimulationStore'
import { SimulationControl } from './SimulationControl'

type DeviceSectionProps = { simulationStore: SimulationStore }

export function DeviceSection({ simulationStore }: DeviceSectionProps): ReactNode {
  return (
    <>
      <SimulationControl
        field="isOnline"
        label="Connection"
        options={[
          { label: 'Online', value: true },
          { label: 'Offline', value: false }
        ]}
        simulationStore={simulationStore}
      />
      <SimulationControl
        field="isPhotoAccessDenied"
        label="Camera and photos"
        options={[
          { label: 'Allowed', value: false },
          { label: 'Denied', value: true }
        ]}
        simulationStore={simulationStore}
      />
    </>
  )
}

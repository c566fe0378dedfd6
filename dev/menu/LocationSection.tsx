import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { HERON_RESERVOIR_POSITION, LAND_POSITION, LOON_POND_POSITION } from '../demoPositions'
import type { SimulationStore } from '../fakes/createSimulationStore'
import { SimulationControl } from './SimulationControl'

type LocationSectionProps = {
  hasDeviceLocation: boolean
  simulationStore: SimulationStore
}

export function LocationSection({ hasDeviceLocation, simulationStore }: LocationSectionProps): ReactNode {
  const { locationProvider, locationStore } = useDependencies()
  const isSimulated = useStore(simulationStore, simulation => simulation.locationSource === 'simulated')

  // The app reads the permission when it returns to the foreground, which using this menu does not cause.
  async function refreshPermission() {
    locationStore.setState({ fix: null, permission: await locationProvider.getPermission() })
  }

  return (
    <>
      {hasDeviceLocation && (
        <SimulationControl
          field="locationSource"
          label="Location source"
          onChange={refreshPermission}
          options={[
            { label: 'Simulated', value: 'simulated' },
            { label: 'Real GPS', value: 'device' }
          ]}
          simulationStore={simulationStore}
        />
      )}
      {isSimulated && (
        <>
          <SimulationControl
            field="position"
            label="Position"
            options={[
              { label: 'Heron', value: HERON_RESERVOIR_POSITION },
              { label: 'Loon', value: LOON_POND_POSITION },
              { label: 'Land', value: LAND_POSITION },
              { label: 'GPS off', value: null }
            ]}
            simulationStore={simulationStore}
          />
          <SimulationControl
            field="isBoatRunning"
            label="Boat"
            options={[
              { label: 'Stopped', value: false },
              { label: 'Running', value: true }
            ]}
            simulationStore={simulationStore}
          />
          <SimulationControl
            field="hasGpsSignal"
            label="GPS signal"
            options={[
              { label: 'Received', value: true },
              { label: 'Lost', value: false }
            ]}
            simulationStore={simulationStore}
          />
          <SimulationControl
            field="locationPermission"
            label="Location permission"
            onChange={refreshPermission}
            options={[
              { label: 'Not asked', value: 'undetermined' },
              { label: 'Granted', value: 'granted' },
              { label: 'Denied', value: 'denied' }
            ]}
            simulationStore={simulationStore}
          />
        </>
      )}
    </>
  )
}

import { SegmentedControl } from '@components/Fields/SegmentedControl'
import isEqual from 'lodash/isEqual'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { Simulation, SimulationStore } from '../fakes/createSimulationStore'
import { DevMenuSection } from './DevMenuSection'

type SimulationControlProps<Field extends keyof Simulation> = {
  field: Field
  label: string
  onChange?: () => void
  options: { label: string; value: Simulation[Field] }[]
  simulationStore: SimulationStore
}

export function SimulationControl<Field extends keyof Simulation>({
  field,
  label,
  onChange,
  options,
  simulationStore
}: SimulationControlProps<Field>): ReactNode {
  const currentValue = useStore(simulationStore, simulation => simulation[field])
  // A position read from storage equals its option but is another object.
  const selectedOption = options.find(option => isEqual(option.value, currentValue))

  function handleChange(value: Simulation[Field]) {
    simulationStore.setState({ [field]: value })
    onChange?.()
  }

  return (
    <DevMenuSection title={label}>
      <SegmentedControl
        label={label}
        onChange={handleChange}
        options={options}
        value={selectedOption?.value ?? currentValue}
      />
    </DevMenuSection>
  )
}

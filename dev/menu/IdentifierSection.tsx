import { FieldError } from '@components/Fields/FieldError'
import { SegmentedControl, type SegmentOption } from '@components/Fields/SegmentedControl'
import { useDependencies } from '@hooks/useDependencies'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { setDevIdentifier, type IdentifierFailureMode } from '../devIdentifier'
import type { SimulationStore } from '../fakes/createSimulationStore'
import { DevMenuSection } from './DevMenuSection'

const FAILURE_OPTIONS: SegmentOption<IdentifierFailureMode>[] = [
  { label: 'Up', value: 'none' },
  { label: 'No fish', value: 'no_fish' },
  { label: '503', value: 'unavailable' },
  { label: 'Timeout', value: 'timeout' }
]

type IdentifierSectionProps = { simulationStore: SimulationStore }

export function IdentifierSection({ simulationStore }: IdentifierSectionProps): ReactNode {
  const { apiUrl } = useDependencies()
  const failureMode = useStore(simulationStore, simulation => simulation.identifierFailureMode)
  const { error, mutate } = useMutation({
    mutationFn: async (identifierFailureMode: IdentifierFailureMode) => {
      await setDevIdentifier(apiUrl, identifierFailureMode)
      simulationStore.setState({ identifierFailureMode })
    }
  })

  return (
    <DevMenuSection title="Fish identifier">
      <SegmentedControl label="Fish identifier" onChange={mutate} options={FAILURE_OPTIONS} value={failureMode} />
      <FieldError message={error?.message} />
    </DevMenuSection>
  )
}

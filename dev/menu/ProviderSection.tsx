import { FieldError } from '@components/Fields/FieldError'
import { SegmentedControl, type SegmentOption } from '@components/Fields/SegmentedControl'
import { useDependencies } from '@hooks/useDependencies'
import { useMutation } from '@tanstack/react-query'
import upperFirst from 'lodash/upperFirst'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { SimulationStore } from '../fakes/createSimulationStore'
import { setDevProvider, type FailureMode, type ProviderName } from '../setDevProvider'
import { DevMenuSection } from './DevMenuSection'

// Past the 30 minutes for which the server answers from its cache without calling the provider.
const EXPIRED_CACHE_AGE_MINUTES = 45

const FAILURE_OPTIONS: SegmentOption<FailureMode>[] = [
  { label: 'Up', value: 'none' },
  { label: '503', value: 'unavailable' },
  { label: '429', value: 'rate_limited' },
  { label: 'Timeout', value: 'timeout' },
  { label: 'Cut off', value: 'truncated' }
]

type ProviderSectionProps = { name: ProviderName; simulationStore: SimulationStore }

export function ProviderSection({ name, simulationStore }: ProviderSectionProps): ReactNode {
  const { apiUrl, queryClient } = useDependencies()
  const failureModes = useStore(simulationStore, simulation => simulation.providerFailureModes)
  const title = `${upperFirst(name)} provider`
  const { error, mutate } = useMutation({
    mutationFn: async (failureMode: FailureMode) => {
      await setDevProvider(apiUrl, name, { cacheAgeMinutes: EXPIRED_CACHE_AGE_MINUTES, failureMode })
      simulationStore.setState({ providerFailureModes: { ...failureModes, [name]: failureMode } })
      void queryClient.invalidateQueries()
    }
  })

  return (
    <DevMenuSection title={title}>
      <SegmentedControl label={title} onChange={mutate} options={FAILURE_OPTIONS} value={failureModes[name]} />
      <FieldError message={error?.message} />
    </DevMenuSection>
  )
}

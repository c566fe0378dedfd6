import { FieldError } from '@components/Fields/FieldError'
import { SegmentedControl, type SegmentOption } from '@components/Fields/SegmentedControl'
import type { Subscription } from '@domain/entities/Subscription'
import { useDependencies } from '@hooks/useDependencies'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { SimulationStore } from '../fakes/createSimulationStore'
import { setDevSubscription } from '../setDevSubscription'
import { DevMenuSection } from './DevMenuSection'
import { SimulationControl } from './SimulationControl'

const STATUS_OPTIONS: SegmentOption<Subscription['status']>[] = [
  { label: 'Active', value: 'active' },
  { label: 'Past due', value: 'past_due' },
  { label: 'Expired', value: 'expired' }
]

type SubscriptionSectionProps = { simulationStore: SimulationStore }

export function SubscriptionSection({ simulationStore }: SubscriptionSectionProps): ReactNode {
  const { apiUrl, billing, sessionRepository, subscriptionStore } = useDependencies()
  const { token } = useStore(sessionRepository)
  const status = useStore(subscriptionStore, state => state.subscription?.status ?? 'none')
  const statusChange = useMutation({
    mutationFn: async (nextStatus: Subscription['status']) => {
      await setDevSubscription(apiUrl, token, { status: nextStatus })
      subscriptionStore.saveSubscription(await billing.getStatus())
    }
  })

  return (
    <DevMenuSection title="Subscription">
      {token && (
        <SegmentedControl label="Status" onChange={statusChange.mutate} options={STATUS_OPTIONS} value={status} />
      )}
      <FieldError message={statusChange.error?.message} />
      <SimulationControl
        field="checkoutOutcome"
        label="Next checkout"
        options={[
          { label: 'Paid', value: 'paid' },
          { label: 'Pending', value: 'pending' },
          { label: 'Canceled', value: 'canceled' }
        ]}
        simulationStore={simulationStore}
      />
    </DevMenuSection>
  )
}

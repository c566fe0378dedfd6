import { Button } from '@components/Buttons/Button'
import { FieldError } from '@components/Fields/FieldError'
import { SegmentedControl, type SegmentOption } from '@components/Fields/SegmentedControl'
import { MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import type { NotificationPermission } from '@domain/services/PushNotifications'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { skipToken, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { PushSimulationStore } from '../fakes/createSimulatedPushNotifications'
import { listDevAlerts } from '../listDevAlerts'
import { DevMenuSection } from './DevMenuSection'

const PERMISSION_OPTIONS: SegmentOption<NotificationPermission>[] = [
  { label: 'Not asked', value: 'undetermined' },
  { label: 'Granted', value: 'granted' },
  { label: 'Denied', value: 'denied' }
]

type NotificationSectionProps = { onTap: () => void; pushStore: PushSimulationStore }

export function NotificationSection({ onTap, pushStore }: NotificationSectionProps): ReactNode {
  const { apiUrl } = useDependencies()
  const user = useUser()
  const permission = useStore(pushStore, state => state.permission)
  const { data: alerts, error } = useQuery({
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: user ? () => listDevAlerts(apiUrl, user.id) : skipToken,
    queryKey: ['devAlerts', user?.id]
  })
  const latestAlert = alerts?.[0]

  return (
    <DevMenuSection title="Notifications">
      <SegmentedControl
        label="Notifications"
        onChange={value => pushStore.setState({ permission: value })}
        options={PERMISSION_OPTIONS}
        value={permission}
      />
      {latestAlert && (
        <Button
          label={`Tap “${latestAlert.title}”`}
          onPress={() => {
            onTap()
            pushStore.setState({ tappedData: latestAlert.data })
          }}
          variant="secondary"
        />
      )}
      <FieldError message={error?.message} />
    </DevMenuSection>
  )
}

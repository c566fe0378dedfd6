import { ListRow } from '@components/Lists/ListRow'
import { Badge } from '@components/States/Badge'
import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { useAlertSettings, useAreAlertsActive } from './useAlertSettings'

export function AlertsRow(): ReactNode {
  const isEnabled = useAlertSettings().data?.isEnabled
  const badge = useAreAlertsActive() ? <Badge label="On" tone="success" /> : <Badge label="Paused" tone="warning" />

  return (
    <ListRow badge={isEnabled && badge} icon={Bell} label="Hazard alerts" onPress={() => router.navigate('/alerts')} />
  )
}

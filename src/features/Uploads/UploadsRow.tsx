import { ListRow } from '@components/Lists/ListRow'
import { Badge } from '@components/States/Badge'
import { isActionFailed } from '@domain/entities/PendingAction'
import { usePendingActions } from '@hooks/usePendingActions'
import { router } from 'expo-router'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactNode } from 'react'

export function UploadsRow(): ReactNode {
  const actions = usePendingActions()
  const failedCount = actions.filter(isActionFailed).length
  const badge =
    failedCount > 0 ? (
      <Badge label={`${failedCount} not uploaded`} tone="danger" />
    ) : (
      <Badge label={`${actions.length} pending`} tone="info" />
    )

  return (
    <ListRow
      badge={actions.length > 0 && badge}
      icon={CloudUpload}
      label="Uploads"
      onPress={() => router.navigate('/uploads')}
    />
  )
}

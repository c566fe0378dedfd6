import { EditHazardScreen } from '@features/Hazards/Report/EditHazardScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function EditHazardRoute(): ReactNode {
  const { hazardId } = useLocalSearchParams<{ hazardId: string }>()

  return <EditHazardScreen hazardId={hazardId} />
}

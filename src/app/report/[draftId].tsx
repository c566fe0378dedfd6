import { ReportHazardScreen } from '@features/Hazards/Report/ReportHazardScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function ReportHazardRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>()

  return <ReportHazardScreen draftId={draftId} />
}

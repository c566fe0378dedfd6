import { FuelReportScreen } from '@features/Marinas/FuelReportScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function FuelReportRoute(): ReactNode {
  const { lakeId, marinaId, replacedReportId } = useLocalSearchParams<{
    lakeId: string
    marinaId: string
    replacedReportId?: string
  }>()

  return <FuelReportScreen lakeId={lakeId} marinaId={marinaId} replacedReportId={replacedReportId} />
}

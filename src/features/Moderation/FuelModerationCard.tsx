import type { ApiSchemas } from '@/types/api'
import { AppText } from '@components/AppText'
import { IconTile } from '@components/IconTile'
import { formatFuelPrice, FUEL_TYPE_NAMES } from '@domain/formatting/formatFuel'
import { useDependencies } from '@hooks/useDependencies'
import Fuel from 'lucide-react-native/icons/fuel'
import type { ReactNode } from 'react'
import { ModerationCard } from './ModerationCard'

type FuelModerationCardProps = { isInQueue: boolean; item: ApiSchemas['FuelReportModerationItem'] }

export function FuelModerationCard({ isInQueue, item }: FuelModerationCardProps): ReactNode {
  const { api } = useDependencies()
  const { flagCount, fuelType, id, pricePerGal, reportedAt } = item.fuelReport
  const params = { path: { fuel_report_id: id } }

  return (
    <ModerationCard
      figures={[{ label: 'per gallon', value: formatFuelPrice(pricePerGal) }]}
      flagCount={flagCount}
      icon={<IconTile icon={Fuel} />}
      isInQueue={isInQueue}
      item={item}
      recordId={id}
      reportedAt={reportedAt}
      sendDecision={decision =>
        api.POST('/v1/moderation/fuel-reports/{fuel_report_id}/decisions', { body: { decision }, params })
      }
      title="Fuel price"
    >
      <AppText>
        {FUEL_TYPE_NAMES[fuelType]} at {item.marinaName}
      </AppText>
    </ModerationCard>
  )
}

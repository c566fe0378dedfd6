import type { FuelRequest } from '@domain/entities/PendingAction'
import { formatFuelOffer } from '@domain/formatting/formatFuel'
import Flag from 'lucide-react-native/icons/flag'
import Fuel from 'lucide-react-native/icons/fuel'
import type { ActionDescription } from './ActionDescription'

export function describeFuelAction({ kind, payload, recordId }: FuelRequest): ActionDescription {
  const { id, lakeId, name } = payload.marina

  switch (kind) {
    case 'createFuelReport':
      return {
        editHref: `/lakes/${lakeId}/marinas/${id}/fuel-report?replacedReportId=${recordId}`,
        icon: Fuel,
        note: name,
        title: formatFuelOffer(payload.fields)
      }
    case 'flagFuelReport':
      return { icon: Flag, note: name, title: 'Fuel price flagged' }
  }
}

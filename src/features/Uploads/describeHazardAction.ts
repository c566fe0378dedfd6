import type { HazardType } from '@domain/entities/Hazard'
import type { HazardRequest } from '@domain/entities/PendingAction'
import { HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'
import type { Href } from 'expo-router'
import Camera from 'lucide-react-native/icons/camera'
import Check from 'lucide-react-native/icons/check'
import CircleOff from 'lucide-react-native/icons/circle-off'
import Flag from 'lucide-react-native/icons/flag'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ActionDescription } from './ActionDescription'

const VOTE_DESCRIPTIONS = {
  confirm: { icon: Check, label: 'confirmed' },
  flag: { icon: Flag, label: 'flagged' },
  gone: { icon: CircleOff, label: 'marked gone' }
}

/** `hazardType` is that of the action's record, where the phone has it loaded. */
export function describeHazardAction(
  { kind, payload, recordId }: HazardRequest,
  hazardType?: HazardType
): ActionDescription {
  const hazardName = hazardType ? HAZARD_TYPE_NAMES[hazardType] : 'Hazard'
  const editHref: Href = `/hazards/${recordId}/edit`

  switch (kind) {
    case 'createHazard':
      return { editHref, icon: MapPinPlus, note: payload.fields.note, title: `${hazardName} report` }
    case 'updateHazard':
      return { editHref, icon: Pencil, note: payload.fields.note, title: `${hazardName} edited` }
    case 'deleteHazard':
      return { icon: Trash, title: 'Report deleted' }
    case 'uploadHazardPhoto':
      return { editHref, icon: Camera, title: `${hazardName} photo` }
    case 'deleteHazardPhoto':
      return { icon: Trash, title: `${hazardName} photo removed` }
    case 'voteOnHazard': {
      const { icon, label } = VOTE_DESCRIPTIONS[payload.voteKind]

      return { icon, title: `${hazardName} ${label}` }
    }
  }
}

import type { CatchRequest } from '@domain/entities/PendingAction'
import type { Href } from 'expo-router'
import Camera from 'lucide-react-native/icons/camera'
import Fish from 'lucide-react-native/icons/fish'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ActionDescription } from './ActionDescription'

export function describeCatchAction(
  { kind, payload, recordId }: CatchRequest,
  speciesName = 'Catch'
): ActionDescription {
  const editHref: Href = `/catches/${recordId}/edit`

  switch (kind) {
    case 'createCatch':
      return { editHref, icon: Fish, note: payload.fields.note, title: `${payload.fields.speciesName} catch` }
    case 'updateCatch':
      return { editHref, icon: Pencil, note: payload.fields.note, title: `${payload.fields.speciesName} edited` }
    case 'deleteCatch':
      return { icon: Trash, title: 'Catch deleted' }
    case 'uploadCatchPhoto':
      return { editHref, icon: Camera, title: `${speciesName} photo` }
    case 'deleteCatchPhoto':
      return { icon: Trash, title: `${speciesName} photo removed` }
  }
}

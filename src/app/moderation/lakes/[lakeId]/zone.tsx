import { ZoneEditorScreen } from '@features/Curation/Zones/ZoneEditorScreen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function ZoneEditorRoute(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId?: string }>()

  return <ZoneEditorScreen zoneId={zoneId} />
}

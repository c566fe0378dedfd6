import type { Lake } from '@domain/entities/Lake'
import { LayerToggle } from '@features/Map/Layers/LayerToggle'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { useSetting } from '@hooks/useSetting'
import Fish from 'lucide-react-native/icons/fish'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useZones, type LakeZones } from './useZones'

type ZonesToggleProps = { lake: Lake; onOpenPaywall: () => void }

/** Works with Pro, opens the paywall after a lapse, and is absent for a user who never subscribed. */
export function ZonesToggle({ lake, onOpenPaywall }: ZonesToggleProps): ReactNode {
  const { settingsStore } = useDependencies()
  const { openPaywall, proStatus } = useProAccess()
  const areZonesShown = useSetting('areZonesShown')
  const lakeZones = useZones(lake)

  function offerRenewal(): void {
    settingsStore.setState({ areZonesShown: true })
    onOpenPaywall()
    openPaywall('zones')
  }

  if (proStatus === 'free') {
    return null
  }
  if (proStatus === 'lapsed') {
    return (
      <LayerToggle
        description="Renew Pro to see them"
        icon={Lock}
        isOn={false}
        label="Fishing zones"
        onToggle={offerRenewal}
      />
    )
  }

  return (
    <LayerToggle
      description={getZonesDescription(lakeZones)}
      icon={Fish}
      isOn={areZonesShown}
      label="Fishing zones"
      onToggle={() => settingsStore.setState({ areZonesShown: !areZonesShown })}
      tone="success"
    />
  )
}

function getZonesDescription({ isUnavailable, zones }: LakeZones): string {
  if (isUnavailable) {
    return 'Unavailable right now'
  }

  return zones?.length === 0 ? 'None marked on this lake yet' : 'Tap a green area for its fish'
}

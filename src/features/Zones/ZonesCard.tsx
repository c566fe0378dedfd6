import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Card } from '@components/Layout/Card'
import { Divider } from '@components/Lists/Divider'
import { ListRow } from '@components/Lists/ListRow'
import { Banner } from '@components/States/Banner'
import { CardSkeleton } from '@components/States/CardSkeleton'
import { ProLockedCard } from '@components/States/ProLockedCard'
import type { FishingZone } from '@domain/entities/Fishing'
import type { Lake } from '@domain/entities/Lake'
import { listPolygonParts } from '@domain/entities/MapPolygon'
import { expandBounds, getEnclosingBounds } from '@domain/entities/Position'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { router } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Fish from 'lucide-react-native/icons/fish'
import MapIcon from 'lucide-react-native/icons/map'
import { Fragment, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useZones } from './useZones'
import { ZoneSheet } from './ZoneSheet'

const ZONE_MARGIN_RATIO = 0.4

type ZonesCardProps = { lake: Lake }

export function ZonesCard({ lake }: ZonesCardProps): ReactNode {
  const { mapStore, settingsStore } = useDependencies()
  const { isPro } = useProAccess()
  const { isUnavailable, retry, zones } = useZones(lake)
  const [openedZone, setOpenedZone] = useState<FishingZone>()

  function showZoneOnMap({ polygon }: FishingZone): void {
    const bounds = expandBounds(getEnclosingBounds(listPolygonParts(polygon).flat(2)), ZONE_MARGIN_RATIO)
    setOpenedZone(undefined)
    settingsStore.setState({ areZonesShown: true })
    mapStore.setState({ focus: { bounds, kind: 'lake', lake }, isFollowingUser: false })
    router.navigate('/')
  }

  if (!isPro) {
    return (
      <ProLockedCard
        description="Where the fish hold, plus 7 days of forecast windows"
        feature="zones"
        title="Fishing zones"
      />
    )
  }
  if (isUnavailable) {
    return (
      <Banner
        action={{ label: 'Retry', onPress: retry }}
        icon={CloudOff}
        title="Fishing zones didn’t load"
        tone="info"
      />
    )
  }
  if (!zones) {
    return lake.supported && <CardSkeleton bodyHeights={[60]} />
  }

  return (
    <Card>
      <AppText role="heading" variant="button">
        Fishing zones
      </AppText>
      <View>
        {zones.length === 0 && <AppText color="textMuted">None marked on this lake yet.</AppText>}
        {zones.map(zone => (
          <Fragment key={zone.id}>
            <Divider />
            <ListRow
              description={zone.targetSpecies.map(({ commonName }) => commonName).join(', ') || undefined}
              icon={Fish}
              label={zone.name}
              onPress={() => setOpenedZone(zone)}
            />
          </Fragment>
        ))}
      </View>
      {openedZone && (
        <ZoneSheet onClose={() => setOpenedZone(undefined)} zone={openedZone}>
          <Button icon={MapIcon} label="Show on map" onPress={() => showZoneOnMap(openedZone)} />
        </ZoneSheet>
      )}
    </Card>
  )
}

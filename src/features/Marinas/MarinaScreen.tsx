import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import { SPACING } from '@constants/theme'
import type { LocalMarina } from '@domain/entities/Marina'
import { useLakeBoundaryLoader } from '@features/Lakes/hooks/useLakeBoundaryLoader'
import { LakeMap } from '@features/Map/LakeMap'
import { buildMarinaMarker, buildUserMarker } from '@features/Map/markers'
import { useLocationFix } from '@hooks/useLocationFix'
import { router } from 'expo-router'
import Fuel from 'lucide-react-native/icons/fuel'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MarinaCard } from './MarinaCard'
import { MissingMarina } from './MissingMarina'
import { useMarinas } from './useMarinas'

const MARINA_ZOOM = 13

type MarinaScreenProps = { lakeId: string; marinaId: string }

export function MarinaScreen({ lakeId, marinaId }: MarinaScreenProps): ReactNode {
  const { marinas, query } = useMarinas(lakeId)
  const marina = marinas?.find(({ id }) => id === marinaId)
  const openFuelReport = (): void => router.navigate(`/lakes/${lakeId}/marinas/${marinaId}/fuel-report`)

  return (
    <Screen>
      <ScreenHeader title="Marina" />
      {marina ? (
        <>
          <MarinaMap marina={marina} />
          <ScrollBody
            contentStyle={styles.content}
            footer={<Button icon={Fuel} label="Report fuel price" onPress={openFuelReport} />}
          >
            <StaleDataBanner query={query} />
            <MarinaCard marina={marina} />
          </ScrollBody>
        </>
      ) : (
        <MissingMarina query={query} />
      )}
    </Screen>
  )
}

type MarinaMapProps = { marina: LocalMarina }

function MarinaMap({ marina }: MarinaMapProps): ReactNode {
  const { fix, isStale } = useLocationFix()
  const marker = buildMarinaMarker(marina)
  useLakeBoundaryLoader(marina.lakeId)

  return (
    <View style={styles.map}>
      <LakeMap
        initialCamera={{ center: marker.position, zoom: MARINA_ZOOM }}
        markers={fix ? [marker, buildUserMarker(fix.position, isStale)] : [marker]}
        testID="marina-map"
      />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  map: { height: '26%' }
})

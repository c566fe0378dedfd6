import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Divider } from '@components/Lists/Divider'
import { ListRow } from '@components/Lists/ListRow'
import { Banner } from '@components/States/Banner'
import { EmptyState } from '@components/States/EmptyState'
import { SPACING } from '@constants/theme'
import type { Lake } from '@domain/entities/Lake'
import { MAX_OFFLINE_LAKE_COUNT } from '@domain/entities/OfflineLake'
import { useChooseLake } from '@features/Lakes/hooks/useChooseLake'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useProAccess } from '@hooks/useProAccess'
import { router } from 'expo-router'
import compact from 'lodash/compact'
import sortBy from 'lodash/sortBy'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import MapIcon from 'lucide-react-native/icons/map'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { LimitBanner } from './LimitBanner'
import { OfflineLakeCard } from './OfflineLakeCard'
import { PackSheet } from './PackSheet'
import { useOfflineLakeCount } from './usePackState'

const CONTENTS_TEXT =
  'Each lake keeps its shoreline, hazards, marinas, depths, fishing guide and last forecast on this phone.'

export function OfflineLakesScreen(): ReactNode {
  const lakes = useListedLakes()
  const chooseLake = useChooseLake()
  const [openedLake, setOpenedLake] = useState<Lake>()
  const closeSheet = (): void => setOpenedLake(undefined)

  function showOnMap(lake: Lake): void {
    closeSheet()
    chooseLake(lake)
    router.dismissTo('/')
  }

  return (
    <Screen>
      <ScreenHeader title="Offline lakes" trailing={<LakeCounter />} />
      <ScrollBody contentStyle={lakes.length > 0 ? styles.list : styles.centered} footer={<AddLakeFooter />}>
        {lakes.length > 0 ? (
          <>
            <UpdateNotice />
            {lakes.map(lake => (
              <OfflineLakeCard key={lake.id} lake={lake} onOpen={() => setOpenedLake(lake)} />
            ))}
            <AppText color="textMuted" variant="caption">
              {CONTENTS_TEXT}
            </AppText>
          </>
        ) : (
          <EmptyState
            description={`Download up to ${MAX_OFFLINE_LAKE_COUNT} lakes before you lose the signal. ${CONTENTS_TEXT}`}
            icon={CloudDownload}
            title="No offline lakes yet"
          />
        )}
      </ScrollBody>
      {openedLake && (
        <PackSheet lake={openedLake} onClose={closeSheet} onDownloadStart={closeSheet}>
          <Divider />
          <ListRow icon={MapIcon} label="Show on map" onPress={() => showOnMap(openedLake)} />
        </PackSheet>
      )}
    </Screen>
  )
}

/** The lakes with a pack or an unfinished download, by name. */
function useListedLakes(): Lake[] {
  const { lakeRepository, offlineLakeRepository } = useDependencies()
  const { failuresByLakeId, offlineLakesById } = useStore(offlineLakeRepository)
  const lakesById = useStore(lakeRepository, state => state.lakesById)
  const lakeIds = Object.keys({ ...offlineLakesById, ...failuresByLakeId })

  return sortBy(compact(lakeIds.map(lakeId => lakesById[lakeId])), 'name')
}

function LakeCounter(): ReactNode {
  const { lakeCount } = useOfflineLakeCount()
  const { isPro } = useProAccess()

  return (
    (isPro || lakeCount > 0) && (
      <AppText aria-label={`${lakeCount} of ${MAX_OFFLINE_LAKE_COUNT} lakes`} variant="figure">
        {lakeCount} / {MAX_OFFLINE_LAKE_COUNT}
      </AppText>
    )
  )
}

function UpdateNotice(): ReactNode {
  const { isPro } = useProAccess()
  const isOnline = useIsOnline()

  return (
    !(isPro && isOnline) && (
      <Banner
        description={`Updates and new downloads need ${isPro ? 'a signal' : 'Pro'}.`}
        icon={isPro ? CloudOff : Lock}
        title="Saved lakes still work"
        tone="info"
      />
    )
  )
}

function AddLakeFooter(): ReactNode {
  const { isPro, openPaywall } = useProAccess()
  const { isAtLimit } = useOfflineLakeCount()
  const [wasBlocked, setWasBlocked] = useState(false)

  function openSearch(): void {
    setWasBlocked(isAtLimit)
    if (!isAtLimit) {
      router.push('/offline-lakes?step=search')
    }
  }

  if (!isPro) {
    return <Button icon={Lock} label="Unlock with Pro" onPress={() => openPaywall('offlineLakes')} />
  }

  return (
    <>
      {wasBlocked && isAtLimit && <LimitBanner />}
      <Button icon={Download} label="Download a lake" onPress={openSearch} />
    </>
  )
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  list: { gap: SPACING.sm }
})

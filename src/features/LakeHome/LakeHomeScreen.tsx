import { Screen } from '@components/Layout/Screen'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Divider } from '@components/Lists/Divider'
import { EmptyState } from '@components/States/EmptyState'
import { DARK_THEME } from '@constants/theme'
import type { Lake } from '@domain/entities/Lake'
import { OfflineLakesRow } from '@features/OfflineLakes/OfflineLakesRow'
import { PackSheet } from '@features/OfflineLakes/PackSheet'
import { useChosenLake } from '@hooks/useChosenLake'
import { ThemeContext } from '@hooks/useTheme'
import { router } from 'expo-router'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GpxExportRow } from './GpxExportRow'
import { LakeHomeBody } from './LakeHomeBody'
import { LAKE_TABS } from './lakeTabs'
import { LakeTitleBar } from './LakeTitleBar'

type LakeHomeScreenProps = { tabName: string | undefined }

export function LakeHomeScreen({ tabName }: LakeHomeScreenProps): ReactNode {
  const lake = useChosenLake()
  // GPS can change the chosen lake while the sheet asks whether to remove a pack.
  const [sheetLake, setSheetLake] = useState<Lake>()
  const closeSheet = (): void => setSheetLake(undefined)

  if (!lake) {
    return (
      <Screen>
        <ScrollBody contentStyle={styles.centered}>
          <EmptyState
            action={{ label: 'Find a lake', onPress: () => router.navigate('/lake-search') }}
            description="See its water level, forecast, fishing, marinas and fuel prices."
            icon={Waves}
            title="Choose a lake"
          />
        </ScrollBody>
      </Screen>
    )
  }

  return (
    <Screen background="header" hasDarkTop>
      <ThemeContext value={DARK_THEME}>
        <LakeTitleBar lake={lake} onDownloadPress={() => setSheetLake(lake)} />
      </ThemeContext>
      <LakeHomeBody key={lake.id} lake={lake} tab={LAKE_TABS.find(({ name }) => name === tabName) ?? LAKE_TABS[0]} />
      {sheetLake && (
        <PackSheet lake={sheetLake} onClose={closeSheet}>
          <Divider />
          <OfflineLakesRow onNavigate={closeSheet} />
          <Divider />
          <GpxExportRow lakeId={sheetLake.id} />
        </PackSheet>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' }
})

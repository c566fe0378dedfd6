import { Screen } from '@components/Layout/Screen'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { EmptyState } from '@components/States/EmptyState'
import { DARK_THEME } from '@constants/theme'
import { useChosenLake } from '@hooks/useChosenLake'
import { ThemeContext } from '@hooks/useTheme'
import { router } from 'expo-router'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { LakeHomeBody } from './LakeHomeBody'
import { LAKE_TABS } from './lakeTabs'
import { LakeTitleBar } from './LakeTitleBar'

type LakeHomeScreenProps = { tabName: string | undefined }

export function LakeHomeScreen({ tabName }: LakeHomeScreenProps): ReactNode {
  const lake = useChosenLake()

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
        <LakeTitleBar lake={lake} />
      </ThemeContext>
      <LakeHomeBody key={lake.id} lake={lake} tab={LAKE_TABS.find(({ name }) => name === tabName) ?? LAKE_TABS[0]} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' }
})

import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import { SPACING } from '@constants/theme'
import { usePullToRefresh } from '@hooks/usePullToRefresh'
import type { ReactNode } from 'react'
import { RefreshControl, ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RequestBanner } from '../Form/RequestBanner'
import { useCuratedLake } from '../useCuratedLake'
import { OverviewSections } from './OverviewSections'
import { SummaryCard } from './SummaryCard'

export function OverviewScreen(): ReactNode {
  const { query } = useCuratedLake()
  const insets = useSafeAreaInsets()
  const refreshProps = usePullToRefresh(query.refetch)

  return (
    <Screen>
      <ScreenHeader title="Curate lake" />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <RequestBanner error={null} />
        <StaleDataBanner query={query} />
        <SummaryCard />
        <OverviewSections />
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm }
})

import { Divider } from '@components/Lists/Divider'
import { SPACING } from '@constants/theme'
import type { LocalHazard } from '@domain/entities/Hazard'
import { countNearbyHazards, findNearbyHazards } from '@domain/entities/HazardIndex'
import { HazardRow } from '@features/Hazards/HazardRow'
import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useNearbyOrigin } from '../hooks/useNearbyOrigin'
import { NearbyEmptyState } from './NearbyEmptyState'
import { NearbyHeader } from './NearbyHeader'

const PAGE_SIZE = 30

type NearbyListProps = { isExpanded: boolean; onToggle: () => void }

export function NearbyList({ isExpanded, onToggle }: NearbyListProps): ReactNode {
  const { hazardIndexStore } = useDependencies()
  const hazardIndex = useStore(hazardIndexStore)
  const origin = useNearbyOrigin()
  const now = useNow()
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE)
  const hazards = origin ? findNearbyHazards(hazardIndex, origin.position, rowLimit) : []
  const hazardCount = origin ? countNearbyHazards(hazardIndex, origin.position) : 0

  return (
    <>
      <NearbyHeader hazardCount={hazardCount} isExpanded={isExpanded} onPress={onToggle} origin={origin} />
      <BottomSheetFlatList<LocalHazard>
        contentContainerStyle={styles.listContent}
        data={hazards}
        ItemSeparatorComponent={Divider}
        keyExtractor={hazard => hazard.id}
        ListEmptyComponent={<NearbyEmptyState origin={origin?.position} />}
        onEndReached={() => setRowLimit(hazards.length + PAGE_SIZE)}
        renderItem={({ item }) => <HazardRow hazard={item} now={now} origin={origin?.position} />}
        testID="nearby-list"
        windowSize={3}
      />
    </>
  )
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: SPACING.lg }
})

import { Divider } from '@components/Lists/Divider'
import { FLOATING_SHADOW, RADIUS, SPACING, type Theme } from '@constants/theme'
import type { LocalHazard } from '@domain/entities/Hazard'
import { countNearbyHazards, findNearbyHazards } from '@domain/entities/HazardIndex'
import { HazardRow } from '@features/Hazards/HazardRow'
import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useStyles } from '@hooks/useTheme'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { useNearbyOrigin } from '../hooks/useNearbyOrigin'
import { DistanceLabel } from './DistanceLabel'
import { NearbyEmptyState } from './NearbyEmptyState'
import { NearbyHeader } from './NearbyHeader'

const PAGE_SIZE = 30
const HANDLE_HEIGHT = 16
const HEADER_HEIGHT = 44
const HALF_HEIGHT = 244
const MAX_HALF_HEIGHT_RATIO = 0.36
const MIN_SNAP_DISTANCE = 8
const SNAP_INDEX = { collapsed: 0, full: 2, half: 1 }

type SheetHeights = Record<keyof typeof SNAP_INDEX, number>

/** `accessoryHeight` is that of the sheet's accessory, which is visible at every snap point. */
export function useSheetHeights(availableHeight: number, accessoryHeight: number): SheetHeights {
  const collapsed = HANDLE_HEIGHT + accessoryHeight + HEADER_HEIGHT * Math.min(useWindowDimensions().fontScale, 2)
  const half = Math.round(Math.min(HALF_HEIGHT, availableHeight * MAX_HALF_HEIGHT_RATIO))

  return { collapsed, full: availableHeight, half: Math.max(half, collapsed + MIN_SNAP_DISTANCE) }
}

type NearbySheetProps = {
  /** Shown above the list's header. */
  accessory: ReactNode
  heights: SheetHeights
  onCollapsedChange: (isCollapsed: boolean) => void
  sheetTop: SharedValue<number>
}

export function NearbySheet({ accessory, heights, onCollapsedChange, sheetTop }: NearbySheetProps): ReactNode {
  const styles = useStyles(buildStyles)
  const sheetRef = useRef<BottomSheet>(null)
  const [isExpanded, setIsExpanded] = useState(false)

  function trackSnapIndex(snapIndex: number): void {
    setIsExpanded(snapIndex === SNAP_INDEX.full)
    onCollapsedChange(snapIndex === SNAP_INDEX.collapsed)
  }

  return (
    <BottomSheet
      accessible={false}
      animatedPosition={sheetTop}
      animateOnMount={false}
      backgroundStyle={styles.background}
      enableDynamicSizing={false}
      handleIndicatorStyle={styles.handleIndicator}
      handleStyle={styles.handle}
      index={SNAP_INDEX.half}
      onChange={trackSnapIndex}
      ref={sheetRef}
      snapPoints={[heights.collapsed, heights.half, heights.full]}
    >
      {accessory}
      <NearbyList
        isExpanded={isExpanded}
        onToggle={() => sheetRef.current?.snapToIndex(isExpanded ? SNAP_INDEX.half : SNAP_INDEX.full)}
      />
    </BottomSheet>
  )
}

type NearbyListProps = { isExpanded: boolean; onToggle: () => void }

function NearbyList({ isExpanded, onToggle }: NearbyListProps): ReactNode {
  const { hazardIndexStore } = useDependencies()
  const styles = useStyles(buildStyles)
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
        renderItem={({ item }) => (
          <HazardRow hazard={item} now={now} trailing={origin && <DistanceLabel from={origin.position} to={item} />} />
        )}
        testID="nearby-list"
        windowSize={3}
      />
    </>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: { backgroundColor: colors.surface, borderRadius: RADIUS.sheet, boxShadow: FLOATING_SHADOW },
    handle: { height: HANDLE_HEIGHT, padding: 0, paddingTop: SPACING.sm },
    handleIndicator: { backgroundColor: colors.controlBorder, width: 40 },
    listContent: { paddingHorizontal: SPACING.lg }
  })

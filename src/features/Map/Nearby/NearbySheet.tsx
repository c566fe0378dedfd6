import { FLOATING_SHADOW, RADIUS, SPACING, type Theme } from '@constants/theme'
import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { useBackButton } from '@hooks/useBackButton'
import { useDependencies } from '@hooks/useDependencies'
import { useStyles } from '@hooks/useTheme'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { NearbyList } from './NearbyList'
import { HANDLE_HEIGHT, type SheetHeights } from './useSheetHeights'

const SNAP_INDEX = { collapsed: 0, full: 2, half: 1 }

type NearbySheetProps = {
  /** Shown above the list's header. */
  accessory: ReactNode
  heights: SheetHeights
  onCollapsedChange: (isCollapsed: boolean) => void
  sheetTop: SharedValue<number>
}

export function NearbySheet({ accessory, heights, onCollapsedChange, sheetTop }: NearbySheetProps): ReactNode {
  const { mapStore } = useDependencies()
  const sheetRef = useRef<BottomSheet>(null)
  const [isExpanded, setIsExpanded] = useState(false)

  function toggleSheet(): void {
    sheetRef.current?.snapToIndex(isExpanded ? SNAP_INDEX.half : SNAP_INDEX.full)
  }

  function trackSnapIndex(snapIndex: number): void {
    setIsExpanded(snapIndex === SNAP_INDEX.full)
    onCollapsedChange(snapIndex === SNAP_INDEX.collapsed)
  }

  useBackButton(isExpanded, toggleSheet)

  // The expanded sheet would cover the lake or the zone that the user has asked to see.
  useEffect(
    () =>
      mapStore.subscribe(({ focus }, previousState) => {
        if (isExpanded && focus !== previousState.focus) {
          sheetRef.current?.snapToIndex(SNAP_INDEX.half)
        }
      }),
    [isExpanded, mapStore]
  )

  return (
    <BottomSheet
      accessible={false}
      animatedPosition={sheetTop}
      animateOnMount={false}
      backgroundComponent={SheetBackground}
      enableDynamicSizing={false}
      handleComponent={SheetHandle}
      index={SNAP_INDEX.half}
      onChange={trackSnapIndex}
      ref={sheetRef}
      snapPoints={[heights.collapsed, heights.half, heights.full]}
    >
      {accessory}
      <NearbyList isExpanded={isExpanded} onToggle={toggleSheet} />
    </BottomSheet>
  )
}

// The library's own background and handle are screen-reader stops without an action.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles(buildStyles)

  return <View style={[style, styles.background]} />
}

function SheetHandle(): ReactNode {
  const styles = useStyles(buildStyles)

  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      boxShadow: FLOATING_SHADOW,
      pointerEvents: 'none'
    },
    handle: { alignItems: 'center', height: HANDLE_HEIGHT, paddingTop: SPACING.sm },
    handleIndicator: { backgroundColor: colors.controlBorder, borderRadius: 2, height: 4, width: 40 }
  })

import { TabStrip } from '@components/Layout/TabStrip'
import { getLakeQueryKey, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { DARK_THEME, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import type { Lake } from '@domain/entities/Lake'
import { LevelPanel } from '@features/Levels/LevelPanel'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useLayoutSize } from '@hooks/useLayoutSize'
import { usePullToRefresh } from '@hooks/usePullToRefresh'
import { useStyles } from '@hooks/useTheme'
import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import { LAKE_TABS, type LakeTab } from './lakeTabs'

const TAB_STRIP_INDEXES = [1]

type LakeHomeBodyProps = { lake: Lake; tab: LakeTab }

/** The level scrolls away under the title bar, and the tabs stay. */
export function LakeHomeBody({ lake, tab }: LakeHomeBodyProps): ReactNode {
  const styles = useStyles(buildStyles)
  const queryClient = useQueryClient()
  const scrollViewRef = useRef<ScrollView>(null)
  const scrollOffsetRef = useRef(0)
  const viewport = useLayoutSize()
  const levelPanel = useLayoutSize()
  const isNarrowWindow = useIsNarrowWindow()
  const isLargeText = useIsLargeText()
  const tabs = LAKE_TABS.map(({ label, name, shortLabel = label }) => ({
    label: isNarrowWindow || isLargeText ? shortLabel : label,
    name
  }))
  const refreshProps = usePullToRefresh(() => {
    const queryKeys = [getLakeQueryKey(lake.id), [...PRIVATE_QUERY_KEY, ...getLakeQueryKey(lake.id)]]

    return Promise.all(queryKeys.map(queryKey => queryClient.refetchQueries({ queryKey, type: 'active' })))
  })

  // Each tab opens at its top, without expanding a collapsed header.
  const scrollToTabTop = useEffectEvent(() =>
    scrollViewRef.current?.scrollTo({ animated: false, y: Math.min(scrollOffsetRef.current, levelPanel.height) })
  )
  useEffect(() => {
    scrollToTabTop()
  }, [tab])

  return (
    <View onLayout={viewport.onLayout} style={styles.viewport}>
      <View style={styles.overscrollCover} />
      <ScrollView
        // A sheet that a tab opens is a React descendant, so without this its first tap only hides the keyboard.
        keyboardShouldPersistTaps="handled"
        onScroll={event => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y
        }}
        ref={scrollViewRef}
        refreshControl={<RefreshControl {...refreshProps} tintColor={DARK_THEME.colors.text} />}
        scrollEventThrottle={16}
        stickyHeaderIndices={TAB_STRIP_INDEXES}
        testID="lake-home"
      >
        <View onLayout={levelPanel.onLayout}>
          <LevelPanel lakeId={lake.id} />
        </View>
        <TabStrip onSelect={name => router.setParams({ tab: name })} selectedName={tab.name} tabs={tabs} />
        <View style={[styles.content, { minHeight: Math.max(0, viewport.height - TOUCH_TARGET_SIZE) }]}>
          <tab.Content lake={lake} />
        </View>
      </ScrollView>
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { backgroundColor: colors.canvas, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
    // A bounce on iOS reveals the header's color above the content, and this one below it.
    overscrollCover: {
      backgroundColor: colors.canvas,
      bottom: 0,
      height: '50%',
      left: 0,
      position: 'absolute',
      right: 0
    },
    viewport: { flex: 1 }
  })

import { IconButton } from '@components/Buttons/IconButton'
import { Screen } from '@components/Layout/Screen'
import { SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { DepthPanel } from '@features/DepthChart/DepthPanel'
import { useDepthPoint } from '@features/DepthChart/useDepthPoint'
import { RadarPanel } from '@features/Radar/RadarPanel'
import { useRadar } from '@features/Radar/useRadar'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useLayoutSize } from '@hooks/useLayoutSize'
import { useBottomTabBarHeight } from 'expo-router/js-tabs'
import Layers from 'lucide-react-native/icons/layers'
import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HazardMap } from './HazardMap'
import { useStartReport } from './hooks/useStartReport'
import { LakeBar } from './LakeBar'
import { LayersSheet } from './Layers/LayersSheet'
import { ACTION_ROW_HEIGHT, MapActions } from './MapActions'
import { NearbySheet } from './Nearby/NearbySheet'
import { useSheetHeights } from './Nearby/useSheetHeights'
import { MapNotices } from './Notices/MapNotices'
import { UnsentWorkNotice } from './Notices/UnsentWorkNotice'

// With less map than this above the sheet, a column of buttons would reach the notices.
const MIN_COLUMN_MAP_HEIGHT = 420

export function MapScreen(): ReactNode {
  const windowSize = useWindowDimensions()
  const topOffset = useSafeAreaInsets().top + SPACING.sm
  // A narrow phone needs the width for the gaps in its row of five buttons.
  const marginHorizontal = useIsNarrowWindow() ? SPACING.sm : SPACING.lg
  const screenHeight = windowSize.height - useBottomTabBarHeight()
  const topBarBottom = topOffset + TOUCH_TARGET_SIZE + SPACING.sm
  const { radar, toggleRadar } = useRadar()
  const depthSelection = useDepthPoint()
  const accessory = useLayoutSize()
  const notices = useLayoutSize()
  const sheetHeights = useSheetHeights(screenHeight - topBarBottom, accessory.height)
  const sheetTop = useSharedValue(screenHeight - sheetHeights.half)
  const [isSheetCollapsed, setIsSheetCollapsed] = useState(false)
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false)
  const { reportAtPosition, reportHere } = useStartReport()
  const padding = { bottom: isSheetCollapsed ? sheetHeights.collapsed : sheetHeights.half, top: topBarBottom }
  const hasActionRow = screenHeight - sheetHeights.half < MIN_COLUMN_MAP_HEIGHT
  // Notices are not padding, or the map would shift with each one. A lake's caution arrives after the camera has moved,
  // so there is always room for one.
  const coveredInsets = {
    bottom: hasActionRow ? ACTION_ROW_HEIGHT : 0,
    top: Math.max(notices.height, TOUCH_TARGET_SIZE)
  }

  return (
    <Screen background="mapLand" isFullBleed>
      <HazardMap
        coveredInsets={coveredInsets}
        depthSelection={depthSelection}
        onLongPress={reportAtPosition}
        padding={padding}
        radar={radar}
        size={{ height: screenHeight - padding.top - padding.bottom, width: windowSize.width }}
      />
      <View style={[styles.topOverlay, { marginHorizontal, top: topOffset }]}>
        <View style={styles.topBar}>
          <LakeBar />
          <IconButton icon={Layers} isFloating label="Map layers" onPress={() => setIsLayersSheetOpen(true)} />
        </View>
        <View onLayout={notices.onLayout} style={styles.notices}>
          <MapNotices />
          <UnsentWorkNotice />
        </View>
      </View>
      <MapActions
        isRadarOn={radar.status !== 'off'}
        isRow={hasActionRow}
        marginHorizontal={marginHorizontal}
        maxOffset={sheetHeights.half}
        onReport={reportHere}
        onToggleRadar={toggleRadar}
        screenHeight={screenHeight}
        sheetTop={sheetTop}
      />
      <NearbySheet
        accessory={
          <View onLayout={accessory.onLayout}>
            {depthSelection.point && <DepthPanel onClose={depthSelection.clearPoint} point={depthSelection.point} />}
            <RadarPanel radar={radar} />
          </View>
        }
        heights={sheetHeights}
        onCollapsedChange={setIsSheetCollapsed}
        sheetTop={sheetTop}
      />
      {isLayersSheetOpen && <LayersSheet onClose={() => setIsLayersSheetOpen(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  notices: { pointerEvents: 'box-none' },
  topBar: { flexDirection: 'row', gap: SPACING.sm },
  topOverlay: { left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 }
})

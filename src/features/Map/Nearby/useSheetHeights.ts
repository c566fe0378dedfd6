import { MAX_FONT_SCALES } from '@constants/theme'
import { useWindowDimensions } from 'react-native'

export const HANDLE_HEIGHT = 16

const HEADER_HEIGHT = 44
const HALF_HEIGHT = 244
const MAX_HALF_HEIGHT_RATIO = 0.36
const MIN_SNAP_DISTANCE = 8

export type SheetHeights = { collapsed: number; full: number; half: number }

/** `accessoryHeight` is that of the sheet's accessory, which is visible at every snap point. */
export function useSheetHeights(availableHeight: number, accessoryHeight: number): SheetHeights {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.heading)
  const collapsed = HANDLE_HEIGHT + accessoryHeight + HEADER_HEIGHT * fontScale
  const half = Math.round(Math.min(HALF_HEIGHT * fontScale, availableHeight * MAX_HALF_HEIGHT_RATIO))

  return { collapsed, full: availableHeight, half: Math.max(half, collapsed + MIN_SNAP_DISTANCE) }
}

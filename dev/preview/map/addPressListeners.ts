import type { Position } from '@domain/entities/Position'
import type { Map as LeafletMap } from 'leaflet'
import { convertToPosition } from './camera'

type PressListeners = {
  onLongPress: (position: Position) => void
  onPress: (position: Position) => void
}

const LONG_PRESS_DURATION_MS = 500
const PRIMARY_MOUSE_BUTTON = 0

/** A long press is a held mouse button, or the `contextmenu` event of a right click or a held finger. */
export function addPressListeners(map: LeafletMap, { onLongPress, onPress }: PressListeners): void {
  let longPressTimeoutId: number | undefined
  let isLongPress = false

  map.on('mousedown', event => {
    isLongPress = false
    if (event.originalEvent.button === PRIMARY_MOUSE_BUTTON) {
      longPressTimeoutId = window.setTimeout(() => {
        isLongPress = true
        onLongPress(convertToPosition(event.latlng))
      }, LONG_PRESS_DURATION_MS)
    }
  })
  map.on('dragstart mouseout mouseup unload', () => window.clearTimeout(longPressTimeoutId))
  map.on('contextmenu', event => onLongPress(convertToPosition(event.latlng)))
  map.on('click', event => {
    if (!isLongPress) {
      onPress(convertToPosition(event.latlng))
    }
  })
}

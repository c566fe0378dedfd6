import { useLayoutSize } from '@hooks/useLayoutSize'
import clamp from 'lodash/clamp'
import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

// Below the 8 to 10 points at which a surrounding scroll view or bottom sheet takes the drag.
const ACTIVATION_OFFSET = 5

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

type ScrubberProps = {
  children: ReactNode
  /** Maps a horizontal position from 0 to 1 to an item. By default all items are equally wide. */
  findIndexAt?: (ratio: number) => number
  itemCount: number
  label: string
  onSelect: (index: number) => void
  selectedIndex: number
  style?: StyleProp<ViewStyle>
  /** What a screen reader says for the selected item. */
  valueText: string
}

/** Selects an item by a tap, a horizontal drag or a screen reader's adjust gesture. Vertical drags still scroll. */
export function Scrubber({
  children,
  findIndexAt,
  itemCount,
  label,
  onSelect,
  selectedIndex,
  style,
  valueText
}: ScrubberProps): ReactNode {
  const { onLayout, width } = useLayoutSize()

  function selectIndex(index: number): void {
    onSelect(clamp(index, 0, itemCount - 1))
  }

  function selectAtPosition({ x }: { x: number }): void {
    selectIndex(findIndexAt ? findIndexAt(x / width) : Math.floor((x / width) * itemCount))
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET]).onUpdate(selectAtPosition),
    Gesture.Tap().runOnJS(true).onStart(selectAtPosition)
  )

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        accessibilityRole="adjustable"
        accessible
        aria-label={label}
        aria-valuetext={valueText}
        onAccessibilityAction={event =>
          selectIndex(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={onLayout}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  )
}

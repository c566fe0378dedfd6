import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

type LayoutSize = { height: number; onLayout: (event: LayoutChangeEvent) => void; width: number }

/** The size of the view that receives `onLayout`. It is zero until the first layout. */
export function useLayoutSize(): LayoutSize {
  const [{ height, width }, setSize] = useState({ height: 0, width: 0 })

  return { height, onLayout: event => setSize(event.nativeEvent.layout), width }
}

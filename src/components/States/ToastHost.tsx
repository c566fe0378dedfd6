import { SPACING } from '@constants/theme'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { ToastCard } from './ToastCard'

const TOAST_DURATIONS_MS = { error: 5000, success: 2500 }

/** Clears the tab bar, or a footer with one button. */
const BOTTOM_OFFSET = 84

export function ToastHost(): ReactNode {
  const { locationStore, toastStore } = useDependencies()
  const { toast } = useStore(toastStore)
  const isUnderway = useStore(locationStore, state => state.isUnderway)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) {
      return undefined
    }

    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_DURATIONS_MS[toast.tone])

    return () => clearTimeout(timer)
  }, [toast, toastStore])

  // Underway draws the toast itself, away from its warning card.
  if (!toast || isUnderway) {
    return null
  }

  return (
    <KeyboardStickyView style={[styles.container, { bottom: Math.max(insets.bottom, SPACING.lg) + BOTTOM_OFFSET }]}>
      <Animated.View entering={FadeInDown} testID="toast">
        <ToastCard toast={toast} />
      </Animated.View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  container: { left: SPACING.lg, pointerEvents: 'none', position: 'absolute', right: SPACING.lg }
})

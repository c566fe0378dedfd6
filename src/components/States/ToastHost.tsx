import { FLOATING_SHADOW, SPACING } from '@constants/theme'
import { useDependencies } from '@hooks/useDependencies'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Banner } from './Banner'

const TOAST_DURATION_MS = 3500

export function ToastHost(): ReactNode {
  const { toastStore } = useDependencies()
  const { toast } = useStore(toastStore)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) {
      return undefined
    }

    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_DURATION_MS)

    return () => clearTimeout(timer)
  }, [toast, toastStore])

  if (!toast) {
    return null
  }

  const isSuccess = toast.tone === 'success'

  return (
    <Animated.View entering={FadeInUp} style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <Banner
        icon={isSuccess ? CircleCheck : CircleAlert}
        style={styles.toast}
        title={toast.message}
        tone={isSuccess ? 'success' : 'danger'}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  container: { left: SPACING.lg, pointerEvents: 'none', position: 'absolute', right: SPACING.lg },
  toast: { boxShadow: FLOATING_SHADOW }
})

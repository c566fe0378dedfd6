import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { useDependencies } from '@hooks/useDependencies'
import { useTheme } from '@hooks/useTheme'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { AppText } from '../AppText'

const TOAST_APPEARANCES = {
  error: { background: 'danger', durationMs: 5000, Icon: CircleAlert },
  success: { background: 'text', durationMs: 2500, Icon: CircleCheck }
} as const

export function ToastHost(): ReactNode {
  const { toastStore } = useDependencies()
  const { colors } = useTheme()
  const { toast } = useStore(toastStore)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) {
      return undefined
    }

    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_APPEARANCES[toast.tone].durationMs)

    return () => clearTimeout(timer)
  }, [toast, toastStore])

  if (!toast) {
    return null
  }

  const { background, Icon } = TOAST_APPEARANCES[toast.tone]

  return (
    <Animated.View entering={FadeInUp} style={[styles.container, { top: insets.top + SPACING.sm }]} testID="toast">
      <View style={[styles.toast, { backgroundColor: colors[background], borderColor: colors.surface }]}>
        <Icon color={colors.surface} size={22} />
        <AppText color="surface" style={styles.message} variant="bodyStrong">
          {toast.message}
        </AppText>
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  container: { left: SPACING.lg, pointerEvents: 'none', position: 'absolute', right: SPACING.lg },
  message: { flex: 1 },
  toast: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm
  }
})

import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { Toast } from '@stores/toastStore'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'

const TOAST_APPEARANCES = {
  error: { background: 'danger', Icon: CircleAlert },
  success: { background: 'text', Icon: CircleCheck }
} as const

type ToastCardProps = {
  /** Limits the font scale, for a toast that covers a map. */
  isCompact?: boolean
  toast: Toast
}

export function ToastCard({ isCompact, toast }: ToastCardProps): ReactNode {
  const { colors } = useTheme()
  const { background, Icon } = TOAST_APPEARANCES[toast.tone]

  return (
    <View style={[styles.toast, { backgroundColor: colors[background], borderColor: colors.surface }]}>
      <Icon color={colors.surface} size={22} />
      <AppText color="surface" isCompact={isCompact} style={styles.message} variant="bodyStrong">
        {toast.message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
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

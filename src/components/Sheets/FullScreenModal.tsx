import { useTheme } from '@hooks/useTheme'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenHeader } from '../Layout/ScreenHeader'

type FullScreenModalProps = { children: ReactNode; onClose: () => void; title: string; trailing?: ReactNode }

/** Covers a form while the user picks one of its values. Open while it is mounted and its screen is focused. */
export function FullScreenModal({ children, onClose, title, trailing }: FullScreenModalProps): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()

  return (
    <Modal
      animationType="fade"
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={isFocused}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.content, { backgroundColor: colors.surface, paddingTop: insets.top }]}
      >
        <ScreenHeader onBack={onClose} title={title} trailing={trailing} />
        {children}
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})

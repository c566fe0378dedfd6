import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { Modal } from 'react-native'

type ScreenModalProps = { children: ReactNode; onClose: () => void }

/** Visible only while its screen is focused: a native modal would cover a screen that opens above its own. */
export function ScreenModal({ children, onClose }: ScreenModalProps): ReactNode {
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
      {children}
    </Modal>
  )
}

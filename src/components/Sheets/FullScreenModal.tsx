import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenHeader } from '../Layout/ScreenHeader'
import { ScreenModal } from './ScreenModal'

type FullScreenModalProps = { children: ReactNode; onClose: () => void; title: string; trailing?: ReactNode }

/** Covers a form while the user picks one of its values. Open while it is mounted and its screen is focused. */
export function FullScreenModal({ children, onClose, title, trailing }: FullScreenModalProps): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <ScreenModal onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.content, { backgroundColor: colors.surface, paddingTop: insets.top }]}
      >
        <ScreenHeader onBack={onClose} title={title} trailing={trailing} />
        {children}
      </View>
    </ScreenModal>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})

import { AppText } from '@components/AppText'
import { IconButton } from '@components/Buttons/IconButton'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Modal, ScrollView, StyleSheet } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'

type DevMenuModalProps = { children: ReactNode; onClose: () => void }

/** The menu is a sibling of the router, so it has neither the navigation context that `ModalSheet` needs nor insets. */
export function DevMenuModal({ children, onClose }: DevMenuModalProps): ReactNode {
  const { colors } = useTheme()

  return (
    <Modal navigationBarTranslucent onRequestClose={onClose} statusBarTranslucent transparent>
      <SafeAreaProvider>
        <SafeAreaView style={[styles.container, { backgroundColor: colors.surface }]}>
          <Row style={styles.header} trailing={<IconButton icon={X} label="Close the dev menu" onPress={onClose} />}>
            <AppText role="heading" variant="heading">
              Dev menu
            </AppText>
          </Row>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  header: { padding: SPACING.xs, paddingLeft: SPACING.lg }
})

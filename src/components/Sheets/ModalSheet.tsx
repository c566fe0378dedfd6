import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '../AppText'
import { IconButton } from '../Buttons/IconButton'
import { Row } from '../Layout/Row'
import { ScreenModal } from './ScreenModal'

type ModalSheetProps = {
  children: ReactNode
  onClose: () => void
  title: string
}

/** Open while it is mounted and its screen is focused. */
export function ModalSheet({ children, onClose, title }: ModalSheetProps): ReactNode {
  const styles = useStyles(buildStyles)
  const insets = useSafeAreaInsets()

  return (
    <ScreenModal onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden onPress={onClose} style={[styles.backdrop, { minHeight: insets.top + SPACING.lg }]} />
        {/* On Android a modal is its own window, outside the app's gesture root. */}
        <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.sheet}>
          <Row style={styles.header} trailing={<IconButton icon={X} label="Close sheet" onPress={onClose} />}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </Row>
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </ScreenModal>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { flexGrow: 1 },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
    header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
    scrim: { backgroundColor: colors.scrim, flex: 1 },
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      flexShrink: 1
    }
  })

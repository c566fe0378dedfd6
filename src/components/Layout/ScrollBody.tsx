import { SPACING, type ColorName } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type ScrollBodyProps = {
  children: ReactNode
  contentStyle?: StyleProp<ViewStyle>
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode
  footerBackground?: ColorName
}

/** A screen's scrolling content. It keeps the focused field and the footer above the keyboard. */
export function ScrollBody({
  children,
  contentStyle,
  footer,
  footerBackground = 'canvas'
}: ScrollBodyProps): ReactNode {
  const { colors } = useTheme()
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, SPACING.lg)
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.sm : bottomPadding }, contentStyle]}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomPadding - SPACING.sm }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors[footerBackground], paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  scrollView: { flex: 1 }
})

import { SPACING, type ColorName } from '@constants/theme'
import { useLayoutSize } from '@hooks/useLayoutSize'
import { useTheme } from '@hooks/useTheme'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type ScrollBodyProps = {
  children: ReactNode
  contentStyle?: StyleProp<ViewStyle>
  /** Stays at the bottom of the screen, above the keyboard. A divider separates it from content that overflows. */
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
  const footerSize = useLayoutSize()
  const viewportSize = useLayoutSize()
  const [contentHeight, setContentHeight] = useState(0)
  const [isScrolled, setIsScrolled] = useState(false)
  const isOverflowing = contentHeight - viewportSize.height > SPACING.md

  return (
    <>
      {isScrolled && <View style={[styles.topDivider, { backgroundColor: colors.border }]} />}
      <KeyboardAwareScrollView
        bottomOffset={footerSize.height + SPACING.xxl}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.md : bottomPadding }, contentStyle]}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={viewportSize.onLayout}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.sm)}
        style={styles.scrollView}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomPadding - SPACING.md }}>
          <View
            onLayout={footerSize.onLayout}
            style={[
              styles.footer,
              {
                backgroundColor: colors[footerBackground],
                borderTopColor: colors[isOverflowing ? 'border' : footerBackground],
                paddingBottom: bottomPadding
              }
            ]}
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
  footer: { borderTopWidth: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  scrollView: { flex: 1 },
  // Overlaps the content, so that its appearance moves nothing.
  topDivider: { height: 1, marginBottom: -1, zIndex: 1 }
})

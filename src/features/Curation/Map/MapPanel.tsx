import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type MapPanelProps = { children: ReactNode; footer: ReactNode; map: ReactNode }

/** Gives `map` the height that `children` and `footer` leave. On a small screen, `children` scroll. */
export function MapPanel({ children, footer, map }: MapPanelProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg)

  return (
    <>
      <View style={styles.map}>{map}</View>
      <ScrollView bounces={false} contentContainerStyle={styles.content} style={styles.scrollView}>
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  map: { flex: 1, minHeight: '32%', overflow: 'hidden' },
  scrollView: { flexGrow: 0 }
})

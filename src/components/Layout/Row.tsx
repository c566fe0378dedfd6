import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

type RowProps = {
  children: ReactNode
  leading?: ReactNode
  style?: StyleProp<ViewStyle>
  trailing?: ReactNode
}

/** Lays out `children` as a column that takes the width left by `leading` and `trailing`. */
export function Row({ children, leading, style, trailing }: RowProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md }
})

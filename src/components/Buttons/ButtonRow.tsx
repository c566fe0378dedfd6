import { SPACING } from '@constants/theme'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type ButtonRowProps = { children: ReactNode }

/** Gives its buttons equal widths, and stacks them when the text is enlarged. */
export function ButtonRow({ children }: ButtonRowProps): ReactNode {
  const isStacked = useIsLargeText()

  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(children, child => child && <View style={!isStacked && styles.cell}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row' }
})

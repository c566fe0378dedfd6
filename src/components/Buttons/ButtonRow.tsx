import { SPACING } from '@constants/theme'
import { Children, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

const STACKED_FONT_SCALE = 1.3

type ButtonRowProps = { children: ReactNode }

/** Gives its buttons equal widths, and stacks them when the text is enlarged. */
export function ButtonRow({ children }: ButtonRowProps): ReactNode {
  const isStacked = useWindowDimensions().fontScale > STACKED_FONT_SCALE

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

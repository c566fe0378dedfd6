import { useTheme } from '@hooks/useTheme'
import clamp from 'lodash/clamp'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type ProgressBarProps = { ratio: number }

/** Screen readers skip it, so state the figure in text beside it. */
export function ProgressBar({ ratio }: ProgressBarProps): ReactNode {
  const { colors } = useTheme()

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { backgroundColor: colors.primary, width: `${clamp(ratio, 0, 1) * 100}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderRadius: 3, height: 6 }
})

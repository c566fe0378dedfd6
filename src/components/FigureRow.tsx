import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'

export type Figure = { label: string; value: string | number }

type FigureRowProps = { figures: Figure[] }

export function FigureRow({ figures }: FigureRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View accessible aria-label={`${value} ${label}`} key={label} style={styles.figure}>
          <AppText isCentered variant="figureLarge">
            {value}
          </AppText>
          <AppText color="textMuted" isCentered isCompact variant="caption">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
  row: { flexDirection: 'row' }
})

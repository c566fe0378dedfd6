import { FONT_FAMILY, SPACING } from '@constants/theme'
import type { LocalTime } from '@domain/entities/LocalTime'
import { formatHour } from '@domain/formatting/formatLocalTime'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ChartLabel } from './ChartLabel'
import { AXIS_LABEL_WIDTH, listAxisLabels } from './hourlyGeometry'

type HourAxisProps = { hourStarts: LocalTime[]; selectedIndex: number; width: number }

export function HourAxis({ hourStarts, selectedIndex, width }: HourAxisProps): ReactNode {
  return (
    <View style={styles.axis}>
      {listAxisLabels(hourStarts, selectedIndex, width).map(({ isSelected, left, start }) => (
        <ChartLabel
          color={isSelected ? 'text' : 'textMuted'}
          isCentered
          key={start.utc}
          style={[styles.label, isSelected && styles.selectedLabel, { left }]}
        >
          {formatHour(start)}
        </ChartLabel>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  axis: { height: 24 },
  label: { position: 'absolute', top: SPACING.xs, width: AXIS_LABEL_WIDTH },
  selectedLabel: { fontFamily: FONT_FAMILY.bold }
})

import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useStyles } from '@hooks/useTheme'
import dayjs from 'dayjs'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

type DayStripProps = {
  dates: string[]
  onSelect: (date: string) => void
  /** These get a dot. */
  plannedDates?: string[]
  selectedDate: string
}

export function DayStrip({ dates, onSelect, plannedDates = [], selectedDate }: DayStripProps): ReactNode {
  const styles = useStyles(buildStyles)
  const isNarrowWindow = useIsNarrowWindow()

  return (
    <ScrollView
      aria-label="Day"
      bounces={false}
      contentContainerStyle={styles.days}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
    >
      {dates.map(date => (
        <Touchable
          aria-checked={date === selectedDate}
          aria-label={`${formatCalendarDate(date)}${plannedDates.includes(date) ? ', has a plan' : ''}`}
          key={date}
          onPress={() => onSelect(date)}
          role="radio"
          style={[styles.touchTarget, isNarrowWindow && styles.narrowTouchTarget]}
        >
          <View style={[styles.day, date === selectedDate && styles.selectedDay]}>
            <AppText maxFontSizeMultiplier={1.3} variant={isNarrowWindow ? 'footnote' : 'caption'}>
              {dayjs(date).format('ddd')}
            </AppText>
            <AppText maxFontSizeMultiplier={1.3} variant="figure">
              {dayjs(date).date()}
            </AppText>
            {plannedDates.includes(date) && <View style={styles.dot} />}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    day: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: RADIUS.control,
      borderWidth: 1.5,
      paddingBottom: 6,
      paddingTop: SPACING.xs
    },
    days: { flexGrow: 1 },
    dot: { backgroundColor: colors.primary, borderRadius: 3, bottom: 2, height: 5, position: 'absolute', width: 5 },
    narrowTouchTarget: { minWidth: 34 },
    selectedDay: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
    touchTarget: { flexGrow: 1, minWidth: 44, paddingHorizontal: 2 }
  })

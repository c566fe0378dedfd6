import { AppText } from '@components/AppText'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { FONT_FAMILY, RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY, type Theme } from '@constants/theme'
import { CALENDAR_DATE_FORMAT } from '@domain/entities/LocalTime'
import { useStyles } from '@hooks/useTheme'
import dayjs from 'dayjs'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import CalendarPicker from 'react-native-calendar-picker'

// The picker's cells are 50 by 40 units, and `scaleFactor` is its width in those units.
const SCALE_FACTOR = 7 * 50
const DAY_GAP = 3
const MAX_FONT_SCALE = 1.2

type CalendarSheetProps = {
  dates: string[]
  onClose: () => void
  onSelect: (date: string) => void
  selectedDate: string
}

/** The picker works in the phone's time zone, so each lake-local date is passed as the phone's midnight of that date. */
export function CalendarSheet({ dates, onClose, onSelect, selectedDate }: CalendarSheetProps): ReactNode {
  const styles = useStyles(buildStyles)
  const { fontScale, width: windowWidth } = useWindowDimensions()
  const width = windowWidth - 2 * SPACING.lg
  // The cells do not grow with the text, and the picker has no `maxFontSizeMultiplier`.
  const fontSize = TYPOGRAPHY.body.fontSize * Math.min(1, MAX_FONT_SCALE / fontScale)
  const dayStyle = StyleSheet.flatten([styles.day, { minWidth: width / 7 - DAY_GAP }])

  function selectDate(date: Date): void {
    onSelect(dayjs(date).format(CALENDAR_DATE_FORMAT))
    onClose()
  }

  return (
    <ModalSheet onClose={onClose} title="Choose a day">
      <CalendarPicker
        customDatesStyles={date => ({
          allowDisabled: true,
          containerStyle: styles.cell,
          style: dates.includes(dayjs(date).format(CALENDAR_DATE_FORMAT)) ? dayStyle : undefined
        })}
        dayLabelsWrapper={styles.weekdays}
        disabledDatesTextStyle={[styles.disabledDay, { fontSize }]}
        initialDate={dayjs(selectedDate).toDate()}
        maxDate={dayjs(dates.at(-1)).toDate()}
        minDate={dayjs(dates[0]).toDate()}
        nextTitleStyle={styles.monthButton}
        onDateChange={selectDate}
        previousTitleStyle={styles.monthButton}
        restrictMonthNavigation
        scaleFactor={SCALE_FACTOR}
        selectedDayStyle={[dayStyle, styles.selectedDay]}
        selectedDayTextStyle={styles.selectedDayText}
        selectedStartDate={dayjs(selectedDate).toDate()}
        textStyle={[styles.text, { fontSize }]}
        width={width}
      />
      <AppText color="textMuted" isCentered variant="caption">
        You can plan today and the next six days.
      </AppText>
    </ModalSheet>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: { height: TOUCH_TARGET_SIZE + DAY_GAP },
    // The picker overrides `height`, `width` and `borderRadius`, but not the minimums or the radius of a corner.
    day: {
      backgroundColor: colors.canvas,
      borderBottomLeftRadius: RADIUS.control,
      borderBottomRightRadius: RADIUS.control,
      borderTopLeftRadius: RADIUS.control,
      borderTopRightRadius: RADIUS.control,
      minHeight: TOUCH_TARGET_SIZE
    },
    disabledDay: { color: colors.textMuted, fontFamily: FONT_FAMILY.medium, opacity: 0.6 },
    monthButton: { color: colors.primary },
    selectedDay: { backgroundColor: colors.primaryTint, borderColor: colors.primary, borderWidth: 2 },
    selectedDayText: { color: colors.text },
    text: { color: colors.text, fontFamily: FONT_FAMILY.semibold },
    weekdays: { borderColor: colors.border }
  })

import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { useLayoutSize } from '@hooks/useLayoutSize'
import { useStyles } from '@hooks/useTheme'
import dayjs from 'dayjs'
import { useEffect, useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

// The widest with which a week and the calendar button fit a 390 pt window.
const MIN_TILE_WIDTH = 44

type DayStripProps = {
  dates: string[]
  onSelect: (date: string) => void
  /** These get a dot. */
  plannedDates?: string[]
  selectedDate: string
}

export function DayStrip({ dates, onSelect, plannedDates = [], selectedDate }: DayStripProps): ReactNode {
  const styles = useStyles(buildStyles)
  const scrollViewRef = useRef<ScrollView>(null)
  const { onLayout, width } = useLayoutSize()
  const isMotionReduced = useReducedMotion()
  const tileWidth = getTileWidth(width, dates.length)
  const selectedCenterX = (dates.indexOf(selectedDate) + 0.5) * tileWidth
  const centeredOffset = width > 0 ? Math.max(0, selectedCenterX - width / 2) : 0

  // The calendar and a saved plan can select a day that is scrolled out of view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ animated: !isMotionReduced, x: centeredOffset })
  }, [centeredOffset, isMotionReduced])

  return (
    <ScrollView
      aria-label="Day"
      bounces={false}
      contentContainerStyle={styles.days}
      horizontal
      onLayout={onLayout}
      ref={scrollViewRef}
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
          style={[styles.touchTarget, { width: tileWidth }]}
        >
          <View style={[styles.day, date === selectedDate && styles.selectedDay]}>
            <AppText isCompact variant="caption">
              {dayjs(date).format('ddd')}
            </AppText>
            <AppText isCompact variant="figure">
              {dayjs(date).date()}
            </AppText>
            {plannedDates.includes(date) && <View style={styles.dot} />}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  )
}

/** A strip that cannot fit `tileCount` tiles ends in half a tile, which shows that it scrolls. */
function getTileWidth(stripWidth: number, tileCount: number): number {
  if (stripWidth === 0 || stripWidth >= tileCount * MIN_TILE_WIDTH) {
    return MIN_TILE_WIDTH
  }

  const wholeTileCount = Math.floor(stripWidth / TOUCH_TARGET_SIZE - 0.5)

  return stripWidth / (wholeTileCount + 0.5)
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
    selectedDay: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
    touchTarget: { flexGrow: 1, paddingHorizontal: 2 }
  })

import { IconButton } from '@components/Buttons/IconButton'
import type { Theme } from '@constants/theme'
import { DayStrip } from '@features/Conditions/DayStrip'
import { useStyles } from '@hooks/useTheme'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState, type ComponentProps, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CalendarSheet } from './CalendarSheet'

export function DateSelector(dayStripProps: ComponentProps<typeof DayStrip>): ReactNode {
  const styles = useStyles(buildStyles)
  const [isCalendarOpen, setIsCalendarOpen] = useState(false)

  return (
    <View style={styles.selector}>
      <DayStrip {...dayStripProps} />
      <IconButton
        icon={CalendarDays}
        label="Open calendar"
        onPress={() => setIsCalendarOpen(true)}
        style={styles.button}
      />
      {isCalendarOpen && <CalendarSheet {...dayStripProps} onClose={() => setIsCalendarOpen(false)} />}
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1.5, height: 'auto' },
    selector: { flexDirection: 'row', gap: 2, marginLeft: -2 }
  })

import type { DateTimePickerProps } from '@/types/dateTimePicker'
import { FONT_FAMILY, RADIUS, SPACING } from '@constants/theme'
import dayjs from 'dayjs'
import type { ReactNode } from 'react'

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm'

export function BrowserDateTimePicker({ maximumDate, onChange, theme, value }: DateTimePickerProps): ReactNode {
  return (
    <input
      aria-label="Date and time"
      defaultValue={dayjs(value).format(INPUT_FORMAT)}
      max={dayjs(maximumDate).format(INPUT_FORMAT)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        background: theme.colors.canvas,
        border: 0,
        borderRadius: RADIUS.control,
        color: theme.colors.text,
        colorScheme: theme.name,
        font: `16px ${FONT_FAMILY.medium}`,
        marginBottom: SPACING.md,
        padding: SPACING.md
      }}
      type="datetime-local"
    />
  )
}

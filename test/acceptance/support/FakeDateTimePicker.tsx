import type { DateTimePickerProps } from '@/types/dateTimePicker'
import type { ReactNode } from 'react'
import { TextInput } from 'react-native'

/** A text field that takes an ISO timestamp. Like Android's time dialog, it does not enforce `maximumDate`. */
export function FakeDateTimePicker({ onChange, value }: DateTimePickerProps): ReactNode {
  return (
    <TextInput aria-label="Date and time" onChangeText={text => onChange(new Date(text))} value={value.toISOString()} />
  )
}

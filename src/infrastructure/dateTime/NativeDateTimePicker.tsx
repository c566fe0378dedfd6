import type { DateTimePickerProps } from '@/types/dateTimePicker'
import CommunityDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDialogs {...props} /> : <IosSpinner {...props} />
}

function IosSpinner({ maximumDate, onChange, theme, value }: DateTimePickerProps): ReactNode {
  return (
    <CommunityDateTimePicker
      display="spinner"
      maximumDate={maximumDate}
      mode="datetime"
      onValueChange={(_event, date) => onChange(date)}
      style={styles.spinner}
      themeVariant={theme.name}
      value={value}
    />
  )
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidDialogs({ maximumDate, onChange, onClose, value }: DateTimePickerProps): null {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      onDismiss: onClose,
      onValueChange: (_event, dateTime) => {
        onChange(dateTime)
        onClose()
      },
      value: date
    })
  }

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      maximumDate,
      mode: 'date',
      onDismiss: onClose,
      onValueChange: (_event, date) => openTimeDialog(date),
      value
    })
  )

  useEffect(() => {
    openDateDialog()
  }, [])

  return null
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' }
})

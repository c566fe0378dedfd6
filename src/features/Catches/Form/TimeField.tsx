import { FieldError } from '@components/Fields/FieldError'
import { ListRow } from '@components/Lists/ListRow'
import { SPACING } from '@constants/theme'
import { formatCatchTime } from '@domain/formatting/formatCatch'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useTheme } from '@hooks/useTheme'
import Clock from 'lucide-react-native/icons/clock'
import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { Keyboard, StyleSheet, View } from 'react-native'
import type { CatchFormControl } from './useCatchForm'

type TimeFieldProps = { control: CatchFormControl }

export function TimeField({ control }: TimeFieldProps): ReactNode {
  const { DateTimePicker } = useDependencies()
  const theme = useTheme()
  const now = useNow()
  const { field, fieldState } = useController({ control, name: 'caughtAt' })
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function togglePicker(): void {
    Keyboard.dismiss()
    setIsPickerOpen(!isPickerOpen)
  }

  return (
    <View style={fieldState.error && styles.invalidField}>
      <ListRow description={formatCatchTime(field.value, now)} icon={Clock} label="Time" onPress={togglePicker} />
      {isPickerOpen && (
        <DateTimePicker
          maximumDate={now}
          onChange={date => field.onChange(date.toISOString())}
          onClose={() => setIsPickerOpen(false)}
          theme={theme}
          value={new Date(field.value)}
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  invalidField: { paddingBottom: SPACING.md }
})

import { AppText } from '@components/AppText'
import { FieldError } from '@components/Fields/FieldError'
import { SegmentedControl } from '@components/Fields/SegmentedControl'
import { TextField } from '@components/Fields/TextField'
import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import type { HazardFormControl } from './useHazardForm'

const SIDE_OPTIONS = [
  { label: 'Under water', value: false },
  { label: 'Above water', value: true }
]

type DepthFieldProps = { control: HazardFormControl }

export function DepthField({ control }: DepthFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'depth' })

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">Depth (optional)</AppText>
      <View style={styles.controls}>
        <View style={styles.amount}>
          <TextField
            inputMode="decimal"
            isLabelHidden
            label="Depth in feet"
            onChangeText={text => field.onChange({ ...field.value, text })}
            trailing={<AppText color="textMuted">ft</AppText>}
            value={field.value.text}
          />
        </View>
        <View style={styles.side}>
          <SegmentedControl
            label="Under or above the water"
            onChange={isAboveWater => field.onChange({ ...field.value, isAboveWater })}
            options={SIDE_OPTIONS}
            value={field.value.isAboveWater}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  amount: { flex: 1 },
  controls: { flexDirection: 'row', gap: SPACING.sm },
  field: { gap: SPACING.sm },
  side: { flex: 2.2 }
})

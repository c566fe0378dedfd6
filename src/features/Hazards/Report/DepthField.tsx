import { AppText } from '@components/AppText'
import { FieldError } from '@components/Fields/FieldError'
import { SegmentedControl } from '@components/Fields/SegmentedControl'
import { TextField } from '@components/Fields/TextField'
import { SPACING } from '@constants/theme'
import { useIsLargeText } from '@hooks/useIsLargeText'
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
  const isStacked = useIsLargeText()
  const {
    field: { onChange, ref, value },
    fieldState
  } = useController({ control, name: 'depth' })

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">Depth (optional)</AppText>
      <View style={[styles.controls, !isStacked && styles.row]}>
        <View style={!isStacked && styles.amount}>
          <TextField
            inputMode="decimal"
            isInvalid={fieldState.invalid}
            isLabelHidden
            label="Depth in feet"
            onChangeText={text => onChange({ ...value, text })}
            ref={ref}
            trailing={<AppText color="textMuted">ft</AppText>}
            value={value.text}
          />
        </View>
        <View style={!isStacked && styles.side}>
          <SegmentedControl
            label="Under or above the water"
            onChange={isAboveWater => onChange({ ...value, isAboveWater })}
            options={SIDE_OPTIONS}
            value={value.isAboveWater}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  amount: { flex: 1 },
  controls: { gap: SPACING.sm },
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  side: { flex: 2.2 }
})

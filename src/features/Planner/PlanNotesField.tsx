import { AppText } from '@components/AppText'
import { FormTextField } from '@components/Fields/FormTextField'
import { SPACING } from '@constants/theme'
import { MAX_PLAN_NOTES_LENGTH, type PlanFormValues } from '@domain/entities/DayPlan'
import { countCodePoints } from '@utils/countCodePoints'
import type { ReactNode } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'

type PlanNotesFieldProps = { control: Control<PlanFormValues, unknown, PlanFormValues>; error: string | undefined }

export function PlanNotesField({ control, error }: PlanNotesFieldProps): ReactNode {
  const length = countCodePoints(useWatch({ control, name: 'notes' }).trim())

  return (
    <FormTextField
      control={control}
      error={error}
      label="Notes (optional)"
      multiline
      name="notes"
      placeholder="Ramp, crew, when you’ll be back"
      style={styles.input}
      trailing={
        <AppText
          color={length > MAX_PLAN_NOTES_LENGTH ? 'danger' : 'textMuted'}
          style={styles.counter}
          variant="caption"
        >
          {length} / {MAX_PLAN_NOTES_LENGTH}
        </AppText>
      }
    />
  )
}

const styles = StyleSheet.create({
  counter: { paddingBottom: SPACING.sm, textAlign: 'right' },
  // Longer notes scroll inside the field, which keeps the button above the keyboard.
  input: { maxHeight: 132 }
})

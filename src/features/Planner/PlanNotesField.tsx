import { CharacterCounter } from '@components/Fields/CharacterCounter'
import { FormTextField } from '@components/Fields/FormTextField'
import { MAX_PLAN_NOTES_LENGTH, type PlanFormValues } from '@domain/entities/DayPlan'
import type { ReactNode } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'

type PlanNotesFieldProps = { control: Control<PlanFormValues, unknown, PlanFormValues>; error: string | undefined }

export function PlanNotesField({ control, error }: PlanNotesFieldProps): ReactNode {
  const notes = useWatch({ control, name: 'notes' })

  return (
    <FormTextField
      control={control}
      error={error}
      label="Notes (optional)"
      multiline
      name="notes"
      placeholder="Ramp, crew, when you’ll be back"
      style={styles.input}
      trailing={<CharacterCounter maxLength={MAX_PLAN_NOTES_LENGTH} text={notes} />}
    />
  )
}

const styles = StyleSheet.create({
  // Longer notes scroll inside the field, which keeps the button above the keyboard.
  input: { maxHeight: 132 }
})

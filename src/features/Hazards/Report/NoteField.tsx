import { AppText } from '@components/AppText'
import { FormTextField } from '@components/Fields/FormTextField'
import { SPACING } from '@constants/theme'
import { MAX_NOTE_LENGTH } from '@domain/entities/Hazard'
import { countCodePoints } from '@utils/countCodePoints'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import type { HazardFormControl } from './useHazardForm'

type NoteFieldProps = { control: HazardFormControl }

export function NoteField({ control }: NoteFieldProps): ReactNode {
  const noteLength = countCodePoints(useWatch({ control, name: 'note' }).trim())

  return (
    <FormTextField
      control={control}
      isLabelHidden
      label="Note"
      multiline
      name="note"
      placeholder="Add a note (optional)"
      trailing={
        <AppText color={noteLength > MAX_NOTE_LENGTH ? 'danger' : 'textMuted'} style={styles.counter} variant="caption">
          {noteLength} / {MAX_NOTE_LENGTH}
        </AppText>
      }
    />
  )
}

const styles = StyleSheet.create({
  counter: { paddingBottom: SPACING.sm, textAlign: 'right' }
})

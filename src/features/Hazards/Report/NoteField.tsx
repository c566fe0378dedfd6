import { CharacterCounter } from '@components/Fields/CharacterCounter'
import { FormTextField } from '@components/Fields/FormTextField'
import { MAX_NOTE_LENGTH } from '@domain/entities/Hazard'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { HazardFormControl } from './useHazardForm'

type NoteFieldProps = { control: HazardFormControl }

export function NoteField({ control }: NoteFieldProps): ReactNode {
  const note = useWatch({ control, name: 'note' })

  return (
    <FormTextField
      control={control}
      isLabelHidden
      label="Note"
      multiline
      name="note"
      placeholder="Add a note (optional)"
      trailing={<CharacterCounter maxLength={MAX_NOTE_LENGTH} text={note} />}
    />
  )
}

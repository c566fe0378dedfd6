import { Button } from '@components/Buttons/Button'
import { IconButton } from '@components/Buttons/IconButton'
import { FormTextField } from '@components/Fields/FormTextField'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import { MAX_TIP_COUNT, type TipsFormValues, type TipsSubmission } from '@domain/curation/fishingForms'
import upperFirst from 'lodash/upperFirst'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useFieldArray, type Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { FieldGroup } from '../Form/FieldGroup'

type TipListFieldProps = {
  control: Control<TipsFormValues, unknown, TipsSubmission>
  hint: string
  isMultiline?: boolean
  label: string
  name: keyof TipsFormValues
  /** Names one row, in lowercase. */
  noun: string
}

export function TipListField({ control, hint, isMultiline, label, name, noun }: TipListFieldProps): ReactNode {
  const { append, fields, remove } = useFieldArray({ control, name })

  return (
    <FieldGroup hint={hint} label={label}>
      {fields.map(({ id }, index) => (
        <Row
          key={id}
          style={styles.row}
          trailing={
            <IconButton
              color="textMuted"
              icon={X}
              label={`Remove ${noun} ${index + 1}`}
              onPress={() => remove(index)}
            />
          }
        >
          <FormTextField
            control={control}
            isLabelHidden
            label={`${upperFirst(noun)} ${index + 1}`}
            multiline={isMultiline}
            name={`${name}.${index}.text`}
          />
        </Row>
      ))}
      {fields.length < MAX_TIP_COUNT && (
        <Button
          icon={Plus}
          label={`Add ${noun}`}
          onPress={() => append({ text: '' })}
          style={styles.addButton}
          variant="plain"
        />
      )}
    </FieldGroup>
  )
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', paddingLeft: 0 },
  row: { alignItems: 'flex-start', gap: 0, marginRight: -SPACING.md }
})

import { AppText } from '@components/AppText'
import { FormTextField, type FormTextFieldProps } from '@components/Fields/FormTextField'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Platform } from 'react-native'
import { FieldGroup } from './FieldGroup'

// The decimal pad of iOS has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

type HintedTextFieldProps<Values extends FieldValues, Output> = FormTextFieldProps<Values, Output> & { hint: string }

export function HintedTextField<Values extends FieldValues, Output>({
  hint,
  ...fieldProps
}: HintedTextFieldProps<Values, Output>): ReactNode {
  return (
    <FieldGroup hint={hint} label={fieldProps.label}>
      <FormTextField isLabelHidden {...fieldProps} />
    </FieldGroup>
  )
}

export function FeetField<Values extends FieldValues, Output>(
  fieldProps: HintedTextFieldProps<Values, Output>
): ReactNode {
  return (
    <HintedTextField
      autoCorrect={false}
      keyboardType={SIGNED_KEYBOARD_TYPE}
      trailing={<AppText color="textMuted">ft</AppText>}
      {...fieldProps}
    />
  )
}

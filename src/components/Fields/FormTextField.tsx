import type { ReactNode } from 'react'
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'
import { TextField, type TextFieldProps } from './TextField'

export type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
}

/** A `TextField` bound to a form value. `error` is shown when the value passes validation. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  error,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          error={fieldState.error?.message ?? error}
          onChangeText={field.onChange}
          ref={field.ref}
          value={field.value}
          {...textFieldProps}
        />
      )}
    />
  )
}

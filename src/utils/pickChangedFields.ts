import isEqual from 'lodash/isEqual'

/** Returns the fields of `values` that differ from `initialValues`. Sending only these keeps a concurrent edit. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>
): Partial<Values> {
  const changes: Partial<Values> = {}
  for (const fieldName in values) {
    if (!isEqual(values[fieldName], initialValues[fieldName])) {
      changes[fieldName] = values[fieldName]
    }
  }

  return changes
}

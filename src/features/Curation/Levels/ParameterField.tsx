import { FormTextField } from '@components/Fields/FormTextField'
import type { GaugeFormValues, GaugeSubmission } from '@domain/curation/lakeForms'
import { useState, type ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { FieldGroup } from '../Form/FieldGroup'
import { RadioList } from '../Form/RadioList'

export const DEFAULT_PARAMETER_CODE = '62614'

const CUSTOM_OPTION_VALUE = ''

const PARAMETER_OPTIONS = [
  { description: 'Above the 1929 sea level datum', label: 'Lake surface, NGVD 29', value: DEFAULT_PARAMETER_CODE },
  { description: 'Above the 1988 sea level datum', label: 'Lake surface, NAVD 88', value: '62615' },
  { description: 'Above the operator’s own datum', label: 'Reservoir surface', value: '00062' },
  { description: 'Usually needs an offset', label: 'Gauge height', value: '00065' },
  { description: 'Enter its USGS parameter code', label: 'Something else', value: CUSTOM_OPTION_VALUE }
]

type ParameterFieldProps = { control: Control<GaugeFormValues, unknown, GaugeSubmission> }

export function ParameterField({ control }: ParameterFieldProps): ReactNode {
  const { field } = useController({ control, name: 'parameterCode' })
  const [isCustom, setIsCustom] = useState(PARAMETER_OPTIONS.every(option => option.value !== field.value))

  function selectOption(value: string): void {
    setIsCustom(value === CUSTOM_OPTION_VALUE)
    field.onChange(value)
  }

  return (
    <FieldGroup label="Measurement">
      <RadioList
        label="Measurement"
        onChange={selectOption}
        options={PARAMETER_OPTIONS}
        value={isCustom ? CUSTOM_OPTION_VALUE : field.value}
      />
      {isCustom && <FormTextField control={control} inputMode="numeric" label="Parameter code" name="parameterCode" />}
    </FieldGroup>
  )
}

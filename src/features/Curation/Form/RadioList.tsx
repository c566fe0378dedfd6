import { AppText } from '@components/AppText'
import { RadioIndicator } from '@components/Fields/RadioIndicator'
import { RadioTile } from '@components/Fields/RadioTile'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export type RadioOption<Value> = { description: string; label: string; value: Value }

type RadioListProps<Value> = {
  label: string
  onChange: (value: Value) => void
  options: RadioOption<Value>[]
  value: Value
}

export function RadioList<Value>({ label, onChange, options, value }: RadioListProps<Value>): ReactNode {
  return (
    <View aria-label={label} role="radiogroup" style={styles.list}>
      {options.map(option => (
        <RadioTile isSelected={option.value === value} key={option.label} onSelect={() => onChange(option.value)}>
          <Row leading={<RadioIndicator isSelected={option.value === value} />} style={styles.row}>
            <AppText variant="bodyStrong">{option.label}</AppText>
            <AppText color="textMuted" variant="caption">
              {option.description}
            </AppText>
          </Row>
        </RadioTile>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { alignSelf: 'stretch', paddingHorizontal: SPACING.md }
})

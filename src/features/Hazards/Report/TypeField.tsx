import { AppText } from '@components/AppText'
import { FieldError } from '@components/Fields/FieldError'
import { RadioTile } from '@components/Fields/RadioTile'
import { HazardIcon } from '@components/HazardIcon'
import { SPACING } from '@constants/theme'
import { HAZARD_TYPES, type HazardType } from '@domain/entities/Hazard'
import { HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { HazardFormControl } from './useHazardForm'

const TILE_LABELS: Record<HazardType, string> = { ...HAZARD_TYPE_NAMES, other: 'Other', shallow: 'Shallow' }
const MIN_TILE_WIDTH = 52

type TypeFieldProps = { control: HazardFormControl }

export function TypeField({ control }: TypeFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions()
  const { field, fieldState } = useController({ control, name: 'type' })

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">What is it?</AppText>
      <View aria-label="Hazard type" role="radiogroup" style={styles.tiles}>
        {HAZARD_TYPES.map(type => (
          <RadioTile
            isInvalid={fieldState.invalid}
            isSelected={type === field.value}
            key={type}
            onSelect={() => field.onChange(type)}
            style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
          >
            <HazardIcon size={40} type={type} />
            <AppText variant="captionStrong">{TILE_LABELS[type]}</AppText>
          </RadioTile>
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs }
})

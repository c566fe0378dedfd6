import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { FieldError } from '@components/Fields/FieldError'
import { HazardIcon } from '@components/HazardIcon'
import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { HAZARD_TYPES, type HazardType } from '@domain/entities/Hazard'
import { HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { HazardFormControl } from './useHazardForm'

const TILE_LABELS: Record<HazardType, string> = { ...HAZARD_TYPE_NAMES, other: 'Other', shallow: 'Shallow' }
const MIN_TILE_WIDTH = 52

type TypeFieldProps = { control: HazardFormControl }

export function TypeField({ control }: TypeFieldProps): ReactNode {
  const styles = useStyles(buildStyles)
  const { fontScale } = useWindowDimensions()
  const { field, fieldState } = useController({ control, name: 'type' })

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">What is it?</AppText>
      <View aria-label="Hazard type" role="radiogroup" style={styles.tiles}>
        {HAZARD_TYPES.map(type => (
          <Touchable
            aria-checked={type === field.value}
            key={type}
            onPress={() => field.onChange(type)}
            role="radio"
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale },
              fieldState.invalid && styles.invalidTile,
              type === field.value && styles.selectedTile
            ]}
          >
            <HazardIcon size={40} type={type} />
            <AppText variant="captionStrong">{TILE_LABELS[type]}</AppText>
          </Touchable>
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: SPACING.sm },
    invalidTile: { borderColor: colors.danger },
    selectedTile: {
      backgroundColor: colors.primaryTint,
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`
    },
    tile: {
      alignItems: 'center',
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      flexGrow: 1,
      gap: SPACING.xs,
      paddingVertical: 10
    },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 }
  })

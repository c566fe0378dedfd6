import { ChipButton, ChipRow } from '@components/Buttons/ChipButton'
import { TextField } from '@components/Fields/TextField'
import { SPACING } from '@constants/theme'
import { suggestSpeciesNames } from '@domain/entities/SpeciesName'
import { useCatches } from '@hooks/useCatches'
import { useSpecies } from '@hooks/useSpecies'
import union from 'lodash/union'
import { useMemo, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import type { CatchFormControl } from './useCatchForm'

type SpeciesFieldProps = { control: CatchFormControl }

/** Suggests the user's recent species first, then the catalogue. Any other name is accepted. */
export function SpeciesField({ control }: SpeciesFieldProps): ReactNode {
  const catches = useCatches()
  const catalogue = useSpecies().data
  const {
    field: { onChange, ref, value },
    fieldState
  } = useController({ control, name: 'speciesName' })
  const names = useMemo(
    () =>
      union(
        catches.map(({ speciesName }) => speciesName),
        catalogue?.map(({ commonName }) => commonName)
      ),
    [catalogue, catches]
  )
  const suggestions = suggestSpeciesNames(names, value)

  return (
    <View>
      <TextField
        autoCorrect={false}
        error={fieldState.error?.message}
        label="Species"
        onChangeText={onChange}
        placeholder="What did you catch?"
        ref={ref}
        returnKeyType="done"
        value={value}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {suggestions.map(name => (
              <ChipButton key={name} label={name} onPress={() => onChange(name)} />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  suggestions: { marginBottom: -SPACING.xs, marginTop: SPACING.xs }
})

import { ChipButton, ChipRow } from '@components/Buttons/ChipButton'
import { TextField } from '@components/Fields/TextField'
import { SPACING } from '@constants/theme'
import { suggestSpeciesNames } from '@domain/entities/SpeciesName'
import { useFishing } from '@features/Fishing/useFishing'
import { useChosenLake } from '@hooks/useChosenLake'
import { useSpecies } from '@hooks/useSpecies'
import uniq from 'lodash/uniq'
import { useMemo, type ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useCatches } from '../hooks/useCatches'
import type { CatchFormControl } from './useCatchForm'

type SpeciesFieldProps = { control: CatchFormControl }

/** Suggests the user's recent species, the lake's known fish, then catalogue matches. Any other name is accepted. */
export function SpeciesField({ control }: SpeciesFieldProps): ReactNode {
  const chosenLake = useChosenLake()
  const lake = useWatch({ control, name: 'lake' }) ?? chosenLake
  const {
    field: { onChange, ref, value },
    fieldState
  } = useController({ control, name: 'speciesName' })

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
      {lake ? (
        <LakeSuggestions lakeId={lake.id} onSelect={onChange} text={value} />
      ) : (
        <Suggestions onSelect={onChange} text={value} />
      )}
    </View>
  )
}

type SuggestionsProps = { lakeSpecies?: { commonName: string }[]; onSelect: (name: string) => void; text: string }

function LakeSuggestions({ lakeId, ...suggestionsProps }: SuggestionsProps & { lakeId: string }): ReactNode {
  const { fishing } = useFishing(lakeId)

  return <Suggestions {...suggestionsProps} lakeSpecies={fishing?.guide?.species} />
}

function Suggestions({ lakeSpecies = [], onSelect, text }: SuggestionsProps): ReactNode {
  const catches = useCatches()
  const catalogue = useSpecies().data ?? []
  const loggedNames = useMemo(() => uniq(catches.map(({ speciesName }) => speciesName)), [catches])
  const knownSpecies = text.trim() === '' ? lakeSpecies : [...lakeSpecies, ...catalogue]
  const knownNames = knownSpecies.map(({ commonName }) => commonName)
  const suggestions = suggestSpeciesNames([...loggedNames, ...knownNames], text)

  return (
    suggestions.length > 0 && (
      <View style={styles.suggestions}>
        <ChipRow>
          {suggestions.map(name => (
            <ChipButton key={name} label={name} onPress={() => onSelect(name)} />
          ))}
        </ChipRow>
      </View>
    )
  )
}

const styles = StyleSheet.create({
  suggestions: { marginBottom: -SPACING.xs, marginTop: SPACING.xs }
})

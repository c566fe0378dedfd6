import { AppText } from '@components/AppText'
import { TextField } from '@components/Fields/TextField'
import { ErrorState } from '@components/States/ErrorState'
import { ListSkeleton } from '@components/States/ListSkeleton'
import { useSpecies } from '@hooks/useSpecies'
import { useTheme } from '@hooks/useTheme'
import unionBy from 'lodash/unionBy'
import Search from 'lucide-react-native/icons/search'
import { useState, type ReactNode } from 'react'
import { CheckboxChips } from '../Form/CheckboxChips'
import { FieldGroup } from '../Form/FieldGroup'
import { useCuratedLake } from '../useCuratedLake'

type SpeciesFieldProps = {
  error: string | undefined
  label: string
  onChange: (speciesIds: string[]) => void
  speciesIds: string[]
  /** What is offered without a search. A search always covers the whole catalog. */
  suggestionScope: 'catalog' | 'lake'
}

export function SpeciesField({ error, label, onChange, speciesIds, suggestionScope }: SpeciesFieldProps): ReactNode {
  const { colors } = useTheme()
  const lakeSpecies = useCuratedLake().curation.species
  const [searchText, setSearchText] = useState('')
  const query = useSpecies()
  const searchTerm = searchText.trim().toLowerCase()
  const visibleSpecies = unionBy(lakeSpecies, query.data, 'id').filter(species =>
    searchTerm
      ? species.commonName.toLowerCase().includes(searchTerm)
      : suggestionScope === 'catalog' || lakeSpecies.includes(species) || speciesIds.includes(species.id)
  )

  return (
    <FieldGroup error={error} hint={`${speciesIds.length || 'None'} selected`} label={label}>
      <TextField
        autoCorrect={false}
        isLabelHidden
        label="Search fish"
        leading={<Search color={colors.textMuted} size={20} />}
        onChangeText={setSearchText}
        placeholder="Search all fish"
        returnKeyType="search"
        selectTextOnFocus
        value={searchText}
      />
      <CheckboxChips
        onChange={onChange}
        options={visibleSpecies.map(({ commonName, id }) => ({ label: commonName, value: id }))}
        values={speciesIds}
      />
      {query.isPending && <ListSkeleton />}
      {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.data && searchTerm !== '' && visibleSpecies.length === 0 && (
        <AppText color="textMuted">No fish by that name. Try part of it, like “bass”.</AppText>
      )}
    </FieldGroup>
  )
}

import sortBy from 'lodash/sortBy'
import type { LocalCatch } from './Catch'
import { getSpeciesKey } from './SpeciesName'

/** Each value is the `key` of a `FilterOption`, or null for all. */
export type CatchFilter = { lake: string | null; species: string | null }

type FilterOption = { catchCount: number; key: string; label: string }

export const EMPTY_CATCH_FILTER: CatchFilter = { lake: null, species: null }

export function filterCatches(catches: LocalCatch[], { lake, species }: CatchFilter): LocalCatch[] {
  return catches.filter(
    ({ lakeId, speciesName }) =>
      (lake === null || lakeId === lake) && (species === null || getSpeciesKey(speciesName) === species)
  )
}

/** The lakes or species that occur in `catches`, most frequent first. */
export function listFilterOptions(catches: LocalCatch[], field: keyof CatchFilter): FilterOption[] {
  const optionsByKey = new Map<string, FilterOption>()

  for (const { lakeId, lakeName, speciesName } of catches) {
    const [key, label] = field === 'lake' ? [lakeId, lakeName] : [getSpeciesKey(speciesName), speciesName]
    if (key !== null && label !== null) {
      const option = optionsByKey.get(key) ?? { catchCount: 0, key, label }
      option.catchCount += 1
      optionsByKey.set(key, option)
    }
  }

  return sortBy([...optionsByKey.values()], option => -option.catchCount, 'label')
}

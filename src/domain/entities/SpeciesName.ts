import uniqBy from 'lodash/uniqBy'

const MAX_SUGGESTION_COUNT = 8

/** Names that differ only in case or spacing have the same key. */
export function getSpeciesKey(speciesName: string): string {
  return speciesName.trim().replace(/\s+/g, ' ').toLowerCase()
}

/** Returns the first distinct `names` that contain each word of `text`, without the one that `text` already spells. */
export function suggestSpeciesNames(names: string[], text: string): string[] {
  const words = getSpeciesKey(text).split(' ')

  return uniqBy(names, getSpeciesKey)
    .filter(name => name !== text.trim() && words.every(word => getSpeciesKey(name).includes(word)))
    .slice(0, MAX_SUGGESTION_COUNT)
}

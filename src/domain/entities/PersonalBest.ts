import groupBy from 'lodash/groupBy'
import sortBy from 'lodash/sortBy'
import type { LocalCatch } from './Catch'
import { getSpeciesKey } from './SpeciesName'

export type PersonalBest = {
  /** The heaviest catch of the species, or the longest when none was weighed. */
  bestCatch: LocalCatch
  catchCount: number
  /** The longest catch of the species, when that is not `bestCatch`. */
  longerCatch: LocalCatch | undefined
}

/** One entry for each species that has a measured catch, largest first. */
export function listPersonalBests(catches: LocalCatch[]): PersonalBest[] {
  const speciesGroups = Object.values(groupBy(catches, ({ speciesName }) => getSpeciesKey(speciesName)))
  const personalBests = speciesGroups.flatMap(speciesCatches => {
    const longestCatch = findLargestCatch(speciesCatches, 'lengthIn', 'weightLb')
    const bestCatch = findLargestCatch(speciesCatches, 'weightLb', 'lengthIn') ?? longestCatch
    const longerCatch = longestCatch === bestCatch ? undefined : longestCatch

    return bestCatch ? [{ bestCatch, catchCount: speciesCatches.length, longerCatch }] : []
  })

  return sortBy(
    personalBests,
    ({ bestCatch }) => -(bestCatch.weightLb ?? 0),
    ({ bestCatch }) => -(bestCatch.lengthIn ?? 0)
  )
}

/** The catches that get a badge. The only catch of a species gets none, or most of a new log would have one. */
export function getPersonalBestIds(catches: LocalCatch[]): Set<string> {
  return new Set(
    listPersonalBests(catches)
      .filter(({ catchCount }) => catchCount > 1)
      .map(({ bestCatch }) => bestCatch.id)
  )
}

type Measurement = 'lengthIn' | 'weightLb'

/** A value of 0 counts as not measured. A tie in both measurements goes to the earlier catch. */
function findLargestCatch(
  catches: LocalCatch[],
  measurement: Measurement,
  tieBreaker: Measurement
): LocalCatch | undefined {
  const maxValue = catches.reduce((value, loggedCatch) => Math.max(value, loggedCatch[measurement] ?? 0), 0)

  return sortBy(
    catches.filter(loggedCatch => maxValue > 0 && loggedCatch[measurement] === maxValue),
    loggedCatch => -(loggedCatch[tieBreaker] ?? 0),
    ({ caughtAt }) => Date.parse(caughtAt)
  )[0]
}

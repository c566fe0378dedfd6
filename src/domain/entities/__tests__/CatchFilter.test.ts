import { buildCatch } from '../../__tests__/catchBuilders'
import { filterCatches, listFilterOptions } from '../CatchFilter'

const LAKE = { lakeId: 'lake-1', lakeName: 'Loon Pond' }
const CATCHES = [
  buildCatch({ ...LAKE, id: 'a', speciesName: 'Bluegill' }),
  buildCatch({ ...LAKE, id: 'b' }),
  buildCatch({ id: 'c', speciesName: 'walleye' })
]

it('combines the species and the lake', () => {
  expect(filterCatches(CATCHES, { lake: 'lake-1', species: 'walleye' })).toMatchObject([{ id: 'b' }])
})

it('lists the most frequent species first', () => {
  expect(listFilterOptions(CATCHES, 'species')).toMatchObject([
    { catchCount: 2, label: 'Walleye' },
    { catchCount: 1, label: 'Bluegill' }
  ])
})

it('has no option for catches without a lake', () => {
  expect(listFilterOptions(CATCHES, 'lake')).toEqual([{ catchCount: 2, key: 'lake-1', label: 'Loon Pond' }])
})

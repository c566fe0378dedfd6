import { buildCatch } from '../../__tests__/catchBuilders'
import { getPersonalBestIds, listPersonalBests } from '../PersonalBest'

it('names the heaviest catch and a longer one', () => {
  const catches = [
    buildCatch({ id: 'a', lengthIn: 25, weightLb: 4 }),
    buildCatch({ id: 'b', lengthIn: 22, weightLb: 5 })
  ]

  expect(listPersonalBests(catches)).toMatchObject([{ bestCatch: { id: 'b' }, longerCatch: { id: 'a' } }])
})

it('uses the length when no catch was weighed', () => {
  const catches = [buildCatch({ id: 'a', lengthIn: 20 }), buildCatch({ id: 'b', lengthIn: 22 })]

  expect(listPersonalBests(catches)).toMatchObject([{ bestCatch: { id: 'b' }, longerCatch: undefined }])
})

it('gives a tie to the earlier catch', () => {
  const catches = [buildCatch({ weightLb: 4 }), buildCatch({ caughtAt: '2026-01-01T00:00:00Z', id: 'b', weightLb: 4 })]

  expect(getPersonalBestIds(catches)).toEqual(new Set(['b']))
})

it('groups names that differ in case', () => {
  expect(
    listPersonalBests([buildCatch({ weightLb: 1 }), buildCatch({ speciesName: 'WALLEYE', weightLb: 2 })])
  ).toHaveLength(1)
})

it('omits a species without a measurement', () => {
  expect(listPersonalBests([buildCatch(), buildCatch({ weightLb: 0 })])).toEqual([])
})

it('gives no badge to the only catch of a species', () => {
  expect(getPersonalBestIds([buildCatch({ weightLb: 4 })]).size).toBe(0)
})

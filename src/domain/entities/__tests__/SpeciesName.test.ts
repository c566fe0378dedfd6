import { suggestSpeciesNames } from '../SpeciesName'

const NAMES = ['White bass', 'Largemouth bass', 'white bass', 'Walleye']

it.each([
  ['', ['White bass', 'Largemouth bass', 'Walleye']],
  ['bass large', ['Largemouth bass']],
  ['walleye', ['Walleye']],
  ['Walleye', []]
])('suggests for %p the names %j', (text, expected) => {
  expect(suggestSpeciesNames(NAMES, text)).toEqual(expected)
})

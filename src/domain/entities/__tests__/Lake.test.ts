import { buildLake } from '../../__tests__/builders'
import { filterLakesByName } from '../Lake'

describe('filterLakesByName', () => {
  const lakes = [buildLake({ name: 'Lac Sébec' }), buildLake({ name: 'Devil’s Lake' })]

  it.each([
    ['SEBEC', 'Lac Sébec'],
    [' lake devils ', 'Devil’s Lake']
  ])('matches %j to %s', (searchText, expectedName) => {
    expect(filterLakesByName(lakes, searchText)).toMatchObject([{ name: expectedName }])
  })

  it('returns every lake for an empty search', () => {
    expect(filterLakesByName(lakes, '')).toHaveLength(2)
  })
})

import range from 'lodash/range'
import { marinaFormSchema } from '../marinaForm'

const VALUES = { name: 'Cedar Point', otherServices: '', position: { lat: 33, lng: -101 }, services: ['Fuel'] }

describe('marinaFormSchema', () => {
  it('appends typed services without blanks or repeats', () => {
    expect(marinaFormSchema.parse({ ...VALUES, otherServices: 'ice, FUEL;, showers' }).services).toEqual([
      'Fuel',
      'Ice',
      'Showers'
    ])
  })

  it('requires a position', () => {
    expect(marinaFormSchema.safeParse({ ...VALUES, position: null }).error?.issues).toMatchObject([
      { path: ['position'] }
    ])
  })

  it.each([
    ['a service of 61 characters', 'a'.repeat(61)],
    ['31 services in total', range(30).join()]
  ])('rejects %s', (_description, otherServices) => {
    expect(marinaFormSchema.safeParse({ ...VALUES, otherServices }).error?.issues).toMatchObject([
      { path: ['otherServices'] }
    ])
  })
})

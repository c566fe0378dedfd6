import { parseDecimal } from '../parseDecimal'

describe('parseDecimal', () => {
  it.each([
    ['4.59', 4.59],
    ['4,59', 4.59],
    [' 4 ', 4],
    ['.5', 0.5],
    ['4.', 4],
    ['0,125', 0.125],
    ['-2', -2]
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue)
  })

  it.each(['', '.', '1,250', '1.2.3', '1e3', '0x10', '4 5', 'NaN'])('rejects %j', text => {
    expect(parseDecimal(text)).toBeNull()
  })
})

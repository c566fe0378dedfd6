import { buildCatch } from '@domain/__tests__/catchBuilders'
import { formatCatchCsv } from '../formatCatchCsv'

afterEach(() => jest.restoreAllMocks())

it('writes the date and time of the phone’s clock', () => {
  const caughtAt = new Date(2027, 0, 9, 6, 5).toISOString()

  expect(formatCatchCsv([buildCatch({ caughtAt })])).toContain('\r\n2027-01-09,06:05,')
})

it.each([
  [300, 'UTC-05:00'],
  [0, 'UTC+00:00'],
  [-330, 'UTC+05:30']
])('writes a getTimezoneOffset of %i as %s', (offsetMinutes, expectedText) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes)

  expect(formatCatchCsv([buildCatch()])).toContain(`,${expectedText},Walleye,`)
})

it('rounds a position to six decimals', () => {
  expect(formatCatchCsv([buildCatch({ lat: 45.123_456_78, lng: -68.9 })])).toContain(',45.123457,-68.9,')
})

import { USER_ID } from '@domain/__tests__/builders'
import { addHours, buildFuelReport } from '@domain/__tests__/conditionBuilders'
import { fuelFormSchema, isConflictingReport, type LocalFuelReport } from '../FuelReport'

function parsePrice(pricePerGal: string) {
  return fuelFormSchema.safeParse({ fuelType: 'regular', pricePerGal })
}

describe('fuelFormSchema', () => {
  it.each([
    ['1', 1],
    ['15.00', 15],
    ['4,59', 4.59],
    [' $4.59 ', 4.59],
    ['4.599', 4.599]
  ])('reads %j as %d', (text, expected) => {
    expect(parsePrice(text).data?.pricePerGal).toBe(expected)
  })

  it.each([
    ['0.999', 'Enter a price between $1.00 and $15.00'],
    ['15.001', 'Enter a price between $1.00 and $15.00'],
    ['4.5999', 'Use at most 3 decimal places'],
    ['4,599', 'Enter the price per gallon, like 4.59'],
    ['4$59', 'Enter the price per gallon, like 4.59'],
    ['', 'Enter the price per gallon, like 4.59']
  ])('rejects %j with %j', (text, expectedMessage) => {
    expect(parsePrice(text).error?.issues[0]?.message).toBe(expectedMessage)
  })
})

describe('isConflictingReport', () => {
  it.each<[Partial<LocalFuelReport>, boolean]>([
    [{ reportedAt: addHours(-5.99).toISOString() }, true],
    [{ reportedAt: addHours(5.99).toISOString() }, true],
    [{ reportedAt: addHours(-6).toISOString() }, false],
    [{ uploadState: 'pending' }, true],
    [{ uploadState: 'failed' }, false],
    [{ fuelType: 'diesel' }, false],
    [{ authorId: 'user-2' }, false]
  ])('for another report with %j is %s', (overrides, expected) => {
    expect(isConflictingReport(buildFuelReport(overrides), USER_ID, buildFuelReport())).toBe(expected)
  })
})

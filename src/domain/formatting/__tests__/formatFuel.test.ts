import { addHours, buildFuelReport } from '@domain/__tests__/conditionBuilders'
import { formatFuelPrice, formatFuelReportSummary } from '../formatFuel'

it.each([
  [5, '$5.00'],
  [4.5, '$4.50'],
  [4.599, '$4.599']
])('formats a price of %d as %j', (pricePerGal, expected) => {
  expect(formatFuelPrice(pricePerGal)).toBe(expected)
})

it.each([
  [336, '2 weeks ago'],
  [337, '2 weeks ago · may have changed']
])('summarizes a report %d hours old as %j', (ageHours, expected) => {
  expect(formatFuelReportSummary(buildFuelReport(), addHours(ageHours))).toBe(expected)
})

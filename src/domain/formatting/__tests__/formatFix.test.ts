import { buildLake, NOW } from '@domain/__tests__/builders'
import { buildFix } from '@domain/__tests__/locationBuilders'
import { formatFixAge, formatFixLabel, formatFixShareText } from '../formatFix'

it.each([
  ['position', { timestampMs: NOW.getTime() - 10_000 }],
  ['last known position', { timestampMs: NOW.getTime() - 11_000 }],
  ['approximate position', { accuracyMeters: 120 }]
])('labels a fix as the %s', (expectedLabel, overrides) => {
  expect(formatFixLabel(buildFix(overrides), NOW)).toBe(expectedLabel)
})

it.each([
  [25_000, '25 seconds ago'],
  [130_000, '2 minutes ago']
])('gives an age of %d ms as "%s"', (ageMs, expectedText) => {
  expect(formatFixAge(buildFix({ timestampMs: NOW.getTime() - ageMs }), NOW)).toBe(expectedText)
})

it('shares an old fix with its own time', () => {
  const fix = buildFix({ timestampMs: new Date(2027, 5, 1, 14, 5).getTime() })

  expect(formatFixShareText(fix, buildLake(), new Date(2027, 5, 1, 14, 30), 'metric').split('\n')).toEqual([
    'My last known position at 2:05 PM on Jun 1:',
    "45° 06.000' N, 68° 54.000' W (45.10000, -68.90000), GPS ±5 m",
    'Square Lake, Maine',
    'https://www.google.com/maps/search/?api=1&query=45.10000%2C%20-68.90000'
  ])
})

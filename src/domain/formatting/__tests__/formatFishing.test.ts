import { NOW } from '@domain/__tests__/builders'
import { buildFishingWindow } from '@domain/__tests__/fishingBuilders'
import type { FishingFactor } from '@domain/entities/Fishing'
import { formatFactor, formatFishingWindow } from '../formatFishing'

it.each<[string, FishingFactor]>([
  ['Pressure falling', { changeHpa: -2, kind: 'pressure', points: 40, trend: 'falling' }],
  ['Pressure trend unknown', { changeHpa: null, kind: 'pressure', points: 0, trend: null }],
  ['Light wind, 9 mph', { kind: 'wind', points: 20, strength: 'light', windSpeedMps: 4 }],
  ['Wind unknown', { kind: 'wind', points: 0, strength: null, windSpeedMps: null }],
  ['Near sunset', { event: 'sunset', kind: 'sun', points: 20 }],
  ['Cloud cover 0%', { cloudCoverPercent: 0, kind: 'cloud', points: 0 }],
  ['Cloud cover unknown', { cloudCoverPercent: null, kind: 'cloud', points: 0 }],
  ['Stained water', { clarity: 'stained', kind: 'clarity', points: 10 }]
])('formats a factor as "%s"', (expectedText, factor) => {
  expect(formatFactor(factor, 'mph')).toBe(expectedText)
})

it.each([
  ['9 AM – 3 PM · Good', 2, 8],
  ['7 – 9 PM · Good', 12, 14],
  ['7 PM – midnight · Good', 12, 17],
  ['10 PM – Wed 2 AM · Good', 15, 19],
  ['Wed 5 – 8 AM · Good', 22, 25],
  ['Now – 9 AM · Good', -10, 2]
])('formats a window as "%s"', (expectedText, startHoursFromNow, endHoursFromNow) => {
  expect(formatFishingWindow(buildFishingWindow(startHoursFromNow, endHoursFromNow), '2027-06-01', NOW)).toBe(
    expectedText
  )
})

import { buildHazard, NOW } from '@domain/__tests__/builders'
import { formatCourse, formatSpokenWarning, formatWarningDetail, formatWarningOffset } from '../formatUnderway'
import type { HazardWarning } from '../HazardWarning'

const STUMP = buildHazard({ depthFt: 2, type: 'stump' })
const ROCK = buildHazard({ type: 'rock' })

function buildWarning(overrides: Partial<HazardWarning> = {}): HazardWarning {
  return {
    bearingDegrees: 45,
    distanceMeters: 162,
    hazards: [STUMP],
    nearestHazard: STUMP,
    secondsAhead: 12.9,
    ...overrides
  }
}

it.each([
  ['Stump ahead, 160 meters.', {}],
  ['3 stumps ahead, nearest 160 meters.', { hazards: [STUMP, STUMP, STUMP] }],
  ['2 hazards ahead, nearest 160 meters.', { hazards: [STUMP, ROCK] }],
  ['Stump nearby, 160 meters northeast.', { secondsAhead: null }]
])('speaks "%s"', (expectedText, overrides) => {
  expect(formatSpokenWarning(buildWarning(overrides), 'metric')).toBe(expectedText)
})

it('speaks the user’s distance unit', () => {
  expect(formatSpokenWarning(buildWarning(), 'imperial')).toBe('Stump ahead, 530 feet.')
})

it('rounds the time to a hazard down', () => {
  expect(formatWarningOffset(buildWarning())).toBe('12 s')
})

it.each([
  ['About 0.6 ft under today', {}, 0.6],
  ['Was 2 ft under when reported', {}, null],
  ['Reported just now', { hazards: [ROCK], nearestHazard: ROCK }, null],
  ['Nearest: stump', { hazards: [STUMP, ROCK] }, 20]
])('gives the detail "%s"', (expectedText, overrides, estimatedDepthFt) => {
  expect(formatWarningDetail(buildWarning(overrides), estimatedDepthFt, NOW)).toBe(expectedText)
})

it.each([
  [12.2, '012°'],
  [359.7, '000°']
])('formats a course of %d as %s', (degrees, expectedText) => {
  expect(formatCourse(degrees)).toBe(expectedText)
})

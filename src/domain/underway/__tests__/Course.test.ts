import { NOW } from '@domain/__tests__/builders'
import { buildFix } from '@domain/__tests__/locationBuilders'
import { updateCourse, type Course } from '../Course'

function buildCourse(degrees: number, ageMs = 1000): Course {
  return { degrees, measuredAtMs: NOW.getTime() - ageMs, speedMps: 10 }
}

it.each([
  ['halves a small change', 10, 16, 13],
  ['smooths across north', 356, 2, 359],
  ['follows a turn at once', 10, 50, 50]
])('%s', (_description, previousDegrees, courseDegrees, expectedDegrees) => {
  expect(updateCourse(buildCourse(previousDegrees), buildFix({ courseDegrees }))?.degrees).toBe(expectedDegrees)
})

it('keeps a course for 2 s of fixes that lack one', () => {
  expect(updateCourse(buildCourse(40, 2000), buildFix({ courseDegrees: null }))?.degrees).toBe(40)
})

it('drops a course after 3 s of fixes that lack one', () => {
  expect(updateCourse(buildCourse(40, 3000), buildFix({ courseDegrees: null }))).toBeNull()
})

it('does not acquire a course at 1.2 m/s', () => {
  expect(updateCourse(null, buildFix({ speedMps: 1.2 }))).toBeNull()
})

it('keeps a course at 1.2 m/s', () => {
  expect(updateCourse(buildCourse(0), buildFix({ speedMps: 1.2 }))).not.toBeNull()
})

it('drops the course below 1 m/s', () => {
  expect(updateCourse(buildCourse(0), buildFix({ speedMps: 0.9 }))).toBeNull()
})

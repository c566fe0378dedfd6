import { offsetPosition, ORIGIN } from '@domain/__tests__/builders'
import { getDistanceMeters } from '@domain/entities/Position'
import { getCourseUpView, type CourseUpView } from '../CourseUpView'

const MAP_SIZE = { height: 400, width: 320 }

function getView(courseDegrees: number | null, rangeMeters: number, size = MAP_SIZE): CourseUpView {
  const zone = { courseDegrees, errorMeters: 5, origin: ORIGIN, rangeMeters }

  return getCourseUpView({ headingDegrees: courseDegrees ?? 0, zone }, size)
}

it.each([105, 270, 630])('shows all of a %d m corridor', rangeMeters => {
  const { boatY, metersPerPoint } = getView(0, rangeMeters)

  expect(boatY * metersPerPoint).toBeGreaterThan(rangeMeters)
})

it('centers ahead of the boat by its offset on the screen', () => {
  const { boatY, camera, metersPerPoint } = getView(90, 270)
  const expectedCenter = offsetPosition({ eastMeters: (boatY - MAP_SIZE.height / 2) * metersPerPoint })

  expect(getDistanceMeters(camera.center, expectedCenter)).toBeLessThan(1)
})

it('centers on a boat without a course', () => {
  expect(getView(null, 105)).toMatchObject({ boatY: 200, camera: { center: ORIGIN } })
})

it('uses the lowest zoom when no map area is left', () => {
  expect(getView(0, 105, { height: -40, width: 320 }).camera.zoom).toBe(13)
})

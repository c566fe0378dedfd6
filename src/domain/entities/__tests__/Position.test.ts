import { getDistanceMeters } from '../Position'

it.each([
  ['one degree of latitude', { lat: 45, lng: -69 }, { lat: 46, lng: -69 }, 111_195],
  ['one degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
  ['60 degrees over the pole', { lat: 60, lng: 0 }, { lat: 60, lng: 180 }, 6_671_696]
])('measures %s', (_description, from, to, expectedMeters) => {
  expect(getDistanceMeters(from, to)).toBeCloseTo(expectedMeters, 0)
})

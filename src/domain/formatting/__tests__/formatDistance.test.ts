import { formatDistance } from '../formatDistance'

describe('formatDistance', () => {
  it.each([
    [0, '0 m'],
    [47.4, '47 m'],
    [184, '180 m'],
    [996, '1 km'],
    [1240, '1.2 km'],
    [48_300, '48 km']
  ])('formats %d m in metric units as %s', (distanceMeters, expectedText) => {
    expect(formatDistance(distanceMeters, 'metric')).toBe(expectedText)
  })

  it.each([
    [10, '33 ft'],
    [200, '660 ft'],
    [5000, '3.1 mi']
  ])('formats %d m in imperial units as %s', (distanceMeters, expectedText) => {
    expect(formatDistance(distanceMeters, 'imperial')).toBe(expectedText)
  })
})

import { offsetPosition, ORIGIN } from '../../__tests__/builders'
import { formatOffset, formatPosition, formatPositionLabel } from '../formatPosition'

describe('formatPosition', () => {
  it.each([
    [{ lat: 32.808533, lng: -95.586733 }, "32° 48.512' N, 95° 35.204' W"],
    [{ lat: -33.05, lng: 151.1 }, "33° 03.000' S, 151° 06.000' E"],
    [{ lat: 44.9999999, lng: -68 }, "45° 00.000' N, 68° 00.000' W"]
  ])('formats %j as %s', (position, expectedText) => {
    expect(formatPosition(position)).toBe(expectedText)
  })
})

describe('formatPositionLabel', () => {
  it('has a breaking space only between the coordinates', () => {
    expect(formatPositionLabel({ lat: 33.05, lng: -101.3 })).toBe("33°\u00A003.000'\u00A0N, 101°\u00A018.000'\u00A0W")
  })
})

describe('formatOffset', () => {
  it.each([
    [{ eastMeters: -127, northMeters: 127 }, '180 m NW'],
    [{ eastMeters: -5, northMeters: 200 }, '200 m N'],
    [{ northMeters: -50 }, '50 m S'],
    [{ northMeters: 2 }, '2 m away']
  ])('formats the offset %j as %s', (offset, expectedText) => {
    expect(formatOffset(ORIGIN, offsetPosition(offset), 'metric')).toBe(expectedText)
  })
})

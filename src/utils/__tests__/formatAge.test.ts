import { formatAge } from '../formatAge'

describe('formatAge', () => {
  it.each([
    ['2027-06-20T12:05:00Z', 'just now'],
    ['2027-06-20T11:59:01Z', 'just now'],
    ['2027-06-20T11:59:00Z', '1 minute ago'],
    ['2027-06-20T07:00:00Z', '5 hours ago'],
    ['2027-06-17T11:00:00Z', '3 days ago'],
    ['2027-06-05T12:00:00Z', '2 weeks ago'],
    ['2025-05-01T12:00:00Z', '2 years ago']
  ])('formats %s as %s', (timestamp, expectedText) => {
    expect(formatAge(timestamp, new Date('2027-06-20T12:00:00Z'))).toBe(expectedText)
  })
})

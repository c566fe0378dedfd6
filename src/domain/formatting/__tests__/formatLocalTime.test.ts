import { NOW } from '@domain/__tests__/builders'
import { buildLocalTime } from '@domain/__tests__/conditionBuilders'
import { formatDateTime, formatHour, formatWeekday, formatWeekdayTime } from '../formatLocalTime'

describe('formatHour', () => {
  it.each([
    ['before the spring change', '2027-03-14T07:00:00Z', -360, '1 AM'],
    ['after the spring change', '2027-03-14T08:00:00Z', -300, '3 AM'],
    ['before the fall change', '2027-11-07T06:00:00Z', -300, '1 AM'],
    ['after the fall change', '2027-11-07T07:00:00Z', -360, '1 AM'],
    ['that other zones skip, on a lake without DST', '2027-03-14T09:00:00Z', -420, '2 AM'],
    ['in a half-hour zone', '2027-01-09T12:00:00Z', -210, '8:30 AM']
  ])('formats the hour %s', (_description, utc, utcOffsetMinutes, expected) => {
    expect(formatHour({ utc, utcOffsetMinutes })).toBe(expected)
  })
})

describe('formatDateTime', () => {
  it('uses the lake’s date after midnight UTC', () => {
    expect(formatDateTime({ utc: '2027-01-10T02:05:00Z', utcOffsetMinutes: -360 })).toBe('Jan 9, 8:05 PM')
  })
})

describe('formatWeekday', () => {
  it('names a calendar date', () => {
    expect(formatWeekday('2027-01-09')).toBe('Saturday')
  })
})

describe('formatWeekdayTime', () => {
  it.each([
    [16, '11 PM'],
    [17, 'Wed 12 AM']
  ])('formats a time %d hours ahead as %j', (hoursFromNow, expected) => {
    expect(formatWeekdayTime(buildLocalTime(hoursFromNow), NOW)).toBe(expected)
  })
})

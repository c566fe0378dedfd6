import { NOW, offsetPosition, ORIGIN } from '@domain/__tests__/builders'
import { buildAlertPosition, isAlertPositionDue, parseAlertHazardId } from '../HazardAlert'

it.each([
  [490, 14, false],
  [510, 0, true],
  [0, 16, true]
])('isAlertPositionDue after %p m and %p minutes is %p', (northMeters, minuteCount, expected) => {
  const fix = { position: offsetPosition({ northMeters }), timestampMs: minuteCount * 60_000 }

  expect(isAlertPositionDue(fix, { position: ORIGIN, timestampMs: 0 })).toBe(expected)
})

it('sends a rounded position with the time of its fix', () => {
  const fix = { position: { lat: 45.123456, lng: -68.987654 }, timestampMs: NOW.getTime() }

  expect(buildAlertPosition(fix)).toEqual({ lat: 45.123, lng: -68.988, observedAt: NOW.toISOString() })
})

it.each([null, {}, { hazardId: 'not-a-uuid' }])('finds no hazard id in %p', data => {
  expect(parseAlertHazardId(data)).toBeUndefined()
})

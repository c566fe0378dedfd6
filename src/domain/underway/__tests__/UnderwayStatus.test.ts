import { buildLake, NOW } from '@domain/__tests__/builders'
import { buildFix } from '@domain/__tests__/locationBuilders'
import { createHazardIndex } from '@domain/entities/HazardIndex'
import { updateTrack, type Track } from '../Track'
import { getUnderwayStatus, type UnderwayConditions, type UnderwayStatus } from '../UnderwayStatus'

function buildTrack(accuracyMeters: number | null): Track {
  return updateTrack(null, buildFix({ accuracyMeters }), createHazardIndex([]))
}

const GOOD_CONDITIONS: UnderwayConditions = {
  isLocationApproximate: false,
  isLocationOff: false,
  isSignalLost: false,
  placement: { lake: buildLake(), status: 'water' },
  syncedAt: NOW.toISOString(),
  track: buildTrack(50)
}

it.each<[UnderwayStatus, string, Partial<UnderwayConditions>]>([
  ['active', 'with a precise fix on a synced lake', {}],
  ['locationOff', 'although the signal is lost too', { isLocationOff: true, isSignalLost: true, track: null }],
  ['locationApproximate', 'without a usable fix', { isLocationApproximate: true, isSignalLost: true, track: null }],
  ['acquiringSignal', 'before the first fix', { track: null }],
  ['signalLost', 'after the timeout', { isSignalLost: true, track: null }],
  ['noLake', 'outside every lake', { placement: { status: 'land' }, syncedAt: null }],
  ['hazardsMissing', 'on a lake that was never synced', { syncedAt: null }],
  ['hazardsMissing', 'in an area that was never loaded', { placement: { status: 'unknown' }, syncedAt: null }],
  ['weakSignal', 'with an error above 50 m', { track: buildTrack(51) }],
  ['weakSignal', 'with an unknown error', { track: buildTrack(null) }],
  ['weakSignal', 'when an approximate fix is on land', { placement: { status: 'land' }, track: buildTrack(3000) }]
])('is %s %s', (expectedStatus, _description, conditions) => {
  expect(getUnderwayStatus({ ...GOOD_CONDITIONS, ...conditions })).toBe(expectedStatus)
})

import { NOW, offsetPosition } from '@domain/__tests__/builders'
import { buildFix } from '@domain/__tests__/locationBuilders'
import { createHazardIndex } from '@domain/entities/HazardIndex'
import type { LocationFix } from '@domain/entities/LocationFix'
import type { MarkedHazard } from '../MarkedHazard'
import { updateTrack, type Track } from '../Track'
import { buildHazardAt, buildNorthboundFixes } from './trackBuilders'

const EMPTY_INDEX = createHazardIndex([])
const MARK: MarkedHazard = { ...buildHazardAt(0), isMarked: true }
const RETURN_FIXES = [
  ...buildNorthboundFixes(10),
  { courseDegrees: 180, position: offsetPosition({ northMeters: 30 }) }
]

/** Adds `MARK` after the first fix of the trip, and returns the track after each of `fixes`. */
function listTracksAfterMark(fixes: Partial<LocationFix>[]): Track[] {
  let track = updateTrack(null, buildFix(), EMPTY_INDEX)

  return fixes.map((fix, index) => {
    track = updateTrack(track, buildFix({ timestampMs: NOW.getTime() + (index + 1) * 1000, ...fix }), EMPTY_INDEX, [
      MARK
    ])

    return track
  })
}

it.each([
  ['runs on', buildNorthboundFixes(10)],
  ['drifts beside it', [{ position: offsetPosition({ northMeters: 40 }), speedMps: 0.5 }]]
])('does not warn of a new mark while the boat %s', (_description, fixes) => {
  expect(listTracksAfterMark(fixes).filter(track => track.warning)).toEqual([])
})

it('announces a mark on the way back', () => {
  expect(listTracksAfterMark(RETURN_FIXES).at(-1)?.announcement?.warning.hazards).toEqual([MARK])
})

it('records no close pass of a mark', () => {
  expect(listTracksAfterMark(RETURN_FIXES).at(-1)?.passes).toEqual({})
})

it('warns of a mark from an earlier trip on the first fix', () => {
  expect(updateTrack(null, buildFix({ speedMps: 0 }), EMPTY_INDEX, [MARK]).warning?.hazards).toEqual([MARK])
})

import { NOW, USER_ID } from '@domain/__tests__/builders'
import type { LocalHazard } from '@domain/entities/Hazard'
import { createHazardIndex } from '@domain/entities/HazardIndex'
import { listPassesToReview, type ClosePass } from '../ClosePass'
import { buildHazardAt, buildNorthboundFixes, listTracks } from './trackBuilders'

function listPasses(hazards: LocalHazard[], fixes = buildNorthboundFixes(30)): ClosePass[] {
  return listPassesToReview(listTracks(hazards, fixes).at(-1)?.passes ?? {}, createHazardIndex(hazards), USER_ID)
}

it('records the distance and time of the closest approach', () => {
  expect(listPasses([buildHazardAt(100, 30)])).toMatchObject([
    { distanceMeters: expect.closeTo(30), timestampMs: NOW.getTime() + 10_000 }
  ])
})

it.each([
  ['passed at 45 m', buildHazardAt(100, 45)],
  ['that the user reported', buildHazardAt(100, 10, { authorId: USER_ID })],
  ['that is gone', buildHazardAt(100, 10, { status: 'gone' })]
])('does not ask about a hazard %s', (_description, hazard) => {
  expect(listPasses([hazard])).toEqual([])
})

it('records no pass from a weak fix', () => {
  expect(listPasses([buildHazardAt(10)], [{ accuracyMeters: 120 }])).toEqual([])
})

it('asks about the five closest passes', () => {
  const hazards = [30, 5, 25, 10, 20, 15].map(eastMeters => buildHazardAt(100, eastMeters))

  expect(listPasses(hazards).map(pass => Math.round(pass.distanceMeters))).toEqual([5, 10, 15, 20, 25])
})

import { buildHazard, NOW, offsetPosition } from '@domain/__tests__/builders'
import { buildFix } from '@domain/__tests__/locationBuilders'
import type { LocalHazard } from '@domain/entities/Hazard'
import { createHazardIndex } from '@domain/entities/HazardIndex'
import type { LocationFix } from '@domain/entities/LocationFix'
import times from 'lodash/times'
import { updateTrack, type Announcement, type Track } from '../Track'

export function buildHazardAt(northMeters: number, eastMeters = 0, overrides: Partial<LocalHazard> = {}): LocalHazard {
  return {
    ...buildHazard(offsetPosition({ eastMeters, northMeters })),
    id: `${northMeters}:${eastMeters}`,
    ...overrides
  }
}

/** One fix a second from a boat that runs north at 10 m/s. */
export function buildNorthboundFixes(fixCount: number): Partial<LocationFix>[] {
  return times(fixCount, second => ({ position: offsetPosition({ northMeters: 10 * second }) }))
}

/** Applies the fixes a second apart, and returns the track after each. */
export function listTracks(hazards: LocalHazard[], fixes: Partial<LocationFix>[]): Track[] {
  const hazardIndex = createHazardIndex(hazards)
  let track: Track | null = null

  return fixes.map((fix, second) => {
    track = updateTrack(track, buildFix({ timestampMs: NOW.getTime() + second * 1000, ...fix }), hazardIndex)

    return track
  })
}

export function listAnnouncements(hazards: LocalHazard[], fixes: Partial<LocationFix>[]): Announcement[] {
  return listTracks(hazards, fixes).flatMap(track => track.announcement ?? [])
}

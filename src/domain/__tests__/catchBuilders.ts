import type { Catch } from '@domain/entities/Catch'
import type { FishId } from '@domain/entities/FishId'
import { NOW } from './builders'

export function buildCatch(overrides: Partial<Catch> = {}): Catch {
  return {
    caughtAt: NOW.toISOString(),
    createdAt: NOW.toISOString(),
    id: 'c1',
    lakeId: null,
    lakeName: null,
    lat: null,
    lengthIn: null,
    lng: null,
    note: null,
    photoUrl: null,
    speciesName: 'Walleye',
    thumbnailUrl: null,
    updatedAt: NOW.toISOString(),
    weightLb: null,
    ...overrides
  }
}

export function buildFishId(overrides: Partial<FishId> = {}): FishId {
  return {
    alternatives: [],
    confidence: 0.87,
    createdAt: NOW.toISOString(),
    id: 'f1',
    lakeId: null,
    month: '2027-06',
    photoUrl: '/f1/full',
    scientificName: 'Sander vitreus',
    species: 'Walleye',
    thumbnailUrl: '/f1/thumbnail',
    ...overrides
  }
}

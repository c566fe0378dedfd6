import {
  buildCreateRequest,
  buildHazardFields,
  buildPendingAction,
  NOW,
  ORIGIN,
  USER_ID
} from '@domain/__tests__/builders'
import type { CatchFields } from '@domain/entities/Catch'
import type { CatchDraft } from '@domain/entities/CatchDraft'
import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { ActionRequest } from '@domain/entities/PendingAction'
import type { Settings } from '@domain/entities/Settings'
import type { Subscription } from '@domain/entities/Subscription'

// What storedValues.v1.json must open as, in the current types. A changed type needs a migration, not a new fixture.

const FISH_ID = { id: 'f1', photoUrl: '/f1/full', thumbnailUrl: '/f1/thumbnail' }
const MARINA = { id: 'marina-1', lakeId: 'lake-1', name: 'Test Marina' }

const CATCH_FIELDS: CatchFields = {
  ...ORIGIN,
  caughtAt: NOW.toISOString(),
  lakeId: 'lake-1',
  lakeName: 'Square Lake',
  lengthIn: 21.5,
  note: 'On a jig',
  speciesName: 'Walleye',
  weightLb: 4
}

const REQUESTS: ActionRequest[] = [
  buildCreateRequest('b1'),
  { kind: 'updateHazard', payload: { fields: buildHazardFields({ note: 'Ledge' }) }, recordId: 'b2' },
  { kind: 'deleteHazard', payload: null, recordId: 'b3' },
  { kind: 'uploadHazardPhoto', payload: { photoPath: 'photos/1.jpg' }, recordId: 'b1' },
  { kind: 'deleteHazardPhoto', payload: null, recordId: 'b2' },
  { kind: 'voteOnHazard', payload: { voteKind: 'confirm' }, recordId: 'a1' },
  {
    kind: 'createFuelReport',
    payload: {
      fields: { fuelType: 'diesel', pricePerGal: 4.59, reportedAt: NOW.toISOString() },
      marina: MARINA,
      replacesId: 'd0'
    },
    recordId: 'd1'
  },
  { kind: 'flagFuelReport', payload: { marina: MARINA }, recordId: 'd2' },
  { kind: 'createCatch', payload: { fields: CATCH_FIELDS, fishId: FISH_ID }, recordId: 'c2' },
  { kind: 'updateCatch', payload: { changes: { weightLb: 4 }, fields: CATCH_FIELDS }, recordId: 'c1' },
  { kind: 'deleteCatch', payload: null, recordId: 'c3' },
  { kind: 'uploadCatchPhoto', payload: { photoPath: 'photos/2.jpg' }, recordId: 'c1' },
  { kind: 'deleteCatchPhoto', payload: null, recordId: 'c4' }
]

export const ACTIONS = REQUESTS.map(request =>
  buildPendingAction(request, { attempts: 2, error: { kind: 'transient', message: 'No signal' }, wasSent: true })
)

export const CATCH_DRAFT: CatchDraft = {
  fishId: FISH_ID,
  id: 'c5',
  savedValues: null,
  userId: USER_ID,
  values: {
    caughtAt: NOW.toISOString(),
    isPickingPhoto: false,
    lake: { id: 'lake-1', name: 'Square Lake' },
    lengthText: '21,5',
    note: '',
    photo: { isPrivate: true, kind: 'uploaded', url: '/f1/full' },
    position: ORIGIN,
    speciesName: 'Walleye',
    weightText: ''
  }
}

export const HAZARD_DRAFT: HazardDraft = {
  id: 'b4',
  isMarked: true,
  observedAt: NOW.toISOString(),
  userId: USER_ID,
  values: {
    depth: { isAboveWater: false, text: '2' },
    isPickingPhoto: false,
    note: 'By the buoy',
    photo: { kind: 'local', path: 'photos/3.jpg' },
    position: ORIGIN,
    positionSource: { accuracyMeters: 5, kind: 'gps' },
    type: null
  }
}

export const SETTINGS: Settings = {
  acceptedSafetyAt: NOW.toISOString(),
  areZonesShown: false,
  baseMap: 'satellite',
  chosenLakeId: 'lake-1',
  distanceUnit: 'imperial',
  isDepthChartShown: false,
  onboardingStep: 'done',
  speedUnit: 'knots',
  temperatureUnit: 'celsius',
  themePreference: 'dark'
}

export const SUBSCRIPTION: Subscription = {
  cancelAtPeriodEnd: false,
  currentPeriodEnd: '2027-07-01T00:00:00Z',
  isPro: true,
  plan: 'pro_monthly',
  proUntil: '2027-07-04T00:00:00Z',
  status: 'active'
}

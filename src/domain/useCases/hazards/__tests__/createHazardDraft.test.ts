import { NOW, ORIGIN } from '../../../__tests__/builders'
import { createHazardDraftAtFix } from '../createHazardDraft'

describe('createHazardDraftAtFix', () => {
  it.each([
    [10_000, 50, 'gps'],
    [10_001, 5, 'unreliable'],
    [0, 51, 'unreliable'],
    [0, null, 'unreliable']
  ])('rates a fix aged %i ms with accuracy %j m as %s', (ageMs, accuracyMeters, expectedKind) => {
    const fix = { accuracyMeters, position: ORIGIN, timestampMs: NOW.getTime() - ageMs }

    const draft = createHazardDraftAtFix({ createUuid: () => 'a1', now: () => NOW }, fix)

    expect(draft.values.positionSource.kind).toBe(expectedKind)
  })
})

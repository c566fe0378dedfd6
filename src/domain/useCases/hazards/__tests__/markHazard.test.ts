import { NOW, ORIGIN, USER_ID } from '@domain/__tests__/builders'
import { buildFix } from '@domain/__tests__/locationBuilders'
import { createHazardDraftStore } from '@stores/draftStore'
import uniqueId from 'lodash/uniqueId'
import { createMemoryStorage } from '../../../../../dev/fakes/createMemoryStorage'
import { markHazard, type MarkHazardDependencies } from '../markHazard'

const LIVE_POSITION = { fix: buildFix(), hasSignal: true }

function buildDependencies(): MarkHazardDependencies {
  const hazardDraftRepository = createHazardDraftStore(createMemoryStorage(), jest.fn())

  return { createUuid: uniqueId, hazardDraftRepository, now: () => NOW }
}

it('stores the position and the time', () => {
  const dependencies = buildDependencies()

  markHazard(dependencies, USER_ID, LIVE_POSITION)

  expect(dependencies.hazardDraftRepository.listDrafts()).toMatchObject([
    { isMarked: true, observedAt: NOW.toISOString(), values: { position: ORIGIN, positionSource: { kind: 'gps' } } }
  ])
})

it('asks for a pin check when the signal is lost', () => {
  const draft = markHazard(buildDependencies(), USER_ID, { fix: buildFix(), hasSignal: false })

  expect(draft.values.positionSource).toEqual({ kind: 'unreliable' })
})

it.each([
  [300, 1],
  [1000, 2]
])('stores two taps %d ms apart as %d', (intervalMs, expectedCount) => {
  const dependencies = buildDependencies()
  markHazard(dependencies, USER_ID, LIVE_POSITION)

  markHazard({ ...dependencies, now: () => new Date(NOW.getTime() + intervalMs) }, USER_ID, LIVE_POSITION)

  expect(dependencies.hazardDraftRepository.listDrafts()).toHaveLength(expectedCount)
})

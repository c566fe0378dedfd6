import { buildHazard, buildPendingAction } from '@domain/__tests__/builders'
import { buildQueueDependencies } from '@domain/__tests__/fakes'
import type { Hazard } from '@domain/entities/Hazard'
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import { createHazardIndexStore } from '../hazardIndexStore'
import { createHazardStore } from '../hazardStore'

function createIndex(hazards: Hazard[], queueOptions = {}) {
  const { pendingActionRepository, sessionRepository } = buildQueueDependencies(queueOptions)
  const hazardStore = createHazardStore(createMemoryStorage(), jest.fn())
  const indexStore = createHazardIndexStore(hazardStore, pendingActionRepository, sessionRepository)
  hazards.forEach(hazard => hazardStore.saveChanges(hazard.lakeId, { hazards: [hazard], removedIds: [] }))
  hazardStore.setLoadedLakes(['lake-1', 'lake-2'])

  return { indexStore, pendingActionRepository, sessionRepository }
}

describe('createHazardIndexStore', () => {
  it('holds the hazards of neighboring lakes', () => {
    const { indexStore } = createIndex([buildHazard(), buildHazard({ id: 'b1', lakeId: 'lake-2' })])

    expect(indexStore.getState().hazards).toMatchObject([{ id: 'a1' }, { id: 'b1' }])
  })

  it.each([
    ['lake-1', 'lake-2'],
    ['lake-2', 'lake-1']
  ])('keeps the latest copy of a hazard that moved from %s to %s', (oldLakeId, newLakeId) => {
    const movedHazard = buildHazard({ lakeId: newLakeId, updatedAt: '2027-07-01T00:00:00Z' })

    const { indexStore } = createIndex([buildHazard({ lakeId: oldLakeId }), movedHazard])

    expect(indexStore.getState().hazards).toEqual([movedHazard])
  })

  it('drops the pending reports of a user who signs out', async () => {
    const { indexStore, sessionRepository } = createIndex([], { actions: [buildPendingAction()] })

    await sessionRepository.clearSession()

    expect(indexStore.getState().hazards).toEqual([])
  })

  it('is not rebuilt when an action only spends an attempt', () => {
    const { indexStore, pendingActionRepository } = createIndex([], { actions: [buildPendingAction()] })
    const previousIndex = indexStore.getState()

    pendingActionRepository.updateAction(buildPendingAction(), { attempts: 1 })

    expect(indexStore.getState()).toBe(previousIndex)
  })
})

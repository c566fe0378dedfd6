import { buildHazard, NOW } from '@domain/__tests__/builders'
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import { createHazardStore } from '../hazardStore'

const hazards = [buildHazard({ id: '01' }), buildHazard({ id: 'f1' })]

describe('createHazardStore', () => {
  it('loads the hazards that an earlier run stored', () => {
    const storage = createMemoryStorage()
    createHazardStore(storage, jest.fn()).saveChanges('lake-1', { hazards, removedIds: [] })
    const store = createHazardStore(storage, jest.fn())

    store.setLoadedLakes(['lake-1'])

    expect(store.getState().shardsByLakeId['lake-1']?.flat()).toEqual(hazards)
  })

  it('rewrites only the shard of a changed hazard', () => {
    const storage = createMemoryStorage()
    const store = createHazardStore(storage, jest.fn())
    store.saveChanges('lake-1', { hazards, removedIds: [] })
    const setSpy = jest.spyOn(storage, 'set')

    store.saveChanges('lake-1', { hazards: [], removedIds: ['f1'] })

    expect(setSpy.mock.calls).toEqual([['hazards.lake-1.f', '{"data":[],"version":1}']])
  })

  it('keeps an unloaded lake in storage', () => {
    const store = createHazardStore(createMemoryStorage(), jest.fn())
    store.setLoadedLakes(['lake-1'])
    store.saveChanges('lake-1', { hazards, removedIds: [] })

    store.setLoadedLakes([])

    expect(store.listHazards('lake-1')).toEqual(hazards)
  })

  it('does not count a lake as loaded because it was synced', () => {
    const store = createHazardStore(createMemoryStorage(), jest.fn())

    store.saveSyncState('lake-1', {
      revision: 1,
      syncedAt: NOW.toISOString(),
      syncEpoch: 'epoch-1',
      unconfirmedIds: []
    })

    expect(store.getState().syncStatesByLakeId).toEqual({})
  })
})

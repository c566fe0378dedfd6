import type { HazardDelta } from '@domain/entities/Hazard'
import { NetworkError } from '@domain/entities/RequestError'
import { createHazardStore } from '@stores/hazardStore'
import { createMemoryStorage } from '../../../../../dev/fakes/createMemoryStorage'
import { buildHazard, NOW } from '../../../__tests__/builders'
import { syncLakeHazards } from '../syncLakeHazards'

function buildDelta(overrides: Partial<HazardDelta>): HazardDelta {
  return { items: [], nextCursor: null, removedIds: [], revision: 6, syncEpoch: 'epoch-1', ...overrides }
}

/** The lake holds the hazard `a1` at revision 5. The request after the last of `pages` fails. */
function buildDependencies(...pages: Partial<HazardDelta>[]) {
  const hazardRepository = createHazardStore(createMemoryStorage(), jest.fn())
  hazardRepository.saveChanges('lake-1', { hazards: [buildHazard()], removedIds: [] })
  hazardRepository.saveSyncState('lake-1', {
    revision: 5,
    syncedAt: '2027-01-01T00:00:00Z',
    syncEpoch: 'epoch-1',
    unconfirmedIds: []
  })
  const fetchHazardDelta = jest.fn().mockRejectedValue(new NetworkError())
  pages.forEach(page => fetchHazardDelta.mockResolvedValueOnce(buildDelta(page)))

  return {
    fetchHazardDelta,
    hazardRepository,
    listStoredIds: () => hazardRepository.listHazards('lake-1').map(hazard => hazard.id),
    now: () => NOW
  }
}

describe('syncLakeHazards', () => {
  it('requests each page from the revision of the previous one', async () => {
    const dependencies = buildDependencies({ nextCursor: 'next', revision: 8 }, { revision: 9 })

    await syncLakeHazards(dependencies, 'lake-1')

    expect(dependencies.fetchHazardDelta.mock.calls).toEqual([[5], [8]])
  })

  it('adds new hazards to the stored ones', async () => {
    const dependencies = buildDependencies({ items: [buildHazard({ id: 'b1' })] })

    await syncLakeHazards(dependencies, 'lake-1')

    expect(dependencies.listStoredIds()).toEqual(['a1', 'b1'])
  })

  it('removes a hazard that a later page removes', async () => {
    const dependencies = buildDependencies({ items: [buildHazard()], nextCursor: 'next' }, { removedIds: ['a1'] })

    await syncLakeHazards(dependencies, 'lake-1')

    expect(dependencies.listStoredIds()).toEqual([])
  })

  it('keeps a removed hazard that a later page restores', async () => {
    const dependencies = buildDependencies({ nextCursor: 'next', removedIds: ['a1'] }, { items: [buildHazard()] })

    await syncLakeHazards(dependencies, 'lake-1')

    expect(dependencies.listStoredIds()).toEqual(['a1'])
  })

  it('records the revision and the time of the sync', async () => {
    const dependencies = buildDependencies({})

    await syncLakeHazards(dependencies, 'lake-1')

    expect(dependencies.hazardRepository.getSyncState('lake-1')).toMatchObject({
      revision: 6,
      syncedAt: NOW.toISOString()
    })
  })

  it.each([
    ['the epoch changes', { syncEpoch: 'epoch-2' }],
    ['the revision goes back', { revision: 2 }]
  ])('replaces the whole lake when %s', async (_description, restoredState) => {
    const dependencies = buildDependencies(restoredState, { ...restoredState, items: [buildHazard({ id: 'b1' })] })

    await syncLakeHazards(dependencies, 'lake-1')

    expect(dependencies.listStoredIds()).toEqual(['b1'])
  })

  it('finishes an interrupted full reload from its last stored page', async () => {
    const firstPage = { items: [buildHazard({ id: 'b1' })], nextCursor: 'next', revision: 1, syncEpoch: 'epoch-2' }
    const dependencies = buildDependencies({ syncEpoch: 'epoch-2' }, firstPage)
    await expect(syncLakeHazards(dependencies, 'lake-1')).rejects.toThrow(NetworkError)
    dependencies.fetchHazardDelta.mockResolvedValueOnce(buildDelta({ syncEpoch: 'epoch-2' }))

    await syncLakeHazards(dependencies, 'lake-1')

    expect(dependencies.listStoredIds()).toEqual(['b1'])
  })

  it('does not count an interrupted sync as an update', async () => {
    const dependencies = buildDependencies({ nextCursor: 'next' })

    await expect(syncLakeHazards(dependencies, 'lake-1')).rejects.toThrow(NetworkError)

    expect(dependencies.hazardRepository.getSyncState('lake-1')?.syncedAt).toBe('2027-01-01T00:00:00Z')
  })

  it('does not revert an edit that was uploaded while the page was in transit', async () => {
    const dependencies = buildDependencies({ items: [buildHazard({ revision: 6 })] })
    const editedHazard = buildHazard({ note: 'Edited', revision: 7 })
    dependencies.hazardRepository.saveChanges('lake-1', { hazards: [editedHazard], removedIds: [] })

    await syncLakeHazards(dependencies, 'lake-1')

    expect(dependencies.hazardRepository.listHazards('lake-1')).toEqual([editedHazard])
  })

  it('keeps the stored hazards when a full reload is interrupted', async () => {
    const dependencies = buildDependencies({ syncEpoch: 'epoch-2' })

    await expect(syncLakeHazards(dependencies, 'lake-1')).rejects.toThrow(NetworkError)

    expect(dependencies.listStoredIds()).toEqual(['a1'])
  })
})

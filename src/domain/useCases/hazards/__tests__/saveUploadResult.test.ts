import { createHazardStore } from '@stores/hazardStore'
import { createMemoryStorage } from '../../../../../dev/fakes/createMemoryStorage'
import { buildHazard, NOW } from '../../../__tests__/builders'
import { saveUploadResult } from '../saveUploadResult'

function buildDependencies() {
  const hazardRepository = createHazardStore(createMemoryStorage(), jest.fn())
  hazardRepository.setLoadedLakes(['lake-1'])
  hazardRepository.saveChanges('lake-1', { hazards: [buildHazard()], removedIds: [] })
  hazardRepository.saveSyncState('lake-1', {
    revision: 5,
    syncedAt: NOW.toISOString(),
    syncEpoch: 'epoch-1',
    unconfirmedIds: []
  })

  return { hazardRepository }
}

describe('saveUploadResult', () => {
  it('stores a response that is newer than the last sync', () => {
    const dependencies = buildDependencies()

    saveUploadResult(dependencies, 'a1', buildHazard({ note: 'Edited', revision: 6 }))

    expect(dependencies.hazardRepository.listHazards('lake-1')).toMatchObject([{ note: 'Edited' }])
  })

  it('ignores a response that a sync has overtaken', () => {
    const dependencies = buildDependencies()

    saveUploadResult(dependencies, 'a1', buildHazard({ note: 'Outdated', revision: 4 }))

    expect(dependencies.hazardRepository.listHazards('lake-1')).toMatchObject([{ note: null }])
  })

  it.each([
    ['deleted', null],
    ['hidden', buildHazard({ revision: 6, status: 'hidden' })],
    ['moved to another lake', buildHazard({ lakeId: 'lake-2' })]
  ])('removes a hazard that is %s from its lake', (_description, hazard) => {
    const dependencies = buildDependencies()

    saveUploadResult(dependencies, 'a1', hazard)

    expect(dependencies.hazardRepository.listHazards('lake-1')).toEqual([])
  })
})

import { buildHazard, buildPendingAction, NOW, USER_ID } from '@domain/__tests__/builders'
import { buildPackData } from '@domain/__tests__/packBuilders'
import { syncLakeHazards } from '@domain/useCases/hazards/syncLakeHazards'
import { removeInputBackups } from '@stores/inputBackups'
import { ACTIONS, HAZARD_DRAFT } from './expectedStoredData'
import { createFixtureStorage, openStores, restoreQueryCache } from './fixtureStores'
import storedValues from './storedValues.v1.json'

const TRUNCATED_JSON = '{"data":{"actionsBy'
const LATER_VERSION_JSON = '{"data":{},"version":2}'
const NULL_DATA_JSON = '{"data":null,"version":1}'
const STORE_KEYS = Object.keys(storedValues).filter(key => key !== 'queryCache')

/** Opens the stores and loads the lake, as the app does at its start. */
function startApp(replacedValues: Record<string, string>) {
  const stores = openStores(createFixtureStorage(replacedValues))
  stores.hazardRepository.setLoadedLakes(['lake-1'])
  stores.lakeRepository.setLoadedLakes(['lake-1'])

  return stores
}

describe.each([TRUNCATED_JSON, LATER_VERSION_JSON, NULL_DATA_JSON])('the stored text %s', json => {
  it.each(STORE_KEYS)('under the key %s is reported once and does not stop the start', key => {
    expect(startApp({ [key]: json }).errorReporter.captureError).toHaveBeenCalledTimes(1)
  })

  it.each(['pendingActions', 'hazardDrafts', 'catchDrafts'])('under the key %s is backed up', key => {
    expect(startApp({ [key]: json }).storage.getString(`unreadable.${key}.0`)).toBe(json)
  })
})

describe.each(['hazards.lake-1.f', 'hazardSync.lake-1'])('a lake whose value %s is unreadable', key => {
  it('has neither hazards nor a sync time', () => {
    expect(startApp({ [key]: TRUNCATED_JSON }).hazardRepository.getState()).toEqual({
      shardsByLakeId: { 'lake-1': [] },
      syncStatesByLakeId: { 'lake-1': undefined }
    })
  })

  it('has no sync time after a restart', () => {
    const { storage } = startApp({ [key]: TRUNCATED_JSON })

    expect(openStores(storage).hazardRepository.getSyncState('lake-1')).toBeUndefined()
  })

  it('is synced from revision 0, also when it was never loaded', async () => {
    const { hazardRepository } = openStores(createFixtureStorage({ [key]: TRUNCATED_JSON }))
    const fetchHazardDelta = jest.fn(async () => buildPackData().hazards)

    await syncLakeHazards({ fetchHazardDelta, hazardRepository, now: () => NOW }, 'lake-1')

    expect(fetchHazardDelta.mock.calls).toEqual([[0]])
  })

  it('still shows its pending reports', () => {
    expect(startApp({ [key]: TRUNCATED_JSON }).hazardIndexStore.getState().hazards).toMatchObject([{ id: 'b1' }])
  })
})

it('drops a lake that holds a hazard without a position', () => {
  const json = JSON.stringify({ data: [{ ...buildHazard(), lat: undefined }], version: 1 })

  expect(startApp({ 'hazards.lake-1.a': json }).hazardRepository.getSyncState('lake-1')).toBeUndefined()
})

it.each(['hazards.lake-1.a', 'boundary.lake-1'])(
  'asks for a new download of a pack whose value %s is unreadable',
  key => {
    expect(startApp({ [key]: TRUNCATED_JSON }).offlineLakeRepository.getState()).toEqual({
      failuresByLakeId: { 'lake-1': 'filesMissing' },
      offlineLakesById: {}
    })
  }
)

it('leaves the id of the lake out of the reported error', () => {
  const { errorReporter } = startApp({ 'boundary.lake-1': TRUNCATED_JSON })

  expect(errorReporter.captureError.mock.calls).toMatchObject([[{ message: "Stored value 'boundary' is unreadable" }]])
})

it('marks a catch log with an unreadable shard as not downloaded', () => {
  expect(startApp({ 'catches.0': TRUNCATED_JSON }).catchRepository.getState()).toEqual({
    catches: [],
    syncedAt: null,
    version: null
  })
})

describe('an unreadable queue', () => {
  it('accepts new reports', () => {
    const { pendingActionRepository, storage } = startApp({ pendingActions: TRUNCATED_JSON })

    pendingActionRepository.saveActions(USER_ID, [buildPendingAction()])

    expect(openStores(storage).pendingActionRepository.listActions(USER_ID)).toEqual([buildPendingAction()])
  })

  it('does not replace an earlier backup', () => {
    const { storage } = startApp({ pendingActions: TRUNCATED_JSON, 'unreadable.pendingActions.0': LATER_VERSION_JSON })

    expect([0, 1].map(index => storage.getString(`unreadable.pendingActions.${index}`))).toEqual([
      LATER_VERSION_JSON,
      TRUNCATED_JSON
    ])
  })

  it('stays in place when its backup cannot be written', () => {
    const storage = createFixtureStorage({ pendingActions: TRUNCATED_JSON })
    jest.spyOn(storage, 'set').mockImplementation(() => {
      throw new Error('Disk full')
    })

    openStores(storage)

    expect(storage.getString('pendingActions')).toBe(TRUNCATED_JSON)
  })

  it('is backed up before the next write when the disk was full at the start', () => {
    const storage = createFixtureStorage({ pendingActions: TRUNCATED_JSON })
    jest.spyOn(storage, 'set').mockImplementationOnce(() => {
      throw new Error('Disk full')
    })

    openStores(storage).pendingActionRepository.saveActions(USER_ID, [buildPendingAction()])

    expect(storage.getString('unreadable.pendingActions.0')).toBe(TRUNCATED_JSON)
  })

  it('has no backup left after removeInputBackups', () => {
    const { storage } = startApp({ pendingActions: TRUNCATED_JSON, 'unreadable.pendingActions.0': LATER_VERSION_JSON })

    removeInputBackups(storage)

    expect([0, 1].map(index => storage.getString(`unreadable.pendingActions.${index}`))).toEqual([undefined, undefined])
  })

  it('is announced to the user', () => {
    expect(startApp({ pendingActions: TRUNCATED_JSON }).toastStore.getState().toast).toMatchObject({ tone: 'error' })
  })

  it('is not reported again after a restart', () => {
    const { storage } = startApp({ pendingActions: TRUNCATED_JSON })

    expect(openStores(storage).errorReporter.captureError).not.toHaveBeenCalled()
  })
})

describe.each([
  ['null', null],
  ['an action of an unknown kind', { ...buildPendingAction(), kind: 'createHazarf' }],
  ['a report without fields', { ...buildPendingAction(), payload: {} }]
])('a queue that holds %s', (_description, invalidAction) => {
  const json = JSON.stringify({ data: { actionsByUserId: { [USER_ID]: [invalidAction, ...ACTIONS] } }, version: 1 })

  it('keeps its other actions', () => {
    expect(startApp({ pendingActions: json }).pendingActionRepository.listActions(USER_ID)).toEqual(ACTIONS)
  })

  it('is backed up', () => {
    expect(startApp({ pendingActions: json }).storage.getString('unreadable.pendingActions.0')).toBe(json)
  })
})

it('keeps the other drafts beside one without values', () => {
  const json = JSON.stringify({ data: { draftsById: { b4: HAZARD_DRAFT, b5: { id: 'b5' } } }, version: 1 })

  expect(startApp({ hazardDrafts: json }).hazardDraftRepository.listDrafts()).toEqual([HAZARD_DRAFT])
})

describe.each([TRUNCATED_JSON, '{"buster":"1","timestamp":1,"clientState":{"queries":[null]}}'])(
  'the query cache %s',
  json => {
    it('is removed', async () => {
      const storage = createFixtureStorage({ queryCache: json })

      await restoreQueryCache(storage)

      expect(storage.getString('queryCache')).toBeUndefined()
    })

    it('is reported', async () => {
      const { errorReporter } = await restoreQueryCache(createFixtureStorage({ queryCache: json }))

      expect(errorReporter.captureError).toHaveBeenCalledTimes(1)
    })
  }
)

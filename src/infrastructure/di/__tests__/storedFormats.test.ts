import { getLakeQueryKey } from '@constants/queryKeys'
import { buildBoundary, buildHazard, buildLake, buildUser, NOW, USER_ID } from '@domain/__tests__/builders'
import { buildCatch } from '@domain/__tests__/catchBuilders'
import { buildOfflineLake } from '@domain/__tests__/packBuilders'
import { ACTIONS, CATCH_DRAFT, HAZARD_DRAFT, SETTINGS, SUBSCRIPTION } from './expectedStoredData'
import { createFixtureStorage, openStores, restoreQueryCache } from './fixtureStores'

describe('values stored in format version 1', () => {
  const stores = openStores(createFixtureStorage())

  it('hold every kind of pending action', () => {
    expect(stores.pendingActionRepository.listActions(USER_ID)).toEqual(ACTIONS)
  })

  it('hold the hazard drafts', () => {
    expect(stores.hazardDraftRepository.listDrafts()).toEqual([HAZARD_DRAFT])
  })

  it('hold the catch drafts', () => {
    expect(stores.catchDraftRepository.listDrafts()).toEqual([CATCH_DRAFT])
  })

  it('hold the plan drafts', () => {
    expect(stores.planDraftStore.getState().drafts).toEqual([
      { date: '2027-06-02', lakeId: 'lake-1', lakeName: 'Square Lake', notes: 'Launch at dawn' }
    ])
  })

  it('hold the hazards of a lake', () => {
    expect(stores.hazardRepository.listHazards('lake-1')).toEqual([buildHazard(), buildHazard({ id: 'f1' })])
  })

  it('hold the sync state of a lake', () => {
    expect(stores.hazardRepository.getSyncState('lake-1')).toEqual({
      revision: 5,
      syncedAt: NOW.toISOString(),
      syncEpoch: 'epoch-1',
      unconfirmedIds: []
    })
  })

  it('hold the lake catalog', () => {
    expect(stores.lakeRepository.getState()).toMatchObject({
      cellIds: ['-276:180'],
      lakesById: { 'lake-1': buildLake() }
    })
  })

  it('hold the boundary of a lake', () => {
    expect(stores.lakeRepository.getBoundary('lake-1')).toEqual(buildBoundary())
  })

  it('hold the offline lakes', () => {
    expect(stores.offlineLakeRepository.listOfflineLakes()).toEqual([buildOfflineLake()])
  })

  it('hold the catch log', () => {
    expect(stores.catchRepository.getState()).toEqual({
      catches: [buildCatch()],
      syncedAt: NOW.toISOString(),
      version: 'v1'
    })
  })

  it('hold the user', () => {
    expect(stores.sessionRepository.getSession()?.user).toEqual(buildUser())
  })

  it('hold the settings', () => {
    expect(stores.settingsStore.getState()).toEqual(SETTINGS)
  })

  it('hold the subscription', () => {
    expect(stores.subscriptionStore.getState()).toEqual({ paymentPendingSince: null, subscription: SUBSCRIPTION })
  })

  it('hold the query cache', async () => {
    const { queryClient } = await restoreQueryCache(createFixtureStorage())

    expect(queryClient.getQueryData([...getLakeQueryKey('lake-1'), 'clarity'])).toMatchObject({ clarity: 'stained' })
  })
})

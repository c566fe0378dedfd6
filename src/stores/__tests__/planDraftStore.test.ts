import { buildUser } from '@domain/__tests__/builders'
import type { PlanDraft } from '@domain/entities/DayPlan'
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import { createPlaintextTokenStorage } from '../../../dev/fakes/createPlaintextTokenStorage'
import { createPlanDraftStore } from '../planDraftStore'
import { createSessionStore } from '../sessionStore'

const DRAFT: PlanDraft = { date: '2027-06-01', lakeId: 'lake-1', lakeName: 'Test Lake', notes: 'North ramp' }
const SESSION = { token: 'token-1', user: buildUser() }

function openStores(storedValues: Map<string, string>) {
  const storage = createMemoryStorage(storedValues)
  const sessionStore = createSessionStore(storage, createPlaintextTokenStorage(storage), jest.fn())

  return { draftStore: createPlanDraftStore(storage, sessionStore, jest.fn()), sessionStore, storedValues }
}

function createStoresWithDraft() {
  const stores = openStores(new Map())
  stores.sessionStore.saveSession(SESSION)
  stores.draftStore.saveDraft(DRAFT)

  return stores
}

describe('createPlanDraftStore', () => {
  it('restores a draft after a restart', () => {
    const { storedValues } = createStoresWithDraft()

    expect(openStores(storedValues).draftStore.getState().drafts).toEqual([DRAFT])
  })

  it('replaces the draft of the same lake and date', () => {
    const { draftStore } = createStoresWithDraft()

    draftStore.saveDraft({ ...DRAFT, notes: 'South ramp' })

    expect(draftStore.getState().drafts).toMatchObject([{ notes: 'South ramp' }])
  })

  it.each([{ date: '2027-06-02' }, { lakeId: 'lake-2' }])('keeps a draft with %j when another is removed', changes => {
    const { draftStore } = createStoresWithDraft()
    draftStore.saveDraft({ ...DRAFT, ...changes })

    draftStore.removeDraft(DRAFT)

    expect(draftStore.getState().drafts).toMatchObject([changes])
  })

  it('keeps a draft when its user signs in again after the session expired', async () => {
    const { draftStore, sessionStore } = createStoresWithDraft()

    await sessionStore.expireSession()
    sessionStore.saveSession(SESSION)

    expect(draftStore.getState().drafts).toEqual([DRAFT])
  })

  it('removes the notes from storage when the session is cleared', async () => {
    const { sessionStore, storedValues } = createStoresWithDraft()

    await sessionStore.clearSession()

    expect([...storedValues.values()].join()).not.toContain(DRAFT.notes)
  })

  it('removes the drafts when another user signs in', () => {
    const { draftStore, sessionStore } = createStoresWithDraft()

    sessionStore.saveSession({ token: 'token-2', user: buildUser({ id: 'user-2' }) })

    expect(draftStore.getState().drafts).toEqual([])
  })

  it('removes the drafts at start-up when their user is no longer stored', () => {
    const { storedValues } = createStoresWithDraft()

    storedValues.delete('user')

    expect(openStores(storedValues).draftStore.getState().drafts).toEqual([])
  })
})

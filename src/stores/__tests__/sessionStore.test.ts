import { buildUser } from '@domain/__tests__/builders'
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage'
import { createPlaintextTokenStorage } from '../../../dev/fakes/createPlaintextTokenStorage'
import { createSessionStore } from '../sessionStore'

const session = { token: 'secret-token', user: buildUser() }

function createSignedInStore() {
  const storedValues = new Map<string, string>()
  const tokenStorage = createPlaintextTokenStorage(createMemoryStorage())
  const store = createSessionStore(createMemoryStorage(storedValues), tokenStorage, jest.fn())
  store.saveSession(session)

  return { store, storedValues, tokenStorage }
}

describe('createSessionStore', () => {
  it('restores the session after a restart', () => {
    const { storedValues, tokenStorage } = createSignedInStore()

    expect(createSessionStore(createMemoryStorage(storedValues), tokenStorage, jest.fn()).getSession()).toEqual(session)
  })

  it('keeps the token out of ordinary storage', () => {
    expect([...createSignedInStore().storedValues.values()].join()).not.toContain('secret-token')
  })

  it('ignores a token that outlived an uninstall', () => {
    const { tokenStorage } = createSignedInStore()

    expect(createSessionStore(createMemoryStorage(), tokenStorage, jest.fn()).getState()).toEqual({
      token: null,
      user: null
    })
  })

  it('ignores a user update that arrives after sign-out', async () => {
    const { store } = createSignedInStore()
    await store.clearSession()

    store.updateUser(buildUser())

    expect(store.getState().user).toBeNull()
  })
})

import type { User } from '@domain/entities/User'
import type { SessionRepository } from '@domain/repositories/SessionRepository'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { TokenStorage } from '@domain/services/TokenStorage'
import { createStore } from 'zustand'
import type { ReadableStore } from './createPersistedStore'
import { readReplaceableValue, writeStoredValue, type ReadErrorHandler, type StoredFormat } from './storedValue'

/** A guest has neither field. A user without a token has an expired session. */
export type SessionState = { token: string | null; user: User | null }

export type SessionStore = ReadableStore<SessionState> & SessionRepository & { updateUser: (user: User) => void }

const USER_FORMAT: StoredFormat<User> = { isValid: user => typeof user.id === 'string', key: 'user', version: 1 }

export function createSessionStore(
  storage: KeyValueStorage,
  tokenStorage: TokenStorage,
  onReadError: ReadErrorHandler
): SessionStore {
  const storedUser = readReplaceableValue(storage, USER_FORMAT, onReadError) ?? null
  // The iOS keychain outlives an uninstall, so a token without a stored user is ignored.
  const store = createStore<SessionState>(() => ({ token: storedUser && tokenStorage.getToken(), user: storedUser }))

  return {
    ...store,
    clearSession: async () => {
      storage.remove(USER_FORMAT.key)
      store.setState({ token: null, user: null })
      await tokenStorage.deleteToken()
    },
    expireSession: async () => {
      store.setState({ token: null })
      await tokenStorage.deleteToken()
    },
    getSession: () => {
      const { token, user } = store.getState()

      return token && user ? { token, user } : null
    },
    saveSession: ({ token, user }) => {
      // A crash between the next writes must not leave the new token paired with the previous user.
      storage.remove(USER_FORMAT.key)
      tokenStorage.setToken(token)
      writeStoredValue(storage, USER_FORMAT, user)
      store.setState({ token, user })
    },
    updateUser: user => {
      // The response that carries `user` can arrive after a sign-out.
      if (store.getState().user?.id === user.id) {
        writeStoredValue(storage, USER_FORMAT, user)
        store.setState({ user })
      }
    }
  }
}

import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { TokenStorage } from '@domain/services/TokenStorage'

const TOKEN_KEY = 'dev.token'

export function createPlaintextTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    deleteToken: async () => storage.remove(TOKEN_KEY),
    getToken: () => storage.getString(TOKEN_KEY) ?? null,
    setToken: token => storage.set(TOKEN_KEY, token)
  }
}

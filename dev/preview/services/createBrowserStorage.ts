import type { KeyValueStorage } from '@domain/services/KeyValueStorage'

export function createBrowserStorage(): KeyValueStorage {
  return {
    getString: key => localStorage.getItem(key) ?? undefined,
    remove: key => localStorage.removeItem(key),
    set: (key, value) => localStorage.setItem(key, value)
  }
}

import type { KeyValueStorage } from '@domain/services/KeyValueStorage'

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>()

  return {
    getString: key => values.get(key),
    remove: key => {
      values.delete(key)
    },
    set: (key, value) => {
      values.set(key, value)
    }
  }
}

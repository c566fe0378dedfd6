import type { KeyValueStorage } from '@domain/services/KeyValueStorage'

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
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

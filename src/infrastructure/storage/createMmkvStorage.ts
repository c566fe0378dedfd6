import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createMMKV } from 'react-native-mmkv'

export function createMmkvStorage(): KeyValueStorage {
  // By default a checksum error discards the whole file, which holds the reports that are not uploaded yet.
  const mmkv = createMMKV({ id: 'covewatch', recoveryStrategy: 'recover-on-error' })

  return {
    getString: key => mmkv.getString(key),
    remove: key => mmkv.remove(key),
    set: (key, value) => mmkv.set(key, value)
  }
}

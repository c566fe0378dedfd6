import { createMmkvStorage } from '../createMmkvStorage'

// MMKV uses its own in-memory store under jest, but still imports the native module loader.
jest.mock('react-native-nitro-modules', () => ({}))

it('returns the stored value', () => {
  const storage = createMmkvStorage()

  storage.set('settings', '{"version":1}')

  expect(storage.getString('settings')).toBe('{"version":1}')
})

it('returns undefined for a removed key', () => {
  const storage = createMmkvStorage()
  storage.set('settings', '{"version":1}')

  storage.remove('settings')

  expect(storage.getString('settings')).toBeUndefined()
})

import * as SecureStore from 'expo-secure-store'
import { createSecureStoreTokenStorage } from '../createSecureStoreTokenStorage'

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>()

  return {
    deleteItemAsync: async (key: string) => items.delete(key),
    getItem: jest.fn((key: string) => items.get(key) ?? null),
    setItem: (key: string, value: string) => items.set(key, value)
  }
})

const errorReporter = { captureError: jest.fn() }

it('returns the token that an earlier instance stored', () => {
  createSecureStoreTokenStorage(errorReporter).setToken('token-1')

  expect(createSecureStoreTokenStorage(errorReporter).getToken()).toBe('token-1')
})

it('returns null after the token is deleted', async () => {
  const tokenStorage = createSecureStoreTokenStorage(errorReporter)
  tokenStorage.setToken('token-2')

  await tokenStorage.deleteToken()

  expect(tokenStorage.getToken()).toBeNull()
})

it('reports a keystore error and returns null', () => {
  const error = new Error('Could not decrypt the value')
  jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
    throw error
  })

  expect(createSecureStoreTokenStorage(errorReporter).getToken()).toBeNull()
  expect(errorReporter.captureError).toHaveBeenCalledWith(error)
})

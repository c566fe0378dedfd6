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

describe('when the keystore cannot decrypt the token', () => {
  const error = new Error('Could not decrypt the value')

  beforeEach(() => {
    errorReporter.captureError.mockClear()
    jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
      throw error
    })
  })

  it('returns null', () => {
    expect(createSecureStoreTokenStorage(errorReporter).getToken()).toBeNull()
  })

  it('reports the error', () => {
    createSecureStoreTokenStorage(errorReporter).getToken()

    expect(errorReporter.captureError).toHaveBeenCalledWith(error)
  })
})

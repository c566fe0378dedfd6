import type { ErrorReporter } from '@domain/services/ErrorReporter'
import type { TokenStorage } from '@domain/services/TokenStorage'
import * as SecureStore from 'expo-secure-store'

const TOKEN_KEY = 'sessionToken.v1'

export function createSecureStoreTokenStorage(errorReporter: ErrorReporter): TokenStorage {
  // The token stays readable while the screen is locked, and a backup does not copy it to another device.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

  return {
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),

    getToken: () => {
      try {
        return SecureStore.getItem(TOKEN_KEY, options)
      } catch (error) {
        // A keystore entry that cannot be decrypted would otherwise crash every start. Signing in replaces it.
        errorReporter.captureError(error)

        return null
      }
    },

    setToken: token => SecureStore.setItem(TOKEN_KEY, token, options)
  }
}

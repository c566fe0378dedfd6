import { createOpenApiClient } from '@infrastructure/api/createOpenApiClient'
import { signOut } from '../signOut'

it('clears the private caches although the token cannot be deleted', async () => {
  const sessionRepository = {
    clearSession: jest.fn().mockRejectedValue(new Error('Keychain unavailable')),
    expireSession: jest.fn(),
    getSession: () => null
  }
  const api = createOpenApiClient({ apiUrl: 'http://api.test', fetch: jest.fn(), sessionRepository })
  const clearPrivateCaches = jest.fn()

  await expect(signOut({ api, clearPrivateCaches, sessionRepository })).rejects.toThrow('Keychain unavailable')

  expect(clearPrivateCaches).toHaveBeenCalledTimes(1)
})

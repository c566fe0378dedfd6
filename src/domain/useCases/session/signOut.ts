import { isRequestError } from '@domain/entities/RequestError'
import type { SessionRepository } from '@domain/repositories/SessionRepository'
import type { ApiClient } from '@domain/services/ApiClient'

export type SignOutDependencies = {
  api: ApiClient
  clearPrivateCaches: () => void
  sessionRepository: Pick<SessionRepository, 'clearSession' | 'getSession'>
}

/** Works offline. The user's pending actions stay stored and resume at their next sign-in. */
export async function signOut({ api, clearPrivateCaches, sessionRepository }: SignOutDependencies): Promise<void> {
  const session = sessionRepository.getSession()
  await sessionRepository.clearSession().finally(clearPrivateCaches)
  if (!session) {
    return
  }

  try {
    await api.DELETE('/v1/auth/sessions/current', { headers: { Authorization: `Bearer ${session.token}` } })
  } catch (error) {
    // The only copy of the token is deleted, so a session that could not be revoked expires unused.
    if (!isRequestError(error)) {
      throw error
    }
  }
}

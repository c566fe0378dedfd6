import type { Session } from '@domain/entities/User'
import type { SessionRepository } from '@domain/repositories/SessionRepository'

type StartSessionDependencies = {
  clearPrivateCaches: () => void
  sessionRepository: Pick<SessionRepository, 'saveSession'>
}

export function startSession(
  { clearPrivateCaches, sessionRepository }: StartSessionDependencies,
  session: Session
): void {
  // An expired session leaves its caches behind, and another user may be signing in.
  clearPrivateCaches()
  sessionRepository.saveSession(session)
}

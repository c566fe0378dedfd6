import type { Session } from '@domain/entities/User'

export type SessionRepository = {
  clearSession: () => Promise<void>
  /** Drops the token and keeps the user, whose pending actions stay visible until the next sign-in. */
  expireSession: () => Promise<void>
  /** Null for a guest and after the session expired. */
  getSession: () => Session | null
  saveSession: (session: Session) => void
  subscribe: (listener: () => void) => () => void
}

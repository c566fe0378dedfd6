import type { Connectivity } from '@domain/services/Connectivity'

/** For a server on the same machine, which is reachable without a network. */
export const ALWAYS_ONLINE_CONNECTIVITY: Connectivity = {
  isOnline: () => true,
  subscribe: () => () => {}
}

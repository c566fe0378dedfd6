import { sendDevRequest } from './sendDevRequest'

export const PROVIDER_NAMES = ['weather', 'radar', 'levels'] as const

export type ProviderName = (typeof PROVIDER_NAMES)[number]

export type FailureMode = 'none' | 'unavailable' | 'rate_limited' | 'timeout' | 'truncated'

export type DevProvider = {
  /** Weather only: makes each forecast in the server's cache this old. */
  cacheAgeMinutes?: number
  failureMode: FailureMode
}

/** Makes one of the dev server's fake providers fail or recover. The mode lasts until the server restarts. */
export async function setDevProvider(
  apiUrl: string,
  name: ProviderName,
  provider: DevProvider,
  fetch = globalThis.fetch
): Promise<void> {
  await sendDevRequest({ apiUrl, body: provider, method: 'PUT', path: `/dev/providers/${name}` }, fetch)
}

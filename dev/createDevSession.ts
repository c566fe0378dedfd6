import type { paths } from '@/types/api.generated'
import type { ProPlan } from '@domain/entities/Subscription'
import type { Session, User } from '@domain/entities/User'
import { getResponseData } from '@domain/services/ApiClient'
import createClient from 'openapi-fetch'
import { z } from 'zod'
import { sendDevRequest } from './sendDevRequest'

export type TestLogin = { email: string; plan?: ProPlan; role: User['role'] }

const devSessionSchema = z.object({ token: z.string() })

/** Signs in without a code, through a route that only the dev server has. `login.email` must be at example.com. */
export async function createDevSession(apiUrl: string, login: TestLogin, fetch = globalThis.fetch): Promise<Session> {
  const response = await sendDevRequest({ apiUrl, body: login, method: 'POST', path: '/dev/sessions' }, fetch)
  const { token } = devSessionSchema.parse(await response.json())
  const api = createClient<paths>({ baseUrl: apiUrl, fetch, headers: { Authorization: `Bearer ${token}` } })

  return { token, user: await getResponseData(api.GET('/v1/me')) }
}

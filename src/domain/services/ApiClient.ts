import type { paths } from '@/types/api.generated'
import type { Client } from 'openapi-fetch'

/** Its methods reject with an `ApiError` or a `NetworkError`; they never resolve to an error response. */
export type ApiClient = Client<paths>

export async function getResponseData<Data>(request: Promise<{ data?: Data; response: Response }>): Promise<Data> {
  const { data, response } = await request
  if (data === undefined) {
    throw new Error(`Expected a JSON body in the response with status ${response.status}`)
  }

  return data
}

import type { paths } from '@/types/api.generated'
import type { AppServices } from '@/types/services'
import { ApiError, NetworkError } from '@domain/entities/RequestError'
import type { SessionRepository } from '@domain/repositories/SessionRepository'
import type { ApiClient } from '@domain/services/ApiClient'
import attempt from 'lodash/attempt'
import createClient from 'openapi-fetch'
import { z } from 'zod'

const REQUEST_TIMEOUT_MS = 15_000

const errorResponseSchema = z.object({
  code: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
  message: z.string()
})

type OpenApiClientDependencies = Pick<AppServices, 'apiUrl' | 'fetch'> & {
  sessionRepository: Pick<SessionRepository, 'expireSession' | 'getSession'>
}

/** Reads a successful response to its end. `restartTimeout` allows the request another 15 s. */
export type ResponseReader = (response: Response, restartTimeout: () => void) => Promise<Response>

export function createOpenApiClient(
  { apiUrl, fetch, sessionRepository }: OpenApiClientDependencies,
  readResponse: ResponseReader = bufferResponse
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = sessionRepository.getSession()?.token
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`)
    }

    const response = await fetchWithTimeout(fetch, request, readResponse)
    if (response.ok) {
      return response
    }
    // A late 401 for a previous token must not end the current session.
    if (response.status === 401 && token && token === sessionRepository.getSession()?.token) {
      await sessionRepository.expireSession()
    }
    throw await createApiError(response)
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest })
}

/** Buffers the body, so the timeout also covers a connection that stalls after the headers. */
async function fetchWithTimeout(
  fetch: AppServices['fetch'],
  request: Request,
  readResponse: ResponseReader
): Promise<Response> {
  const abortController = new AbortController()
  const abortRequest = (): void => abortController.abort()
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS)
  // On iOS, expo/fetch never settles `text()` once the connection is lost or aborted.
  const abortPromise = new Promise<never>((_resolve, reject) =>
    abortController.signal.addEventListener('abort', reject)
  )
  request.signal.addEventListener('abort', abortRequest)
  if (request.signal.aborted) {
    abortRequest()
  }

  function restartTimeout(): void {
    clearTimeout(timer)
    timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS)
  }

  async function fetchResponse(): Promise<Response> {
    const response = await fetch(request, { signal: abortController.signal })

    return response.ok ? readResponse(response, restartTimeout) : bufferResponse(response)
  }

  try {
    return await Promise.race([fetchResponse(), abortPromise])
  } catch (cause) {
    const hasTimedOut = abortController.signal.aborted && !request.signal.aborted
    throw new NetworkError(hasTimedOut ? `Request timed out after ${REQUEST_TIMEOUT_MS} ms` : 'Request failed', {
      cause
    })
  } finally {
    clearTimeout(timer)
    request.signal.removeEventListener('abort', abortRequest)
  }
}

async function bufferResponse(response: Response): Promise<Response> {
  const { headers, ok, status } = response
  const body = await response.text()
  // On Android, expo/fetch resolves `text()` with a truncated body when the connection is lost.
  if (ok && status !== 204 && headers.get('Content-Type')?.includes('json')) {
    JSON.parse(body)
  }

  return new Response(body || null, { headers, status })
}

async function createApiError(response: Response): Promise<ApiError> {
  const body = errorResponseSchema.safeParse(attempt(JSON.parse, await response.text()))
  const retryAfterSeconds = Number(response.headers.get('Retry-After'))

  return new ApiError(response.status, body.data ?? null, retryAfterSeconds > 0 ? retryAfterSeconds : null)
}

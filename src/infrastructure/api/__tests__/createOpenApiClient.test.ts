import { buildUser } from '@domain/__tests__/builders'
import { buildQueueDependencies } from '@domain/__tests__/fakes'
import { getErrorMessage, NetworkError } from '@domain/entities/RequestError'
import { createOpenApiClient } from '../createOpenApiClient'

function createTestClient() {
  const { sessionRepository } = buildQueueDependencies()
  const fetch = jest.fn().mockResolvedValue(Response.json(buildUser()))

  return { api: createOpenApiClient({ apiUrl: 'http://api.test', fetch, sessionRepository }), fetch, sessionRepository }
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
}

afterEach(() => jest.useRealTimers())

describe('createOpenApiClient', () => {
  it('sends the session token as a bearer header', async () => {
    const { api, fetch } = createTestClient()

    await api.GET('/v1/me')

    expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer token-1')
  })

  it.each([
    ['headers', (signal: AbortSignal) => rejectOnAbort(signal)],
    ['body', async () => ({ text: () => new Promise(() => {}) })]
  ])('times out after 15 s of waiting for the %s', async (_part, createStalledResponse) => {
    jest.useFakeTimers()
    const { api, fetch } = createTestClient()
    fetch.mockImplementation((_request, { signal }) => createStalledResponse(signal))

    const result = api.GET('/v1/me').catch(error => error)
    await jest.advanceTimersByTimeAsync(15_000)

    expect(await result).toEqual(new NetworkError('Request timed out after 15000 ms'))
  })

  it('treats a truncated body as a network error', async () => {
    const { api, fetch } = createTestClient()
    fetch.mockResolvedValue(new Response('{"id":', { headers: { 'Content-Type': 'application/json' } }))

    await expect(api.GET('/v1/me')).rejects.toThrow(NetworkError)
  })

  it.each([403, 422])('exposes the message of a %i response', async status => {
    const { api, fetch } = createTestClient()
    fetch.mockResolvedValue(Response.json({ code: 'refused', message: 'Not allowed' }, { status }))

    expect(await api.GET('/v1/me').catch(getErrorMessage)).toBe('Not allowed')
  })

  it('does not expose the error page of a proxy', async () => {
    const { api, fetch } = createTestClient()
    fetch.mockResolvedValue(new Response('<h1>502 Bad Gateway</h1>', { status: 502 }))

    await expect(api.GET('/v1/me')).rejects.toMatchObject({ body: null, status: 502 })
  })

  it('reads Retry-After', async () => {
    const { api, fetch } = createTestClient()
    fetch.mockResolvedValue(new Response(null, { headers: { 'Retry-After': '90' }, status: 429 }))

    await expect(api.GET('/v1/me')).rejects.toMatchObject({ retryAfterSeconds: 90 })
  })

  it('expires the session on a 401', async () => {
    const { api, fetch, sessionRepository } = createTestClient()
    fetch.mockResolvedValue(new Response(null, { status: 401 }))

    await expect(api.GET('/v1/me')).rejects.toMatchObject({ status: 401 })

    expect(sessionRepository.getSession()).toBeNull()
  })

  it('keeps a newer session on a late 401 for the previous token', async () => {
    const { api, fetch, sessionRepository } = createTestClient()
    fetch.mockImplementation(async () => {
      sessionRepository.saveSession({ token: 'token-2', user: buildUser() })

      return new Response(null, { status: 401 })
    })

    await expect(api.GET('/v1/me')).rejects.toMatchObject({ status: 401 })

    expect(sessionRepository.getSession()?.token).toBe('token-2')
  })
})

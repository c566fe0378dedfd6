import type { AppServices } from '@/types/services'

/** `sendRequest` passes the request on to the server. */
type RequestInterceptor = (sendRequest: () => Promise<Response>, request: Request) => Promise<Response>

/** Matches a request's method and path, as in `POST /v1/hazards`. A string must match exactly. */
type RoutePattern = string | RegExp

export function createInterceptableFetch() {
  const interceptors = new Map<RoutePattern, RequestInterceptor>()
  const sentRequests: { response: Promise<Response>; route: string }[] = []

  const fetch: AppServices['fetch'] = (request, init) => {
    const route = `${request.method} ${new URL(request.url).pathname}`
    const interceptor = [...interceptors].find(([pattern]) => matchesRoute(pattern, route))?.[1]

    function sendRequest() {
      const response = nodeFetch(request, init)
      sentRequests.push({ response, route })

      return response
    }

    return interceptor ? interceptor(sendRequest, request) : sendRequest()
  }

  /** Returns a function that removes `interceptor`. */
  function interceptRequests(pattern: RoutePattern, interceptor: RequestInterceptor): () => void {
    interceptors.set(pattern, interceptor)

    return () => interceptors.delete(pattern)
  }

  /** Fails the next matching request after the server has handled it, and resolves then. */
  function dropNextResponse(pattern: RoutePattern): Promise<void> {
    return new Promise(resolve => {
      const removeInterceptor = interceptRequests(pattern, async sendRequest => {
        removeInterceptor()
        await sendRequest()
        resolve()
        throw new TypeError(`Network request failed: the test dropped the response to ${pattern}`)
      })
    })
  }

  return {
    countRequests: (pattern: RoutePattern) => sentRequests.filter(({ route }) => matchesRoute(pattern, route)).length,
    dropNextResponse,
    fetch,
    interceptRequests,
    waitForSentRequests: () => Promise.allSettled(sentRequests.map(({ response }) => response))
  }
}

function matchesRoute(pattern: RoutePattern, route: string): boolean {
  return typeof pattern === 'string' ? pattern === route : pattern.test(route)
}

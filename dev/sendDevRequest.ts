type DevRequest = { apiUrl: string; body?: unknown; headers?: Record<string, string>; method: string; path: string }

/** Calls a route that only the dev server has, and that the generated API types therefore lack. */
export async function sendDevRequest(
  { apiUrl, body, headers, method, path }: DevRequest,
  fetch: typeof globalThis.fetch
): Promise<Response> {
  const response = await fetch(apiUrl + path, {
    body: JSON.stringify(body),
    headers: { ...headers, 'Content-Type': 'application/json' },
    method
  })
  if (!response.ok) {
    throw new Error(`${method} ${path} failed with status ${response.status}: ${await response.text()}`)
  }

  return response
}

import { buildQueueDependencies } from '@domain/__tests__/fakes'
import { buildManifest } from '@domain/__tests__/packBuilders'
import { NetworkError } from '@domain/entities/RequestError'
import { createPackApi } from '../createPackApi'

/** Fetches a document that has one byte, its index, after each of `delaysMs`. Resolves to the bytes or the error. */
async function fetchSlowDocument(delaysMs: number[]): Promise<unknown> {
  async function* generateChunks() {
    for (const [index, delayMs] of delaysMs.entries()) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs))
      yield Uint8Array.of(index)
    }
  }

  const chunks = generateChunks()
  const body = { getReader: () => ({ read: () => chunks.next() }) }
  const packApi = createPackApi({
    apiUrl: 'http://api.test',
    fetch: jest.fn().mockResolvedValue({ body, headers: new Headers(), ok: true }),
    sessionRepository: buildQueueDependencies().sessionRepository
  })
  const resultPromise = packApi.fetchData(buildManifest(), new AbortController().signal).then(
    file => Array.from(file.bytes),
    (error: unknown) => error
  )
  await jest.runAllTimersAsync()

  return resultPromise
}

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

it('receives a document that keeps arriving for longer than 15 s', async () => {
  expect(await fetchSlowDocument([10_000, 10_000, 10_000])).toEqual([0, 1, 2])
})

it('times out when a document stalls for 15 s', async () => {
  expect(await fetchSlowDocument([10_000, 16_000])).toEqual(new NetworkError('Request timed out after 15000 ms'))
})

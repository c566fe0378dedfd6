import { getLakeQueryKey } from '@constants/queryKeys'
import { NOW } from '@domain/__tests__/builders'
import { buildOfflineLake, buildPackData } from '@domain/__tests__/packBuilders'
import { RESPONSES_FILE_NAME } from '@domain/entities/OfflineLake'
import { buildPackDependencies } from '@domain/useCases/offlineLakes/__tests__/buildPackDependencies'
import { createPackReader } from '@infrastructure/files/createPackReader'
import { dehydrate, hydrate, QueryClient, QueryObserver } from '@tanstack/react-query'
import { seedQueriesFromPacks } from '../seedQueriesFromPacks'

const CLARITY_KEY = [...getLakeQueryKey('lake-1'), 'clarity']
const LIVE_CLARITY = { clarity: 'muddy', clarityUpdatedAt: null }
const PACK_DATA = buildPackData()

function createSeededClient(fileText = JSON.stringify(PACK_DATA)) {
  const { errorReporter, offlineLakeRepository, packStorage } = buildPackDependencies()
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  packStorage.writeText('data-1', RESPONSES_FILE_NAME, fileText)
  offlineLakeRepository.saveOfflineLake(buildOfflineLake())
  const readText = jest.spyOn(packStorage, 'readText')
  seedQueriesFromPacks({ offlineLakeRepository, packReader: createPackReader(packStorage, errorReporter), queryClient })

  return {
    errorReporter,
    observeQuery: (queryKey: unknown[]) => new QueryObserver(queryClient, { queryKey }).getCurrentResult(),
    offlineLakeRepository,
    queryClient,
    readText
  }
}

it('gives a new query the pack’s data and time', () => {
  expect(createSeededClient().observeQuery(CLARITY_KEY)).toMatchObject({
    data: PACK_DATA.clarity,
    dataUpdatedAt: NOW.getTime()
  })
})

it.each([
  ['older', -1, PACK_DATA.clarity],
  ['newer', 1, LIVE_CLARITY]
])('keeps the latest data when a pack is saved over %s live data', (_name, offsetMs, expectedData) => {
  const { offlineLakeRepository, queryClient } = createSeededClient()
  queryClient.setQueryData(CLARITY_KEY, LIVE_CLARITY, { updatedAt: NOW.getTime() + offsetMs })

  offlineLakeRepository.saveOfflineLake(buildOfflineLake())

  expect(queryClient.getQueryData(CLARITY_KEY)).toEqual(expectedData)
})

it('reads no file for a query about another lake', () => {
  const { observeQuery, readText } = createSeededClient()

  observeQuery([...getLakeQueryKey('lake-2'), 'clarity'])

  expect(readText).not.toHaveBeenCalled()
})

it('reads no file while a cache that holds the pack’s data is restored', () => {
  const previousLaunch = createSeededClient()
  previousLaunch.observeQuery(CLARITY_KEY)
  const { queryClient, readText } = createSeededClient()

  hydrate(queryClient, dehydrate(previousLaunch.queryClient))

  expect(readText).not.toHaveBeenCalled()
})

it('reads the file once for all queries of a lake', () => {
  const { observeQuery, readText } = createSeededClient()

  observeQuery(CLARITY_KEY)
  observeQuery([...getLakeQueryKey('lake-1'), 'levels'])

  expect(readText).toHaveBeenCalledTimes(1)
})

it('leaves the query empty when the file is unreadable', () => {
  expect(createSeededClient('{').observeQuery(CLARITY_KEY).data).toBeUndefined()
})

it('reports an unreadable file', () => {
  const { errorReporter, observeQuery } = createSeededClient('{')

  observeQuery(CLARITY_KEY)

  expect(errorReporter.captureError).toHaveBeenCalledTimes(1)
})

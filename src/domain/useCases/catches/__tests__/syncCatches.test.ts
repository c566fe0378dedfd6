import type { ApiSchemas } from '@/types/api'
import { createCatchStore } from '@stores/catchStore'
import { createMemoryStorage } from '../../../../../dev/fakes/createMemoryStorage'
import { NOW } from '../../../__tests__/builders'
import { buildCatch } from '../../../__tests__/catchBuilders'
import { syncCatches } from '../syncCatches'

/** The stored log holds the catch 'a1' at version 'v1'. */
function buildDependencies(serverVersion = 'v2') {
  const catchRepository = createCatchStore(createMemoryStorage(), jest.fn())
  catchRepository.saveChanges({ records: [buildCatch({ id: 'a1' })], removedIds: [] })
  catchRepository.markSynced('v1', NOW)

  return {
    catchRepository,
    fetchCatchPage: jest.fn<Promise<ApiSchemas['CatchPage']>, [string | undefined]>(),
    fetchLogVersion: async () => serverVersion,
    listCatchIds: () => catchRepository.listCatches().map(({ id }) => id),
    now: () => NOW
  }
}

function buildPage(catchIds: string[], nextCursor: string | null = null, version = 'v2') {
  return { items: catchIds.map(id => buildCatch({ id })), nextCursor, version }
}

it('downloads nothing when the version is unchanged', async () => {
  const dependencies = buildDependencies('v1')

  await syncCatches(dependencies)

  expect(dependencies.fetchCatchPage).not.toHaveBeenCalled()
})

it('replaces the log with the distinct catches of every page', async () => {
  const dependencies = buildDependencies()
  dependencies.fetchCatchPage
    .mockResolvedValueOnce(buildPage(['b1'], 'next'))
    .mockResolvedValueOnce(buildPage(['b1', 'c1']))

  await syncCatches(dependencies)

  expect(dependencies.listCatchIds()).toEqual(['b1', 'c1'])
})

it('stores the version of the first page', async () => {
  const dependencies = buildDependencies()
  dependencies.fetchCatchPage
    .mockResolvedValueOnce(buildPage(['b1'], 'next'))
    .mockResolvedValueOnce(buildPage([], null, 'v3'))

  await syncCatches(dependencies)

  expect(dependencies.catchRepository.getVersion()).toBe('v2')
})

it('keeps the stored log when a later page fails', async () => {
  const dependencies = buildDependencies()
  dependencies.fetchCatchPage
    .mockResolvedValueOnce(buildPage(['b1'], 'next'))
    .mockRejectedValueOnce(new Error('Timeout'))

  await expect(syncCatches(dependencies)).rejects.toThrow('Timeout')

  expect(dependencies.listCatchIds()).toEqual(['a1'])
})

it('keeps a catch whose upload is confirmed during the download', async () => {
  const dependencies = buildDependencies()
  dependencies.fetchCatchPage
    .mockImplementationOnce(async () => {
      dependencies.catchRepository.saveChanges({ records: [buildCatch({ id: 'b1' })], removedIds: [] })

      return buildPage(['a1'])
    })
    .mockResolvedValueOnce(buildPage(['a1', 'b1']))

  await syncCatches(dependencies)

  expect(dependencies.listCatchIds()).toEqual(['a1', 'b1'])
})

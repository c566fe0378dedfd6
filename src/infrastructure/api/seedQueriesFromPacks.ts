import type { AppDependencies } from '@/types/dependencies'
import { getLakeQueryKey, HAZARD_SYNC_QUERY_KEY, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { convertToLocalMarina } from '@domain/entities/Marina'
import type { OfflineLake, PackResponses } from '@domain/entities/OfflineLake'
import { partialMatchKey, type Query, type QueryKey } from '@tanstack/react-query'
import difference from 'lodash/difference'

type SeedDependencies = Pick<AppDependencies, 'offlineLakeRepository' | 'packReader' | 'queryClient'>

/** `selectData` returns what the `queryFn` of each query whose key starts with `queryKey` would, or undefined. */
type PackQuery = { queryKey: QueryKey; selectData: (responses: PackResponses) => unknown }

/**
 * Gives a query its lake's pack data, with the pack's time, unless it has newer data. That happens when the query is
 * created and when the pack is saved, so a pack is read only once a screen needs it, and outlasts any cache removal.
 */
export function seedQueriesFromPacks({ offlineLakeRepository, packReader, queryClient }: SeedDependencies): void {
  const queryCache = queryClient.getQueryCache()

  function seedQuery({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>, offlineLake: OfflineLake): void {
    const updatedAt = Date.parse(offlineLake.downloadedAt)
    if (!queryKey.includes(offlineLake.lakeId) || state.dataUpdatedAt >= updatedAt) {
      return
    }

    const packQuery = listPackQueries(offlineLake.lakeId).find(query => partialMatchKey(queryKey, query.queryKey))
    const responses = packQuery && packReader.readResponses(offlineLake)
    if (responses) {
      queryClient.setQueryData(queryKey, packQuery.selectData(responses), { updatedAt })
    }
  }

  queryCache.subscribe(({ query, type }) => {
    if (type === 'added') {
      offlineLakeRepository.listOfflineLakes().forEach(offlineLake => seedQuery(query, offlineLake))
    }
  })

  offlineLakeRepository.subscribe((state, previousState) => {
    const savedLakes = difference(Object.values(state.offlineLakesById), Object.values(previousState.offlineLakesById))

    for (const offlineLake of savedLakes) {
      queryCache.getAll().forEach(query => seedQuery(query, offlineLake))
      // A sync in progress would continue from its own revision, which can be below the pack's.
      void queryClient.resetQueries({
        fetchStatus: 'fetching',
        queryKey: [...HAZARD_SYNC_QUERY_KEY, offlineLake.lakeId]
      })
    }
  })
}

function listPackQueries(lakeId: string): PackQuery[] {
  const publicKey = getLakeQueryKey(lakeId)
  const privateKey = [...PRIVATE_QUERY_KEY, ...publicKey]

  return [
    { queryKey: [...publicKey, 'clarity'], selectData: ({ clarity }) => clarity },
    { queryKey: [...publicKey, 'depthChart'], selectData: ({ depthChart }) => depthChart },
    { queryKey: [...publicKey, 'fishing', { isPro: true }], selectData: ({ fishing }) => fishing },
    { queryKey: [...publicKey, 'forecast', { isPro: true }], selectData: ({ forecast }) => forecast ?? undefined },
    { queryKey: [...publicKey, 'levels'], selectData: ({ levels }) => levels },
    { queryKey: [...privateKey, 'marinas'], selectData: ({ marinas }) => marinas.items.map(convertToLocalMarina) },
    { queryKey: [...privateKey, 'zones'], selectData: ({ zones }) => zones }
  ]
}

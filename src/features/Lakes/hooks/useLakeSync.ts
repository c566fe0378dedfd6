import { isTransientError } from '@domain/entities/RequestError'
import { useDependencies } from '@hooks/useDependencies'
import { useQueries, type UseQueryResult } from '@tanstack/react-query'
import { hasLastFetchFailed } from '@utils/queryState'
import { useEffect } from 'react'
import { buildBoundaryQuery, buildCellQuery, buildHazardQuery } from '../syncQueries'
import { useActiveArea } from './useActiveArea'
import { useLiveUpdates } from './useLiveUpdates'

/** Loads the active lakes from storage at once, then keeps them current. */
export function useLakeSync(): void {
  const dependencies = useDependencies()
  const { hazardRepository, lakeRepository, mapStore } = dependencies
  const { cells, lakes } = useActiveArea()

  useEffect(() => {
    const lakeIds = lakes.map(lake => lake.id)
    hazardRepository.setLoadedLakes(lakeIds)
    lakeRepository.setLoadedLakes(lakeIds)
  }, [hazardRepository, lakeRepository, lakes])

  const isServerUnreachable = useQueries({
    combine: results => results.some(hasTransientFailure),
    queries: [
      ...cells.map(cell => buildCellQuery(dependencies, cell)),
      ...lakes.flatMap(lake => [buildHazardQuery(dependencies, lake.id), buildBoundaryQuery(dependencies, lake)])
    ]
  })
  useEffect(() => mapStore.setState({ isServerUnreachable }), [isServerUnreachable, mapStore])

  useLiveUpdates(lakes)
}

function hasTransientFailure(query: UseQueryResult): boolean {
  return hasLastFetchFailed(query) && (query.error === null || isTransientError(query.error))
}

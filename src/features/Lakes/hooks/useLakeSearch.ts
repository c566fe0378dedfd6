import { MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import { filterLakesByName, type Lake } from '@domain/entities/Lake'
import { getDistanceMeters } from '@domain/entities/Position'
import { getResponseData } from '@domain/services/ApiClient'
import { useDebouncedValue } from '@hooks/useDebouncedValue'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useRoundedPosition } from '@hooks/useRoundedPosition'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import sortBy from 'lodash/sortBy'
import { useStore } from 'zustand'

const DEBOUNCE_DELAY_MS = 200
// About 10 km, which orders lakes of the same name without revealing where the user is.
const SENT_POSITION_DECIMAL_COUNT = 1
// About 1 km, so that the rows do not change places with each GPS fix.
const SORT_POSITION_DECIMAL_COUNT = 2

type LakeSearchResult = {
  error: Error | null
  isLoading: boolean
  /** True when `lakes` are only those stored on the phone, because the server cannot be reached. */
  isLocalOnly: boolean
  lakes: Lake[]
  retrySearch: () => void
}

export function useLakeSearch(searchText: string): LakeSearchResult {
  const { api, lakeRepository } = useDependencies()
  const isOnline = useIsOnline()
  const sentPosition = useRoundedPosition(SENT_POSITION_DECIMAL_COUNT)
  const position = useRoundedPosition(SORT_POSITION_DECIMAL_COUNT)
  const lakesById = useStore(lakeRepository, state => state.lakesById)
  const debouncedText = useDebouncedValue(searchText.trim(), DEBOUNCE_DELAY_MS)
  const query = { ...sentPosition, query: debouncedText || undefined }

  const { data, error, isPending, refetch } = useQuery({
    gcTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
    placeholderData: keepPreviousData,
    queryFn: ({ signal }) => getResponseData(api.GET('/v1/lakes', { params: { query }, signal })),
    queryKey: ['lakeSearch', query]
  })
  const isLocalOnly = !isOnline || error !== null
  const lakes = data && !isLocalOnly ? data.items : filterLakesByName(Object.values(lakesById), searchText)

  return {
    error,
    isLoading: isPending,
    isLocalOnly,
    lakes: position && !debouncedText ? sortBy(lakes, lake => getDistanceMeters(position, lake.centroid)) : lakes,
    retrySearch: refetch
  }
}

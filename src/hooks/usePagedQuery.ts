import { useInfiniteQuery, type QueryKey, type QueryMeta, type UseInfiniteQueryResult } from '@tanstack/react-query'

type Page<Item> = { items: Item[]; nextCursor: string | null }

type PagedQueryOptions<Item> = {
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>
  meta?: QueryMeta
  queryKey: QueryKey
}

/** Reads a `{items, nextCursor}` list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({
  fetchPage,
  meta,
  queryKey
}: PagedQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    getNextPageParam: page => page.nextCursor,
    initialPageParam: null,
    meta,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    queryKey,
    select: data => data.pages.flatMap(page => page.items)
  })
}

/** Queries whose key starts with this are removed at sign-in and sign-out. */
export const PRIVATE_QUERY_KEY = ['private'] as const

export const HAZARD_DETAIL_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'hazardDetail'] as const

export const OWN_HAZARDS_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'ownHazards'] as const

export const MODERATION_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'moderation'] as const

export const SUBSCRIPTION_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'subscription'] as const

export const HAZARD_SYNC_QUERY_KEY = ['hazardSync'] as const

/** The start of the key of each read about one lake, after `PRIVATE_QUERY_KEY` where that applies. */
export function getLakeQueryKey(lakeId: string | undefined): unknown[] {
  return ['lake', lakeId]
}

export function getMarinasQueryKey(lakeId: string, userId: string | undefined): unknown[] {
  return [...PRIVATE_QUERY_KEY, ...getLakeQueryKey(lakeId), 'marinas', userId ?? null]
}

/** The `meta` of a query that is left out of the persisted cache. */
export const MEMORY_ONLY_QUERY_META = { isPersisted: false }

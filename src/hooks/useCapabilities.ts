import type { ApiSchemas } from '@/types/api'
import { getResponseData } from '@domain/services/ApiClient'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useDependencies } from './useDependencies'

/** Which optional services the operator has configured. */
export function useCapabilities(): UseQueryResult<ApiSchemas['Capabilities']> {
  const { api } = useDependencies()

  return useQuery({ queryFn: () => getResponseData(api.GET('/v1/capabilities')), queryKey: ['capabilities'] })
}

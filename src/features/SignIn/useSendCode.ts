import { useDependencies } from '@hooks/useDependencies'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const { api } = useDependencies()

  return useMutation({ mutationFn: (email: string) => api.POST('/v1/auth/codes', { body: { email } }) })
}

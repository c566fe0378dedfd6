import { useDependencies } from '@hooks/useDependencies'
import { useToast } from '@hooks/useToast'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { getDayPlansQueryKey } from './useDayPlans'

type PlanMutationOptions<Variables> = {
  lakeId: string
  onSuccess: () => void
  sendRequest: (variables: Variables) => Promise<unknown>
  successMessage: string
}

/** A write to one of the lake's plans. It stays pending until the list has been reloaded. */
export function usePlanMutation<Variables = void>({
  lakeId,
  onSuccess,
  sendRequest,
  successMessage
}: PlanMutationOptions<Variables>): UseMutationResult<unknown, Error, Variables> {
  const { queryClient } = useDependencies()
  const { showSuccess } = useToast()

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: getDayPlansQueryKey(lakeId) })
      onSuccess()
      showSuccess(successMessage)
    }
  })
}

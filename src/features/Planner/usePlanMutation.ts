import type { DayPlan, DayPlanKey } from '@domain/entities/DayPlan'
import { useDependencies } from '@hooks/useDependencies'
import { useToast } from '@hooks/useToast'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { getDayPlansQueryKey, setCachedPlan } from './useDayPlans'

type PlanMutationOptions<Variables> = {
  onSuccess: () => void
  planKey: DayPlanKey
  /** Resolves to the plan's new state, or to null when it is deleted. */
  sendRequest: (variables: Variables) => Promise<DayPlan | null>
  successMessage: string
}

/** A write to one plan. Its result enters the cached list directly, because the reload that follows can fail. */
export function usePlanMutation<Variables = void>({
  onSuccess,
  planKey,
  sendRequest,
  successMessage
}: PlanMutationOptions<Variables>): UseMutationResult<DayPlan | null, Error, Variables> {
  const { queryClient } = useDependencies()
  const { showSuccess } = useToast()

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: async plan => {
      const queryKey = getDayPlansQueryKey(planKey.lakeId)
      // A list request in flight can predate the write.
      await queryClient.cancelQueries({ queryKey })
      onSuccess()
      setCachedPlan(queryClient, planKey, plan)
      void queryClient.invalidateQueries({ queryKey })
      showSuccess(successMessage)
    }
  })
}

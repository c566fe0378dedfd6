import { MEMORY_ONLY_QUERY_META, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import type { DayPlanKey, PlanDraft } from '@domain/entities/DayPlan'
import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query'

const PLAN_DRAFTS_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'planDrafts']

/** The drafts are a private query, so they outlive the lake's screen and end at sign-out. */
export function usePlanDrafts(): PlanDraft[] {
  return (
    useQuery<PlanDraft[]>({ meta: MEMORY_ONLY_QUERY_META, queryFn: skipToken, queryKey: PLAN_DRAFTS_QUERY_KEY }).data ??
    []
  )
}

export function savePlanDraft(queryClient: QueryClient, draft: PlanDraft): void {
  queryClient.setQueryData<PlanDraft[]>(PLAN_DRAFTS_QUERY_KEY, (drafts = []) => [...omitDraft(drafts, draft), draft])
}

export function removePlanDraft(queryClient: QueryClient, planKey: DayPlanKey): void {
  queryClient.setQueryData<PlanDraft[]>(PLAN_DRAFTS_QUERY_KEY, drafts => drafts && omitDraft(drafts, planKey))
}

function omitDraft(drafts: PlanDraft[], { date, lakeId }: DayPlanKey): PlanDraft[] {
  return drafts.filter(draft => draft.date !== date || draft.lakeId !== lakeId)
}

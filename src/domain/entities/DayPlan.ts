import type { ApiSchemas } from '@/types/api'
import orderBy from 'lodash/orderBy'
import partition from 'lodash/partition'
import { z } from 'zod'
import { findWindowsInHours } from './Fishing'
import { findRemainingCautions, listRemainingHours } from './Forecast'
import { getCurrentLocalTime, getLocalDate, hasTimePassed, type LocalTimeRange } from './LocalTime'
import { buildNoteSchema } from './Note'

export type DayOutlook = ApiSchemas['DayOutlook']

export type BestWindow = ApiSchemas['BestWindow']

export type DayPlan = ApiSchemas['DayPlan']

/** A user has at most one plan for each lake and date. */
export type DayPlanKey = Pick<DayPlan, 'date' | 'lakeId'>

/** Notes that are typed but not saved. */
export type PlanDraft = DayPlanKey & { lakeName: string; notes: string }

export type DayPlanComparison = ApiSchemas['DayPlanComparison']

export const MAX_PLAN_NOTES_LENGTH = 1000

export const planFormSchema = z.object({ notes: buildNoteSchema(MAX_PLAN_NOTES_LENGTH) })

export type PlanFormValues = z.infer<typeof planFormSchema>

export function isSamePlan(first: DayPlanKey, second: DayPlanKey): boolean {
  return first.date === second.date && first.lakeId === second.lakeId
}

/** The dates that `outlook` offers, without those that have ended at the lake since it was cached. */
export function listSelectableDates({ end, selectableDates }: DayOutlook, now: Date): string[] {
  const currentDate = getLocalDate(getCurrentLocalTime(end, now))

  return selectableDates.filter(date => date >= currentDate)
}

/** Drops the hours, fishing windows and cautions that have ended. Returns null when no hour is left. */
export function getRemainingDayOutlook(outlook: DayOutlook, now: Date): DayOutlook | null {
  const hours = listRemainingHours(outlook.hours, now)
  if (hours.length === 0) {
    return null
  }

  return {
    ...outlook,
    cautions: findRemainingCautions(outlook.cautions, now),
    fishingWindows: outlook.fishingWindows && findWindowsInHours(outlook.fishingWindows, hours),
    hours
  }
}

/** Null if no hour qualified when the plan was saved. */
export function getSavedWindow({ bestWindowEnd: end, bestWindowStart: start }: DayPlan): LocalTimeRange | null {
  return start && end ? { end, start } : null
}

export function isPlanPast(plan: DayPlan, now: Date): boolean {
  return hasTimePassed(plan.dayEnd, now)
}

/** The plan's comparison without the cautions that have ended. A cached plan loses it when its day ends. */
export function getRemainingComparison(plan: DayPlan, now: Date): DayPlanComparison | null {
  return plan.comparison && !isPlanPast(plan, now)
    ? { ...plan.comparison, cautions: findRemainingCautions(plan.comparison.cautions, now) }
    : null
}

/** Whether hours of the saved window are no longer in the best one. */
export function hasWindowLostHours({ change }: DayPlanComparison): boolean {
  return change === 'shortened' || change === 'moved' || change === 'disappeared'
}

/** Upcoming plans, earliest first, then past plans, latest first. */
export function sortPlans(plans: DayPlan[], now: Date): DayPlan[] {
  const [pastPlans, upcomingPlans] = partition(plans, plan => isPlanPast(plan, now))

  return [...orderBy(upcomingPlans, 'date'), ...orderBy(pastPlans, 'date', 'desc')]
}

import {
  getRemainingComparison,
  getSavedWindow,
  type BestWindow,
  type DayPlan,
  type DayPlanComparison
} from '@domain/entities/DayPlan'
import { hasTimePassed, type LocalTimeRange } from '@domain/entities/LocalTime'
import compact from 'lodash/compact'
import { formatCalendarDate, formatDateTime, formatRemainingTimeRange, formatTimeRange } from './formatLocalTime'
import { formatCaution } from './formatWeather'

export const WINDOW_CHANGE_TITLES: Record<Exclude<DayPlanComparison['change'], 'unchanged'>, string> = {
  appeared: 'A best window has opened',
  disappeared: 'Your best window has closed',
  extended: 'Your best window is now longer',
  moved: 'Your best window has moved',
  shortened: 'Your best window is now shorter'
}

export function formatBestWindow(bestWindow: BestWindow | null, now: Date): { detail: string; headline: string } {
  if (!bestWindow) {
    return { detail: 'No hour is forecast to be both calm and dry.', headline: 'None this day' }
  }
  if (hasTimePassed(bestWindow.end, now)) {
    return { detail: `It was ${formatTimeRange(bestWindow)}.`, headline: 'Already over' }
  }

  return { detail: formatDaylightPart(bestWindow, now), headline: formatRemainingTimeRange(bestWindow, now) }
}

export function formatPlanWindow(range: LocalTimeRange | null): string {
  return range ? formatTimeRange(range) : 'No calm, dry hours'
}

/** Gives the window of the latest forecast where the plan has one, and otherwise labels the window as the saved one. */
export function formatPlanShareText(plan: DayPlan, now: Date): string {
  const comparison = getRemainingComparison(plan, now)
  const forecastLines = comparison
    ? [
        ...comparison.cautions.map(caution => `Caution: ${formatCaution(caution, now)}`),
        `Best window: ${formatPlanWindow(comparison.currentBestWindow)}`,
        `Forecast from ${formatDateTime(comparison.fetchedAt)}`
      ]
    : [`Best window when saved: ${formatPlanWindow(getSavedWindow(plan))}`]

  return compact([
    `${plan.lakeName}, ${formatCalendarDate(plan.date)}`,
    ...forecastLines,
    plan.notes && `Notes: ${plan.notes}`,
    'Times are local to the lake. Check official sources before you go. Planned with Covewatch.'
  ]).join('\n')
}

function formatDaylightPart({ daylight, end, start }: BestWindow, now: Date): string {
  if (!daylight || hasTimePassed(daylight.end, now)) {
    return 'All of it after dark'
  }

  return daylight.start.utc === start.utc && daylight.end.utc === end.utc
    ? 'All of it in daylight'
    : `In daylight: ${formatRemainingTimeRange(daylight, now)}`
}

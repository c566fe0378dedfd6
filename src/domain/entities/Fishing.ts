import type { ApiSchemas } from '@/types/api'
import { BASIC_HOUR_COUNT, listRemainingHours } from './Forecast'
import { getLocalDate, getTimestampMs, type LocalTime } from './LocalTime'

export type LakeFishing = ApiSchemas['LakeFishing']

export type FishingGuide = ApiSchemas['FishingGuide']

export type FishingOutlook = ApiSchemas['FishingOutlook']

export type FishingHour = ApiSchemas['FishingHour']

export type FishingFactor = FishingHour['factors'][number]

export type FishingRating = ApiSchemas['FishingRating']

export type FishingWindow = ApiSchemas['FishingWindow']

export type FishingZone = ApiSchemas['FishingZone']

/** An outlook without its past. It has at least one hour. */
export type RemainingFishingOutlook = FishingOutlook & { hours: [FishingHour, ...FishingHour[]] }

export const MAX_FISHING_SCORE = 100

/** Drops the hours and windows that have ended, and those after 24 hours unless `isPro`. Null when no hour is left. */
export function getRemainingFishingOutlook(
  outlook: FishingOutlook,
  now: Date,
  isPro: boolean
): RemainingFishingOutlook | null {
  const hours = listRemainingHours(outlook.hours, now).slice(0, isPro ? undefined : BASIC_HOUR_COUNT)
  const [firstHour, ...laterHours] = hours

  return firstHour
    ? { ...outlook, hours: [firstHour, ...laterHours], windows: findWindowsInHours(outlook.windows, hours) }
    : null
}

export function findWindowsInHours(windows: FishingWindow[], hours: { start: LocalTime }[]): FishingWindow[] {
  const hourStartsMs = hours.map(hour => getTimestampMs(hour.start))

  return windows.filter(({ end, start }) => {
    const [startMs, endMs] = [getTimestampMs(start), getTimestampMs(end)]

    return hourStartsMs.some(hourStartMs => startMs <= hourStartMs && hourStartMs < endMs)
  })
}

/** The hours of the lake-local `date`. The current date runs for 24 hours, so that an evening includes the next dawn. */
export function listChartHours(hours: FishingHour[], date: string): FishingHour[] {
  return hours[0] && date === getLocalDate(hours[0].start)
    ? hours.slice(0, BASIC_HOUR_COUNT)
    : hours.filter(hour => getLocalDate(hour.start) === date)
}

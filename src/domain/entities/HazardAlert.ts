import type { ApiSchemas } from '@/types/api'
import round from 'lodash/round'
import { z } from 'zod'
import type { LocationFix } from './LocationFix'
import { getDistanceMeters } from './Position'

export type AlertSettings = ApiSchemas['AlertSettings']

type TimedPosition = Pick<LocationFix, 'position' | 'timestampMs'>

// About 100 m. The rounded position is still within the 200 m from the shore that the server accepts.
export const ALERT_POSITION_DECIMAL_COUNT = 3

const MAX_UNSENT_DISTANCE_METERS = 500
const MAX_UNSENT_DURATION_MS = 15 * 60_000

const alertDataSchema = z.object({ hazardId: z.guid() })

/** Whether the server should get `fix`, given the last one that it received. */
export function isAlertPositionDue(fix: TimedPosition, sentFix: TimedPosition | null): boolean {
  return (
    sentFix === null ||
    fix.timestampMs - sentFix.timestampMs > MAX_UNSENT_DURATION_MS ||
    getDistanceMeters(sentFix.position, fix.position) > MAX_UNSENT_DISTANCE_METERS
  )
}

export function buildAlertPosition({ position, timestampMs }: TimedPosition): ApiSchemas['AlertPositionUpdate'] {
  return {
    lat: round(position.lat, ALERT_POSITION_DECIMAL_COUNT),
    lng: round(position.lng, ALERT_POSITION_DECIMAL_COUNT),
    observedAt: new Date(timestampMs).toISOString()
  }
}

/** Undefined when `data` is not that of a hazard alert. */
export function parseAlertHazardId(data: unknown): string | undefined {
  return alertDataSchema.safeParse(data).data?.hazardId
}

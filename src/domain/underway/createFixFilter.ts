import type { LocationFix } from '@domain/entities/LocationFix'

const MAX_FIX_AGE_MS = 2000
const MAX_DELIVERY_JITTER_MS = 500

/** `delayMs` is the time of arrival minus `timestampMs`: the fix's age plus the offset of the phone's clock. */
type Delivery = { delayMs: number; timestampMs: number }

/**
 * Returns a function that takes each fix on arrival and returns whether it is current. The system can deliver its
 * cached fix, or an earlier one again, without having a signal.
 */
export function createFixFilter(now: () => Date): (fix: LocationFix) => boolean {
  let clockOffsetMs = 0
  let acceptedTimestampMs = -Infinity
  let previousDelivery: Delivery | null = null

  return ({ timestampMs }) => {
    const delivery = { delayMs: now().getTime() - timestampMs, timestampMs }
    const isLive = previousDelivery !== null && areDeliveriesLive(previousDelivery, delivery)
    const isRecent = timestampMs > acceptedTimestampMs && Math.abs(delivery.delayMs - clockOffsetMs) <= MAX_FIX_AGE_MS
    previousDelivery = delivery
    if (!isLive && !isRecent) {
      return false
    }

    if (isLive) {
      clockOffsetMs = delivery.delayMs
    }
    acceptedTimestampMs = timestampMs

    return true
  }
}

/** Only a running receiver delivers fixes as far apart as their timestamps, and it does so at any clock offset. */
function areDeliveriesLive(first: Delivery, second: Delivery): boolean {
  const intervalMs = second.timestampMs - first.timestampMs

  return Math.abs(second.delayMs - first.delayMs) < Math.min(intervalMs / 2, MAX_DELIVERY_JITTER_MS)
}

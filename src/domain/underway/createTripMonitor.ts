import type { HazardIndex } from '@domain/entities/HazardIndex'
import type { LocationFix } from '@domain/entities/LocationFix'
import { createFixFilter } from './createFixFilter'
import type { MarkedHazard } from './MarkedHazard'
import { updateTrack, type Announcement, type Track } from './Track'

const SIGNAL_TIMEOUT_MS = 5000

export type TripState = {
  isSignalLost: boolean
  /** Outlives the signal, so its warning and speed can be out of date. */
  lastTrack: Track | null
  /** Null unless fixes are arriving. */
  track: Track | null
}

export type TripEvent = { kind: 'signalAcquired' | 'signalLost' } | (Announcement & { kind: 'warning' })

type TripMonitorDependencies = {
  getHazardIndex: () => HazardIndex
  listMarks: () => MarkedHazard[]
  now: () => Date
  /** Calls `listener` with each new fix. Returns a function that unsubscribes. */
  subscribeToFixes: (listener: (fix: LocationFix) => void) => () => void
}

type TripListeners = { onChange: (state: TripState) => void; onEvent: (event: TripEvent) => void }

/** `startMonitoring` returns a function that pauses the trip; the next call resumes it. */
type TripMonitor = { startMonitoring: (listeners: TripListeners) => () => void }

export const INITIAL_TRIP_STATE: TripState = { isSignalLost: false, lastTrack: null, track: null }

/** Applies the warning rule to each fix, and detects when fixes stop. */
export function createTripMonitor({
  getHazardIndex,
  listMarks,
  now,
  subscribeToFixes
}: TripMonitorDependencies): TripMonitor {
  const acceptFix = createFixFilter(now)
  let lastTrack: Track | null = null

  function startMonitoring({ onChange, onEvent }: TripListeners): () => void {
    let hasSignal = false
    let timeoutId = setTimeout(handleTimeout, SIGNAL_TIMEOUT_MS)

    function handleTimeout(): void {
      hasSignal = false
      onChange({ isSignalLost: true, lastTrack, track: null })
      onEvent({ kind: 'signalLost' })
    }

    function handleFix(fix: LocationFix): void {
      if (!acceptFix(fix)) {
        return
      }

      clearTimeout(timeoutId)
      timeoutId = setTimeout(handleTimeout, SIGNAL_TIMEOUT_MS)
      const track = updateTrack(lastTrack, fix, getHazardIndex(), listMarks())
      lastTrack = track
      onChange({ isSignalLost: false, lastTrack, track })
      if (!hasSignal) {
        hasSignal = true
        onEvent({ kind: 'signalAcquired' })
      }
      if (track.announcement) {
        onEvent({ ...track.announcement, kind: 'warning' })
      }
    }

    const unsubscribe = subscribeToFixes(handleFix)

    return () => {
      unsubscribe()
      clearTimeout(timeoutId)
      onChange({ isSignalLost: false, lastTrack, track: null })
    }
  }

  return { startMonitoring }
}

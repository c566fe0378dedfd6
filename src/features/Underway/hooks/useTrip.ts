import {
  createTripMonitor,
  INITIAL_TRIP_STATE,
  type TripEvent,
  type TripState
} from '@domain/underway/createTripMonitor'
import { formatSpokenWarning } from '@domain/underway/formatUnderway'
import { buildMarkedHazard } from '@domain/underway/MarkedHazard'
import { useDependencies } from '@hooks/useDependencies'
import { useIsForeground } from '@hooks/useIsForeground'
import { useSetting } from '@hooks/useSetting'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { usePauseNotice } from './usePauseNotice'
import type { Voice } from './useVoice'

/** Runs a trip for as long as it is mounted, and gives each of its events speech and a haptic. */
export function useTrip(speakMessage: Voice['speakMessage']): TripState {
  const { errorReporter, hazardDraftRepository, hazardIndexStore, locationStore, mapStore, now } = useDependencies()
  const distanceUnit = useSetting('distanceUnit')
  const isForeground = useIsForeground()
  const [trip, setTrip] = useState(INITIAL_TRIP_STATE)
  const hasAnnouncedStartRef = useRef(false)
  const [monitor] = useState(() =>
    createTripMonitor({
      getHazardIndex: hazardIndexStore.getState,
      // A mark is a danger to this boat whichever account made it.
      listMarks: () =>
        hazardDraftRepository
          .listDrafts()
          .filter(draft => draft.isMarked)
          .map(buildMarkedHazard),
      now,
      subscribeToFixes: listener =>
        locationStore.subscribe(({ fix, permission }, previousState) => {
          if (fix && fix !== previousState.fix && permission === 'granted') {
            listener(fix)
          }
        })
    })
  )

  const announceEvent = useEffectEvent((event: TripEvent) => {
    if (event.kind === 'warning') {
      speakMessage(formatSpokenWarning(event.warning, distanceUnit), { isUrgent: event.isUrgent })
      notificationAsync(NotificationFeedbackType.Error).catch(errorReporter.captureError)
    } else if (event.kind === 'signalLost') {
      speakMessage('No GPS signal. Hazard warnings are off.')
      notificationAsync(NotificationFeedbackType.Warning).catch(errorReporter.captureError)
    } else {
      const message = hasAnnouncedStartRef.current ? 'Hazard warnings on.' : 'Hazard warnings on. Keep the app open.'
      hasAnnouncedStartRef.current = true
      speakMessage(message, { isUrgent: true })
    }
  })
  usePauseNotice(speakMessage)

  useEffect(() => {
    locationStore.setState({ isUnderway: true })
    mapStore.setState({ focus: { kind: 'user' }, isFollowingUser: true })

    return () => locationStore.setState({ isUnderway: false })
  }, [locationStore, mapStore])

  useEffect(() => {
    if (!isForeground) {
      return undefined
    }

    return monitor.startMonitoring({ onChange: setTrip, onEvent: event => announceEvent(event) })
  }, [isForeground, monitor])

  return trip
}

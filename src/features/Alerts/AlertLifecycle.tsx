import { parseAlertHazardId } from '@domain/entities/HazardAlert'
import { useDependencies } from '@hooks/useDependencies'
import { useSetting } from '@hooks/useSetting'
import { router } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useAlertPosition } from './useAlertPosition'
import { useAreAlertsActive, useDeviceRegistration } from './useAlertSettings'

/** Opens the hazard of a tapped alert, and keeps the server informed while alerts are active. It draws nothing. */
export function AlertLifecycle(): ReactNode {
  const { locationStore, pushNotifications } = useDependencies()
  const isOnboarded = useSetting('onboardingStep') === 'done'
  const isUnderway = useStore(locationStore, state => state.isUnderway)

  // Nothing may cover Underway's warning card. The latest tap during a trip is delivered when the trip ends.
  useEffect(() => pushNotifications.setMuted(isUnderway), [isUnderway, pushNotifications])
  useEffect(
    () => (isOnboarded && !isUnderway ? pushNotifications.subscribeToTaps(openAlertHazard) : undefined),
    [isOnboarded, isUnderway, pushNotifications]
  )

  return useAreAlertsActive() && <ActiveAlerts />
}

function ActiveAlerts(): null {
  const { errorReporter, pushNotifications, sessionRepository } = useDependencies()
  useDeviceRegistration()
  useAlertPosition()

  // The server deletes the token with the session, but a sign-out without a signal never reaches it.
  useEffect(
    () =>
      sessionRepository.subscribe(({ user }) => {
        if (!user) {
          pushNotifications.deleteDeviceToken().catch(errorReporter.captureError)
        }
      }),
    [errorReporter, pushNotifications, sessionRepository]
  )

  return null
}

function openAlertHazard(data: unknown): void {
  const hazardId = parseAlertHazardId(data)
  if (hazardId) {
    router.navigate(`/hazards/${hazardId}`)
  }
}

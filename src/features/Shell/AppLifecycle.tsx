import { AlertLifecycle } from '@features/Alerts/AlertLifecycle'
import { useCatchSync } from '@features/Catches/hooks/useCatchSync'
import { useLakeSync } from '@features/Lakes/hooks/useLakeSync'
import { useLakeTracking } from '@features/Lakes/hooks/useLakeTracking'
import { usePackCleanup } from '@features/OfflineLakes/usePackCleanup'
import { useSessionRefresh } from '@features/SignIn/useSessionRefresh'
import { useSubscriptionRefresh } from '@features/Subscription/hooks/useSubscriptionRefresh'
import { useQueueScheduler } from '@features/Uploads/useQueueScheduler'
import { useIsForeground } from '@hooks/useIsForeground'
import { useIsOnline } from '@hooks/useIsOnline'
import { useSpecies } from '@hooks/useSpecies'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { useLocationWatcher } from './useLocationWatcher'

/** Runs the work that continues on every screen. It draws nothing, so its updates re-render no screen. */
export function AppLifecycle(): ReactNode {
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()

  useEffect(() => focusManager.setFocused(isForeground), [isForeground])
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline])
  useLocationWatcher()
  useLakeTracking()
  useLakeSync()
  usePackCleanup()
  useQueueScheduler()
  useSessionRefresh()
  useSubscriptionRefresh()
  // The log and the species suggestions must be on the phone before the signal is lost.
  useCatchSync()
  useSpecies()

  return <AlertLifecycle />
}

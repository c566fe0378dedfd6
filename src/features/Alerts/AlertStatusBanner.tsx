import { Banner } from '@components/States/Banner'
import type { AlertSettings } from '@domain/entities/HazardAlert'
import { getErrorMessage } from '@domain/entities/RequestError'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useNow } from '@hooks/useNow'
import { useRequestLocation } from '@hooks/useRequestLocation'
import { useToast } from '@hooks/useToast'
import { formatAge } from '@utils/formatAge'
import BellOff from 'lucide-react-native/icons/bell-off'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import LocateOff from 'lucide-react-native/icons/locate-off'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useDeviceRegistration, useNotificationPermission } from './useAlertSettings'

type AlertStatusBannerProps = { onRequestPermission: () => void; settings: AlertSettings }

/** Names the first thing that keeps alerts from reaching this phone, or else the position that they are for. */
export function AlertStatusBanner({ onRequestPermission, settings }: AlertStatusBannerProps): ReactNode {
  const { locationStore, openAppSettings } = useDependencies()
  const { showError } = useToast()
  const isOnline = useIsOnline()
  const permission = useNotificationPermission()
  const registration = useDeviceRegistration()
  const locationPermission = useStore(locationStore, state => state.permission)
  const requestLocation = useRequestLocation()
  const settingsAction = { label: 'Open Settings', onPress: () => openAppSettings().catch(showError) }

  if (permission === 'denied' || (settings.isEnabled && permission === 'undetermined')) {
    return (
      <Banner
        action={permission === 'denied' ? settingsAction : { label: 'Allow', onPress: onRequestPermission }}
        description="Turn them on to get alerts."
        icon={BellOff}
        title="Notifications are off"
        tone={settings.isEnabled ? 'warning' : 'info'}
      />
    )
  }
  if (!isOnline) {
    return (
      <Banner
        description="Alerts can’t arrive, or be turned on or off."
        icon={CloudOff}
        title="No signal"
        tone={settings.isEnabled ? 'warning' : 'info'}
      />
    )
  }
  if (!settings.isEnabled) {
    return null
  }
  if (registration.error) {
    return (
      <Banner
        action={{ label: 'Retry', onPress: registration.refetch }}
        description={getErrorMessage(registration.error)}
        icon={BellOff}
        title="Alerts may not reach this phone"
        tone="warning"
      />
    )
  }
  if (locationPermission === 'denied' || locationPermission === 'undetermined') {
    const allowAction = { label: 'Allow', onPress: () => requestLocation().catch(showError) }

    return (
      <Banner
        action={locationPermission === 'denied' ? settingsAction : allowAction}
        description="Turn it on to get alerts."
        icon={LocateOff}
        title="Location is off"
        tone="warning"
      />
    )
  }

  return registration.isSuccess && <PositionBanner observedAt={settings.positionObservedAt} />
}

type PositionBannerProps = { observedAt: string | null }

function PositionBanner({ observedAt }: PositionBannerProps): ReactNode {
  const now = useNow()

  return observedAt ? (
    <Banner
      description={`Position updated ${formatAge(observedAt, now)}`}
      icon={LocateFixed}
      title="Watching your last spot on the water"
      tone="success"
    />
  ) : (
    <Banner
      description="Alerts start once you open Covewatch on a lake."
      icon={Waves}
      title="Waiting for you to get on the water"
      tone="info"
    />
  )
}

import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'
import { useRequestLocation } from './useRequestLocation'
import { useToast } from './useToast'

type LocationAccess = {
  enableAction: { label: string; onPress: () => void }
  isLocationApproximate: boolean
  isLocationOff: boolean
}

/** Whether location is approximate, denied or switched off, and the button that turns it on. */
export function useLocationAccess(): LocationAccess {
  const { locationStore, openAppSettings } = useDependencies()
  const requestLocation = useRequestLocation()
  const { showError } = useToast()
  const permission = useStore(locationStore, state => state.permission)
  const isUnavailable = useStore(locationStore, state => state.isUnavailable)

  return {
    enableAction:
      permission === 'undetermined'
        ? { label: 'Allow location', onPress: () => requestLocation().catch(showError) }
        : { label: 'Open Settings', onPress: () => openAppSettings().catch(showError) },
    isLocationApproximate: permission === 'approximate',
    isLocationOff: isUnavailable || permission === 'denied' || permission === 'undetermined'
  }
}

import { IconButton } from '@components/Buttons/IconButton'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { canReadLocation } from '@domain/services/LocationProvider'
import { useDependencies } from '@hooks/useDependencies'
import { useRequestLocation } from '@hooks/useRequestLocation'
import { useToast } from '@hooks/useToast'
import Locate from 'lucide-react-native/icons/locate'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'

export function LocateButton(): ReactNode {
  const { locationStore, mapStore, openAppSettings } = useDependencies()
  const requestLocation = useRequestLocation()
  const { showError, showFailure } = useToast()
  const hasFix = useStore(locationStore, state => state.fix !== null)
  const isFollowing = useStore(mapStore, state => state.isFollowingUser) && hasFix
  const [isHelpOpen, setIsHelpOpen] = useState(false)

  async function locateUser(): Promise<void> {
    const isGranted = canReadLocation(locationStore.getState().permission)
    if (isGranted ? locationStore.getState().isUnavailable : !(await requestLocation())) {
      setIsHelpOpen(true)

      return
    }

    mapStore.setState({ focus: { kind: 'user' }, isFollowingUser: true })
    if (isGranted && !hasFix) {
      showFailure('No GPS signal yet. The map will move when there is one.')
    }
  }

  function openSettings(): void {
    setIsHelpOpen(false)
    openAppSettings().catch(showError)
  }

  return (
    <>
      <IconButton
        color={isFollowing ? 'primary' : 'text'}
        icon={isFollowing ? LocateFixed : Locate}
        isFloating
        label="Show my position"
        onPress={() => locateUser().catch(showError)}
      />
      {isHelpOpen && (
        <ConfirmSheet
          cancelLabel="Not now"
          confirmLabel="Open Settings"
          confirmVariant="primary"
          message="To see where you are on the lake, turn on location and allow Covewatch to use it."
          onCancel={() => setIsHelpOpen(false)}
          onConfirm={openSettings}
          title="Location is off"
        />
      )}
    </>
  )
}

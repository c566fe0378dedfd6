import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { Banner } from '@components/States/Banner'
import type { LocationFix } from '@domain/entities/LocationFix'
import { formatFixShareText } from '@domain/formatting/formatFix'
import { useDependencies } from '@hooks/useDependencies'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useLocationFix } from '@hooks/useLocationFix'
import { useSetting } from '@hooks/useSetting'
import { useUserPlacement } from '@hooks/useUserPlacement'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Locate from 'lucide-react-native/icons/locate'
import LocateOff from 'lucide-react-native/icons/locate-off'
import Phone from 'lucide-react-native/icons/phone'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactNode } from 'react'
import { Linking } from 'react-native'
import { PositionReadout } from './PositionReadout'

const EMERGENCY_NUMBER = '911'

type HelpSheetProps = { onClose: () => void }

/** What to tell a rescuer, from data on the phone. */
export function HelpSheet({ onClose }: HelpSheetProps): ReactNode {
  const { errorReporter, now, shareText } = useDependencies()
  const distanceUnit = useSetting('distanceUnit')
  const { fix } = useLocationFix()
  const { enableAction, isLocationOff } = useLocationAccess()
  const placement = useUserPlacement()
  // Shown in the sheet, which would cover a toast.
  const [failureMessage, setFailureMessage] = useState<string>()
  const lake = placement.status === 'water' ? placement.lake : undefined

  function callEmergencyNumber(): void {
    setFailureMessage(undefined)
    // This also rejects when the user cancels iOS's call prompt, so it is not reported as an error.
    Linking.openURL(`tel:${EMERGENCY_NUMBER}`).catch(() =>
      setFailureMessage(`The call didn’t start. Try again, or dial ${EMERGENCY_NUMBER} from any phone.`)
    )
  }

  function sharePosition(sharedFix: LocationFix): void {
    setFailureMessage(undefined)
    shareText(formatFixShareText(sharedFix, lake, now(), distanceUnit)).catch((error: unknown) => {
      errorReporter.captureError(error)
      setFailureMessage('Sharing didn’t work. Read out or type the position above.')
    })
  }

  return (
    <ModalSheet onClose={onClose} title="Get help">
      {isLocationOff && <Banner action={enableAction} icon={LocateOff} title="Location is off" tone="warning" />}
      {!isLocationOff && !fix && (
        <Banner description="You can call without it." icon={Locate} title="Finding your position…" tone="info" />
      )}
      {fix && <PositionReadout fix={fix} lake={lake} />}
      {failureMessage && <Banner icon={CircleAlert} title={failureMessage} tone="danger" />}
      <Button icon={Phone} label={`Call ${EMERGENCY_NUMBER}`} onPress={callEmergencyNumber} variant="danger" />
      {fix && <Button icon={Share} label="Share position" onPress={() => sharePosition(fix)} variant="secondary" />}
      <AppText color="textMuted" isCentered variant="caption">
        No bars? Try {EMERGENCY_NUMBER} anyway: it can use another carrier. On a marine radio, use channel 16.
      </AppText>
    </ModalSheet>
  )
}

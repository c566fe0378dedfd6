import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { FLOATING_SHADOW, SPACING } from '@constants/theme'
import type { UnderwayStatus } from '@domain/underway/UnderwayStatus'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import Binoculars from 'lucide-react-native/icons/binoculars'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Locate from 'lucide-react-native/icons/locate'
import LocateOff from 'lucide-react-native/icons/locate-off'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export const STATUS_MESSAGES: Record<UnderwayStatus, { description: string; icon: LucideIcon; title: string }> = {
  acquiringSignal: {
    description: 'Warnings start with a GPS fix.',
    icon: Locate,
    title: 'Finding your position…'
  },
  active: {
    description: 'Warns only of reported hazards, and only while the app is open.',
    icon: Binoculars,
    title: 'Keep a lookout'
  },
  hazardsMissing: {
    description: 'You may get no warnings until they load, which needs a signal.',
    icon: CloudOff,
    title: 'Hazards not loaded'
  },
  locationApproximate: {
    description: 'Covewatch can’t warn you until you turn it on in Settings.',
    icon: LocateOff,
    title: 'Precise location is off'
  },
  locationOff: {
    description: 'Covewatch can’t warn you without your position.',
    icon: LocateOff,
    title: 'Location is off'
  },
  noLake: {
    description: 'Covewatch has no hazard reports for this spot.',
    icon: MapPinOff,
    title: 'No mapped lake here'
  },
  signalLost: {
    description: 'Hazard warnings are off until it’s back. Slow down.',
    icon: LocateOff,
    title: 'No GPS signal'
  },
  weakSignal: { description: 'Warnings can be late, wrong or missing.', icon: Locate, title: 'Weak GPS signal' }
}

type StatusCardProps = { status: UnderwayStatus }

/** Takes the place of the warning card. It is never green, because no warning does not mean no hazard. */
export function StatusCard({ status }: StatusCardProps): ReactNode {
  const { colors } = useTheme()
  const { enableAction } = useLocationAccess()
  const isNarrow = useIsNarrowWindow()
  const { description, icon: Icon, title } = STATUS_MESSAGES[status]
  const isFault = status !== 'active' && status !== 'acquiringSignal'

  return (
    <Card style={[styles.card, isFault && { backgroundColor: colors.warningTint }]}>
      <Row leading={<Icon color={isFault ? colors.warning : colors.primary} size={32} />} style={styles.row}>
        <View accessible role="status">
          <AppText color={isFault ? 'warning' : 'text'} isCompact variant="heading">
            {title}
          </AppText>
          <AppText color={isFault ? 'warning' : 'textMuted'} isCompact variant={isNarrow ? 'caption' : 'body'}>
            {description}
          </AppText>
        </View>
      </Row>
      {(status === 'locationOff' || status === 'locationApproximate') && <Button {...enableAction} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { boxShadow: FLOATING_SHADOW, paddingVertical: SPACING.md },
  row: { gap: SPACING.lg }
})

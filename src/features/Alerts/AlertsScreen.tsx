import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ListSection } from '@components/Lists/ListSection'
import { CardSkeleton } from '@components/States/CardSkeleton'
import { EmptyState } from '@components/States/EmptyState'
import { ErrorState } from '@components/States/ErrorState'
import { SPACING } from '@constants/theme'
import type { AlertSettings } from '@domain/entities/HazardAlert'
import { NEARBY_RADIUS_METERS } from '@domain/entities/HazardIndex'
import { formatDistance } from '@domain/formatting/formatDistance'
import { LayerToggle } from '@features/Map/Layers/LayerToggle'
import { useCapabilities } from '@hooks/useCapabilities'
import { useHasSession } from '@hooks/useSession'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import { useToast } from '@hooks/useToast'
import { router } from 'expo-router'
import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Binoculars from 'lucide-react-native/icons/binoculars'
import Clock from 'lucide-react-native/icons/clock'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AlertRadiusArtwork } from './AlertRadiusArtwork'
import { AlertStatusBanner } from './AlertStatusBanner'
import { useAlertOptIn, useAlertSettings } from './useAlertSettings'

const FACTS = [
  { Icon: Clock, text: 'Tap one to see the hazard.', title: 'At most 5 alerts a day' },
  {
    Icon: Lock,
    text: 'It’s sent only while Covewatch is open on a lake. We keep the latest one for 7 days, or until you turn alerts off.',
    title: 'Your position stays private'
  },
  { Icon: Binoculars, text: 'Alerts need a signal, and cover only new reports.', title: 'Keep a proper lookout' }
]

export function AlertsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Hazard alerts" />
      <ScrollBody>
        <AlertsContent />
      </ScrollBody>
    </Screen>
  )
}

function AlertsContent(): ReactNode {
  const hasSession = useHasSession()
  const isConfigured = useCapabilities().data?.push !== false
  const { data: settings, error, refetch } = useAlertSettings()

  // A user who opted in earlier must still be able to opt out, which erases their position.
  if (!isConfigured && !settings?.isEnabled) {
    return (
      <EmptyState
        action={{ label: 'Open the map', onPress: () => router.dismissTo('/') }}
        description="New reports still appear on the map as they come in."
        icon={BellOff}
        title="Alerts aren’t available yet"
      />
    )
  }
  if (!hasSession) {
    return (
      <EmptyState
        action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
        description="Get a notification when a boater reports a hazard near you. It’s free."
        icon={BellRing}
        title="Sign in for hazard alerts"
      />
    )
  }
  if (!settings) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <CardSkeleton bodyHeights={[140, 160]} />
  }

  return <AlertControls settings={settings} />
}

type AlertControlsProps = { settings: AlertSettings }

function AlertControls({ settings }: AlertControlsProps): ReactNode {
  const { colors } = useTheme()
  const { showError } = useToast()
  const radiusText = formatDistance(NEARBY_RADIUS_METERS, useSetting('distanceUnit'))
  const optIn = useAlertOptIn()

  function setEnabled(isEnabled: boolean): void {
    if (!optIn.isPending) {
      optIn.mutate(isEnabled, { onError: showError })
    }
  }

  return (
    <>
      <Card>
        <AlertRadiusArtwork />
        <LayerToggle
          description={`Within ${radiusText} of your last position on a lake`}
          icon={BellRing}
          isOn={optIn.isPending ? optIn.variables : settings.isEnabled}
          label="Alert me to new hazards"
          onToggle={() => setEnabled(!settings.isEnabled)}
        />
      </Card>
      <AlertStatusBanner onRequestPermission={() => setEnabled(true)} settings={settings} />
      <ListSection title="How it works">
        {FACTS.map(({ Icon, text, title }) => (
          <Row key={title} leading={<Icon color={colors.textMuted} size={22} />} style={styles.fact}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="textMuted" variant="caption">
              {text}
            </AppText>
          </Row>
        ))}
      </ListSection>
    </>
  )
}

const styles = StyleSheet.create({
  fact: { paddingVertical: SPACING.md }
})

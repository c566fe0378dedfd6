import { Button } from '@components/Buttons/Button'
import { useDependencies } from '@hooks/useDependencies'
import { useRequestLocation } from '@hooks/useRequestLocation'
import { useToast } from '@hooks/useToast'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Lock from 'lucide-react-native/icons/lock'
import Radar from 'lucide-react-native/icons/radar'
import type { ReactNode } from 'react'
import { OnboardingPage, type OnboardingPoint } from './OnboardingPage'

const POINTS: OnboardingPoint[] = [
  { icon: Radar, markdown: '### Nearest hazards first\nWith the distance and direction to each.' },
  { icon: LocateFixed, markdown: '### Pins in the right spot\nA report starts at your GPS position.' },
  { icon: Lock, markdown: '### Only while the app is open\nOther boaters never see where you are.' }
]

export function LocationStep(): ReactNode {
  const { settingsStore } = useDependencies()
  const requestLocation = useRequestLocation()
  const { showError } = useToast()

  async function enableLocation(): Promise<void> {
    const isGranted = await requestLocation()
    settingsStore.setState({ onboardingStep: isGranted ? 'done' : 'lake' })
  }

  return (
    <OnboardingPage
      description="Your location puts you on the map."
      footer={
        <>
          <Button label="Use my location" onPress={() => enableLocation().catch(showError)} />
          <Button
            label="Choose a lake instead"
            onPress={() => settingsStore.setState({ onboardingStep: 'lake' })}
            variant="plain"
          />
        </>
      }
      points={POINTS}
      title={'See what’s around your\u00A0boat'}
    />
  )
}

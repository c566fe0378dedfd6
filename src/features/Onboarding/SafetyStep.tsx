import { Button } from '@components/Buttons/Button'
import { DocumentLinks } from '@features/Documents/DocumentLinks'
import { useDependencies } from '@hooks/useDependencies'
import Eye from 'lucide-react-native/icons/eye'
import Landmark from 'lucide-react-native/icons/landmark'
import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactNode } from 'react'
import { OnboardingPage, type OnboardingPoint } from './OnboardingPage'

const POINTS: OnboardingPoint[] = [
  { icon: UsersRound, markdown: '### The map is still growing\nNo pin does not mean no hazard.' },
  { icon: Eye, markdown: '### Keep a proper lookout\nSlow down in water you don’t know, and follow local rules.' },
  { icon: Landmark, markdown: '### Check official sources\nFor boating, fishing, weather and water levels.' }
]

export function SafetyStep(): ReactNode {
  const { now, settingsStore } = useDependencies()

  function acceptNotice(): void {
    settingsStore.setState({ acceptedSafetyAt: now().toISOString(), onboardingStep: 'account' })
  }

  return (
    <OnboardingPage
      description="Covewatch is a lake map built by boaters like you. Before you head out:"
      footer={
        <>
          <Button label="I understand" onPress={acceptNotice} />
          <DocumentLinks
            links={[
              { documentName: 'safety', label: 'Read the full notice' },
              { documentName: 'terms', label: 'Terms' },
              { documentName: 'privacy', label: 'Privacy' }
            ]}
          />
        </>
      }
      points={POINTS}
      title={'Know what’s under the\u00A0water'}
    />
  )
}

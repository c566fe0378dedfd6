import { Button } from '@components/Buttons/Button'
import { useDependencies } from '@hooks/useDependencies'
import { router } from 'expo-router'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Fish from 'lucide-react-native/icons/fish'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import type { ReactNode } from 'react'
import { OnboardingPage, type OnboardingPoint } from './OnboardingPage'

const POINTS: OnboardingPoint[] = [
  { icon: MapPinPlus, markdown: '### Report what you find\nStumps, rocks and shallows, even without a signal.' },
  { icon: BadgeCheck, markdown: '### Keep the map true\nConfirm a hazard, or say that it’s gone.' },
  { icon: Fish, markdown: '### Log your catches\nA private log, with Fish ID.' }
]

export function AccountStep(): ReactNode {
  const { settingsStore } = useDependencies()

  return (
    <OnboardingPage
      description="Anyone can look at the map. With a free account, you can add to it."
      footer={
        <>
          <Button label="Sign in with email" onPress={() => router.navigate('/sign-in')} />
          <Button
            label="Continue as a guest"
            onPress={() => settingsStore.setState({ onboardingStep: 'location' })}
            variant="plain"
          />
        </>
      }
      points={POINTS}
      title={'Look out for the next\u00A0boat'}
    />
  )
}

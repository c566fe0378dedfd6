import { Screen } from '@components/Layout/Screen'
import { DARK_THEME } from '@constants/theme'
import { useUser } from '@hooks/useSession'
import { useSetting } from '@hooks/useSetting'
import { ThemeContext } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { AccountStep } from './AccountStep'
import { LakeStep } from './LakeStep'
import { LocationStep } from './LocationStep'
import { SafetyStep } from './SafetyStep'

export function OnboardingScreen(): ReactNode {
  const storedStep = useSetting('onboardingStep')
  const user = useUser()
  const step = storedStep === 'account' && user ? 'location' : storedStep

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen>
        {step === 'safety' && <SafetyStep />}
        {step === 'account' && <AccountStep />}
        {step === 'location' && <LocationStep />}
        {step === 'lake' && <LakeStep />}
      </Screen>
    </ThemeContext>
  )
}

import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { DARK_THEME } from '@constants/theme'
import type { Session } from '@domain/entities/User'
import { startSession } from '@domain/useCases/session/startSession'
import { useBackButton } from '@hooks/useBackButton'
import { useDependencies } from '@hooks/useDependencies'
import { useGoBack } from '@hooks/useGoBack'
import { useUser } from '@hooks/useSession'
import { ThemeContext } from '@hooks/useTheme'
import { useToast } from '@hooks/useToast'
import { useState, type ReactNode } from 'react'
import { CodeStep } from './CodeStep'
import { DisplayNameStep } from './DisplayNameStep'
import { EmailStep } from './EmailStep'

export function SignInScreen(): ReactNode {
  const dependencies = useDependencies()
  const goBack = useGoBack()
  const { showSuccess } = useToast()
  const user = useUser()
  const [email, setEmail] = useState(user?.email ?? '')
  const [step, setStep] = useState<'email' | 'code' | 'displayName'>('email')
  useBackButton(step === 'code', () => setStep('email'))

  function showCodeStep(sentEmail: string): void {
    setEmail(sentEmail)
    setStep('code')
  }

  function finishSignIn(): void {
    showSuccess('You’re signed in')
    goBack()
  }

  function acceptSession(session: Session): void {
    startSession(dependencies, session)
    if (session.user.displayName) {
      finishSignIn()
    } else {
      setStep('displayName')
    }
  }

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen>
        <ScreenHeader isModal />
        {step === 'email' && <EmailStep initialEmail={email} onCodeSent={showCodeStep} />}
        {step === 'code' && (
          <CodeStep email={email} onChangeEmail={() => setStep('email')} onVerified={acceptSession} />
        )}
        {step === 'displayName' && <DisplayNameStep onSaved={finishSignIn} />}
      </Screen>
    </ThemeContext>
  )
}

import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { FieldError } from '@components/Fields/FieldError'
import { startSession } from '@domain/useCases/session/startSession'
import { useDependencies } from '@hooks/useDependencies'
import { useToast } from '@hooks/useToast'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { createDevSession, type TestLogin } from '../createDevSession'
import { DevMenuSection } from './DevMenuSection'

type TestLoginSectionProps = { onSignIn: () => void }

const TEST_LOGINS: { label: string; login: TestLogin }[] = [
  { label: 'Free', login: { email: 'boater@example.com', role: 'user' } },
  { label: 'Pro', login: { email: 'pro@example.com', plan: 'pro_annual', role: 'user' } },
  { label: 'Moderator', login: { email: 'moderator@example.com', role: 'moderator' } }
]

export function TestLoginSection({ onSignIn }: TestLoginSectionProps): ReactNode {
  const dependencies = useDependencies()
  const { showSuccess } = useToast()
  const signIn = useMutation({
    mutationFn: (login: TestLogin) => createDevSession(dependencies.apiUrl, login),
    networkMode: 'always',
    onSuccess: session => {
      startSession(dependencies, session)
      showSuccess(`Signed in as ${session.user.email}`)
      onSignIn()
    }
  })

  return (
    <DevMenuSection title="Sign in as">
      <ButtonRow>
        {TEST_LOGINS.map(({ label, login }) => (
          <Button
            isDisabled={signIn.isPending}
            key={label}
            label={label}
            onPress={() => signIn.mutate(login)}
            variant="secondary"
          />
        ))}
      </ButtonRow>
      <FieldError message={signIn.error?.message} />
    </DevMenuSection>
  )
}

import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { TextField } from '@components/Fields/TextField'
import { IntroText } from '@components/Layout/IntroText'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { FONT_FAMILY, MAX_FONT_SCALES } from '@constants/theme'
import { getFieldErrorMessage } from '@domain/entities/RequestError'
import type { Session } from '@domain/entities/User'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useSetting } from '@hooks/useSetting'
import { useToast } from '@hooks/useToast'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSendCode } from './useSendCode'

const CODE_LENGTH = 6

type CodeStepProps = { email: string; onChangeEmail: () => void; onVerified: (session: Session) => void }

export function CodeStep({ email, onChangeEmail, onVerified }: CodeStepProps): ReactNode {
  const { api } = useDependencies()
  const { showSuccess } = useToast()
  const acceptedSafetyAt = useSetting('acceptedSafetyAt')
  const [code, setCode] = useState('')
  const codeRequest = useSendCode()
  const verification = useMutation({
    mutationFn: (enteredCode: string) =>
      getResponseData(api.POST('/v1/auth/sessions', { body: { acceptedSafetyAt, code: enteredCode, email } }))
  })

  function verifyCode(enteredCode: string): void {
    if (enteredCode.length === CODE_LENGTH && !verification.isPending) {
      verification.mutate(enteredCode, { onSuccess: onVerified })
    }
  }

  // A pasted code can contain spaces, so the field has no `maxLength`.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    if (digits !== code) {
      setCode(digits)
      verifyCode(digits)
    }
  }

  function resendCode(): void {
    setCode('')
    verification.reset()
    codeRequest.mutate(email, { onSuccess: () => showSuccess('New code sent') })
  }

  return (
    <ScrollBody
      footer={
        <Button
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          label="Sign in"
          onPress={() => verifyCode(code)}
        />
      }
    >
      <IntroText description={`We sent a code to ${email}. It works for 10 minutes.`} title="Check your email" />
      <TextField
        autoComplete="one-time-code"
        autoFocus
        error={getFieldErrorMessage(verification.error, 'code')}
        inputMode="numeric"
        label="6-digit code"
        maxFontSizeMultiplier={MAX_FONT_SCALES.figureLarge}
        onChangeText={changeCode}
        style={styles.codeInput}
        value={code}
      />
      <ErrorBanner error={codeRequest.error} />
      <ButtonRow>
        <Button isLoading={codeRequest.isPending} label="Resend code" onPress={resendCode} variant="plain" />
        <Button label="Change email" onPress={onChangeEmail} variant="plain" />
      </ButtonRow>
    </ScrollBody>
  )
}

const styles = StyleSheet.create({
  codeInput: { fontFamily: FONT_FAMILY.figure, fontSize: 32, letterSpacing: 10, minHeight: 64, textAlign: 'center' }
})

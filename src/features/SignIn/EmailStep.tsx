import { Button } from '@components/Buttons/Button'
import { FormTextField } from '@components/Fields/FormTextField'
import { IntroText } from '@components/Layout/IntroText'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { getFieldErrorMessage } from '@domain/entities/RequestError'
import { zodResolver } from '@hookform/resolvers/zod'
import { useIsSessionExpired } from '@hooks/useSession'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { useSendCode } from './useSendCode'

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email({ error: 'Enter your email address, like you@example.com', pattern: z.regexes.unicodeEmail }))
})

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void }

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const isSessionExpired = useIsSessionExpired()
  const codeRequest = useSendCode()
  const form = useForm({ defaultValues: { email: initialEmail }, resolver: zodResolver(emailFormSchema) })
  const submitForm = form.handleSubmit(({ email }) => codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) }))

  return (
    <ScrollBody footer={<Button isLoading={codeRequest.isPending} label="Email me a code" onPress={submitForm} />}>
      {isSessionExpired ? (
        <IntroText
          description="Your session has ended. Anything waiting to upload is safe on this phone."
          title="Sign in again"
        />
      ) : (
        <IntroText
          description="We’ll email you a 6-digit code. No password needed, and new boaters get an account right away."
          title="What’s your email?"
        />
      )}
      <FormTextField
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        control={form.control}
        error={getFieldErrorMessage(codeRequest.error, 'email')}
        inputMode="email"
        label="Email"
        name="email"
        onSubmitEditing={() => submitForm()}
        placeholder="you@example.com"
        returnKeyType="send"
      />
    </ScrollBody>
  )
}

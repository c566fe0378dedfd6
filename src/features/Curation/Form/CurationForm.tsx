import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { DiscardSheet } from '@components/Sheets/DiscardSheet'
import { SPACING } from '@constants/theme'
import { ApiError, getErrorMessage } from '@domain/entities/RequestError'
import { useDiscardGuard } from '@hooks/useDiscardGuard'
import { useToast } from '@hooks/useToast'
import type { ReactNode } from 'react'
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useCurationMutation } from '../useCuratedLake'
import { DeleteButton, type Deletion } from './DeleteButton'
import { RequestBanner } from './RequestBanner'

type CurationFormProps<Values extends FieldValues, Submission> = {
  children: ReactNode
  deletion?: Deletion
  /** The field that shows each of these server errors. Other errors appear above the submit button. */
  fieldNamesByErrorCode?: Record<string, FieldPath<Values>>
  /** Replaces `children` and the submit button for as long as it is set. */
  firstStep?: ReactNode
  form: UseFormReturn<Values, unknown, Submission>
  sendRequest: (submission: Submission) => Promise<unknown>
  submitLabel: string
  successMessage: string
  title: string
}

/** The frame of every curation form: it saves, shows a failure, and asks before discarding input. */
export function CurationForm<Values extends FieldValues, Submission>({
  children,
  deletion,
  fieldNamesByErrorCode,
  firstStep,
  form,
  sendRequest,
  submitLabel,
  successMessage,
  title
}: CurationFormProps<Values, Submission>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const { showFailure } = useToast()
  const guard = useDiscardGuard(isDirty)
  const { error, isPending, isSuccess, mutate } = useCurationMutation(sendRequest, successMessage)

  function findErrorFieldName(requestError: Error | null): FieldPath<Values> | undefined {
    return requestError instanceof ApiError && requestError.body
      ? fieldNamesByErrorCode?.[requestError.body.code]
      : undefined
  }

  function showFieldError(requestError: Error): void {
    const fieldName = findErrorFieldName(requestError)
    if (fieldName) {
      form.setError(fieldName, { message: getErrorMessage(requestError) })
      // The field may be scrolled out of view.
      showFailure('Not saved. Check the marked field.')
    }
  }

  const submitForm = form.handleSubmit(submission =>
    mutate(submission, { onError: showFieldError, onSuccess: () => guard.closeScreen() })
  )

  return (
    <Screen background="surface">
      <ScreenHeader
        isModal
        title={title}
        trailing={deletion && <DeleteButton {...deletion} onDeleted={guard.closeScreen} />}
      />
      {firstStep || (
        <ScrollBody
          contentStyle={styles.content}
          footer={
            <>
              <RequestBanner error={findErrorFieldName(error) ? null : error} />
              <Button isLoading={isSubmitting || isPending || isSuccess} label={submitLabel} onPress={submitForm} />
            </>
          }
          footerBackground="surface"
        >
          {children}
        </ScrollBody>
      )}
      <DiscardSheet guard={guard} message="They haven’t been saved, so boaters won’t see them." />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl }
})

import type { FormTextFieldProps } from '@components/Fields/FormTextField'
import { getFieldErrorMessage } from '@domain/entities/RequestError'
import { displayNameSchema } from '@domain/entities/User'
import { getResponseData } from '@domain/services/ApiClient'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useMutation } from '@tanstack/react-query'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

const displayNameFormSchema = z.object({ displayName: displayNameSchema })

type DisplayNameValues = z.infer<typeof displayNameFormSchema>

type DisplayNameForm = {
  fieldProps: FormTextFieldProps<DisplayNameValues, DisplayNameValues>
  isSaving: boolean
  submitForm: () => void
}

export function useDisplayNameForm(onSaved: () => void): DisplayNameForm {
  const { api, sessionRepository } = useDependencies()
  const user = useUser()
  const form = useForm({
    defaultValues: { displayName: user?.displayName ?? '' },
    resolver: zodResolver(displayNameFormSchema)
  })
  const nameUpdate = useMutation({
    mutationFn: (body: DisplayNameValues) => getResponseData(api.PATCH('/v1/me', { body })),
    onSuccess: sessionRepository.updateUser
  })
  const submitForm = form.handleSubmit(values => nameUpdate.mutate(values, { onSuccess: onSaved }))

  return {
    fieldProps: {
      autoCapitalize: 'words',
      autoCorrect: false,
      autoFocus: true,
      control: form.control,
      error: getFieldErrorMessage(nameUpdate.error, 'displayName'),
      label: 'Display name',
      name: 'displayName',
      onSubmitEditing: () => submitForm(),
      returnKeyType: 'done'
    },
    isSaving: nameUpdate.isPending,
    submitForm
  }
}

import { Button } from '@components/Buttons/Button'
import { FormTextField } from '@components/Fields/FormTextField'
import { IntroText } from '@components/Layout/IntroText'
import { ScrollBody } from '@components/Layout/ScrollBody'
import type { ReactNode } from 'react'
import { useDisplayNameForm } from './useDisplayNameForm'

type DisplayNameStepProps = { onSaved: () => void }

export function DisplayNameStep({ onSaved }: DisplayNameStepProps): ReactNode {
  const { fieldProps, isSaving, submitForm } = useDisplayNameForm(onSaved)

  return (
    <ScrollBody footer={<Button isLoading={isSaving} label="Continue" onPress={submitForm} />}>
      <IntroText
        description="Other boaters see this name on your reports. Your email stays private."
        title={'What should we call\u00A0you?'}
      />
      <FormTextField {...fieldProps} placeholder="Your name or your boat’s" />
    </ScrollBody>
  )
}

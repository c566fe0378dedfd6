import { IconButton } from '@components/Buttons/IconButton'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { SPACING } from '@constants/theme'
import Trash from 'lucide-react-native/icons/trash'
import upperFirst from 'lodash/upperFirst'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useCurationMutation } from '../useCuratedLake'
import { RequestBanner } from './RequestBanner'

/** `noun` is lowercase, as in "marina". `warning` states what is lost. */
export type Deletion = { noun: string; sendRequest: () => Promise<unknown>; warning: string }

type DeleteButtonProps = Deletion & { onDeleted: () => void }

export function DeleteButton({ noun, onDeleted, sendRequest, warning }: DeleteButtonProps): ReactNode {
  const [isPromptOpen, setIsPromptOpen] = useState(false)
  const { error, isPending, mutate } = useCurationMutation(sendRequest, `${upperFirst(noun)} deleted`)

  function handleDeleted(): void {
    setIsPromptOpen(false)
    onDeleted()
  }

  return (
    <>
      <IconButton
        color="danger"
        icon={Trash}
        label={`Delete this ${noun}`}
        onPress={() => setIsPromptOpen(true)}
        style={styles.button}
      />
      {isPromptOpen && (
        <ConfirmSheet
          confirmLabel={`Delete ${noun}`}
          isLoading={isPending}
          message={warning}
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={() => mutate(undefined, { onSuccess: handleDeleted })}
          title={`Delete this ${noun}?`}
        >
          <RequestBanner error={error} />
        </ConfirmSheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.md }
})

import type { ApiSchemas } from '@/types/api'
import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { HAZARD_SYNC_QUERY_KEY, MODERATION_QUERY_KEY } from '@constants/queryKeys'
import { SPACING } from '@constants/theme'
import { useToast } from '@hooks/useToast'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

type Decision = ApiSchemas['ModerationDecision']

const DECISION_TEXTS: Record<Decision, { label: string; successMessage: string }> = {
  dismiss: { label: 'Dismiss', successMessage: 'Flags dismissed' },
  hide: { label: 'Hide', successMessage: 'Report hidden' },
  restore: { label: 'Restore', successMessage: 'Report restored' }
}

type DecisionButtonsProps = {
  isAutoHidden: boolean
  isInQueue: boolean
  sendDecision: (decision: Decision) => Promise<unknown>
}

export function DecisionButtons({ isAutoHidden, isInQueue, sendDecision }: DecisionButtonsProps): ReactNode {
  const queryClient = useQueryClient()
  const { showSuccess } = useToast()
  const [isHidePromptOpen, setIsHidePromptOpen] = useState(false)
  const { error, isPending, mutate, variables } = useMutation({
    mutationFn: sendDecision,
    onSuccess: async (_response, decision) => {
      showSuccess(DECISION_TEXTS[decision].successMessage)
      void queryClient.invalidateQueries({ queryKey: HAZARD_SYNC_QUERY_KEY })
      await queryClient.invalidateQueries({ queryKey: MODERATION_QUERY_KEY })
    }
  })

  function renderButton(decision: Decision, onPress = () => mutate(decision)): ReactNode {
    return (
      <Button
        isDisabled={isPending && variables !== decision}
        isLoading={isPending && variables === decision}
        label={DECISION_TEXTS[decision].label}
        onPress={onPress}
        style={styles.button}
        variant="secondary"
      />
    )
  }

  function hideItem(): void {
    setIsHidePromptOpen(false)
    mutate('hide')
  }

  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        {isInQueue && renderButton('hide', () => setIsHidePromptOpen(true))}
        {(!isInQueue || isAutoHidden) && renderButton('restore')}
        {isInQueue && renderButton('dismiss')}
      </ButtonRow>
      {isHidePromptOpen && (
        <ConfirmSheet
          confirmLabel="Hide report"
          message="Boaters won’t see it. You can restore it from the Hidden list."
          onCancel={() => setIsHidePromptOpen(false)}
          onConfirm={hideItem}
          title="Hide this report?"
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // Three buttons share a card's width on a 320 pt phone.
  button: { paddingHorizontal: SPACING.xs }
})

import type { ApiSchemas } from '@/types/api'
import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { HAZARD_SYNC_QUERY_KEY, MODERATION_QUERY_KEY } from '@constants/queryKeys'
import { useToast } from '@hooks/useToast'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'

type Decision = ApiSchemas['ModerationDecision']

const SUCCESS_MESSAGES: Record<Decision, string> = {
  dismiss: 'Flags dismissed',
  hide: 'Report hidden',
  restore: 'Report restored'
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
      showSuccess(SUCCESS_MESSAGES[decision])
      void queryClient.invalidateQueries({ queryKey: HAZARD_SYNC_QUERY_KEY })
      await queryClient.invalidateQueries({ queryKey: MODERATION_QUERY_KEY })
    }
  })

  function getButtonState(decision: Decision): { isDisabled: boolean; isLoading: boolean } {
    return { isDisabled: isPending && variables !== decision, isLoading: isPending && variables === decision }
  }

  function hideItem(): void {
    setIsHidePromptOpen(false)
    mutate('hide')
  }

  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        {isInQueue && (
          <Button
            {...getButtonState('hide')}
            label="Hide"
            onPress={() => setIsHidePromptOpen(true)}
            variant="secondary"
          />
        )}
        {(!isInQueue || isAutoHidden) && (
          <Button
            {...getButtonState('restore')}
            label="Restore"
            onPress={() => mutate('restore')}
            variant="secondary"
          />
        )}
        {isInQueue && (
          <Button
            {...getButtonState('dismiss')}
            label="Dismiss"
            onPress={() => mutate('dismiss')}
            variant="secondary"
          />
        )}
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

import { Button } from '@components/Buttons/Button'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

type RestoreButtonProps = { label: string; style?: StyleProp<ViewStyle> }

export function RestoreButton({ label, style }: RestoreButtonProps): ReactNode {
  const { billing, subscriptionStore } = useDependencies()
  const user = useUser()
  const { showError, showFailure, showSuccess } = useToast()
  const restoration = useMutation({
    mutationFn: billing.restore,
    onError: showError,
    onSuccess: subscription => {
      subscriptionStore.saveSubscription(subscription)
      if (subscription.isPro) {
        showSuccess('Your Pro subscription is active')
      } else {
        showFailure('No active subscription was found for this account')
      }
    }
  })

  return (
    <Button
      isLoading={restoration.isPending}
      label={label}
      onPress={() => (user ? restoration.mutate() : router.navigate('/sign-in'))}
      style={style}
      variant="plain"
    />
  )
}

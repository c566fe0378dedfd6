import { Button } from '@components/Buttons/Button'
import { Banner } from '@components/States/Banner'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { SUBSCRIPTION_QUERY_KEY } from '@constants/queryKeys'
import type { ProPlan } from '@domain/entities/Subscription'
import { PLAN_NAMES } from '@domain/formatting/formatSubscription'
import { useDependencies } from '@hooks/useDependencies'
import { useToast } from '@hooks/useToast'
import { useMutation } from '@tanstack/react-query'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { useIsPaymentPending } from './hooks/useIsPaymentPending'

type CheckoutButtonProps = { isDisabled: boolean; plan: ProPlan }

export function CheckoutButton({ isDisabled, plan }: CheckoutButtonProps): ReactNode {
  const { billing, now, queryClient, subscriptionStore } = useDependencies()
  const { showSuccess } = useToast()
  const isPaymentPending = useIsPaymentPending()
  const purchase = useMutation({
    mutationFn: billing.purchase,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY }),
    onSuccess: async ({ isCheckoutCompleted }) => {
      // Marked first, so that a failed status read does not offer a second checkout.
      if (isCheckoutCompleted) {
        subscriptionStore.markPaymentPending(now())
      }

      // The status is read either way: a user can pay and then close the page before it redirects.
      const subscription = await billing.getStatus()
      subscriptionStore.saveSubscription(subscription)
      if (subscription.isPro) {
        showSuccess('Welcome to Covewatch Pro')
      }
    }
  })

  if (isPaymentPending) {
    return (
      <Banner
        description="Pro unlocks as soon as it clears. There’s no need to pay again."
        icon={Hourglass}
        title="Payment pending"
        tone="info"
      />
    )
  }

  return (
    <>
      <ErrorBanner error={purchase.error} />
      {purchase.data?.isCheckoutCompleted === false && <Banner icon={Info} title="Checkout canceled" tone="info" />}
      <Button
        isDisabled={isDisabled}
        isLoading={purchase.isPending}
        label={`Continue with ${PLAN_NAMES[plan]}`}
        onPress={() => purchase.mutate(plan)}
      />
    </>
  )
}

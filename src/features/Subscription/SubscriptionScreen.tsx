import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { IconTile } from '@components/IconTile'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Banner } from '@components/States/Banner'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import { formatSubscriptionTerm, PLAN_NAMES } from '@domain/formatting/formatSubscription'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useProAccess } from '@hooks/useProAccess'
import { useMutation } from '@tanstack/react-query'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Gem from 'lucide-react-native/icons/gem'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useSubscriptionRefresh } from './hooks/useSubscriptionRefresh'
import { PlanComparison } from './PlanComparison'
import { RestoreButton } from './RestoreButton'

export function SubscriptionScreen(): ReactNode {
  const { billing, subscriptionStore } = useDependencies()
  const { subscription } = useStore(subscriptionStore)
  const { isPro, openPaywall, proStatus } = useProAccess()
  const now = useNow()
  const refreshQuery = useSubscriptionRefresh()
  const management = useMutation({ mutationFn: billing.openManagePage, onSuccess: subscriptionStore.saveSubscription })
  const hasSubscribed = subscription !== null && proStatus !== 'free'

  const footer = (
    <>
      <ErrorBanner error={management.error} />
      {!isPro && <Button label="See Pro plans" onPress={openPaywall} />}
      {hasSubscribed && (
        <Button
          isLoading={management.isPending}
          label="Manage subscription"
          onPress={management.mutate}
          variant={isPro ? 'primary' : 'secondary'}
        />
      )}
    </>
  )

  return (
    <Screen>
      <ScreenHeader title="Subscription" />
      <ScrollBody footer={footer}>
        <StaleDataBanner query={refreshQuery} />
        <Card>
          <Row leading={<IconTile icon={Gem} tone={isPro ? 'success' : 'info'} />}>
            <AppText variant="heading">
              {isPro && subscription ? `Pro ${PLAN_NAMES[subscription.plan]}` : 'Free plan'}
            </AppText>
            {hasSubscribed && (
              <AppText color="textMuted">{formatSubscriptionTerm(subscription, proStatus, now)}</AppText>
            )}
          </Row>
          {subscription?.status === 'past_due' && (
            <Banner
              description="Update your payment method under Manage subscription."
              icon={CreditCard}
              title="Your payment is past due"
              tone="warning"
            />
          )}
        </Card>
        <PlanComparison />
        {!isPro && <RestoreButton label="Restore purchase" />}
      </ScrollBody>
    </Screen>
  )
}

import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Row } from '@components/Layout/Row'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Logo } from '@components/Logo'
import { Banner } from '@components/States/Banner'
import { MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import { SPACING } from '@constants/theme'
import type { ProFeature, ProPlan } from '@domain/entities/Subscription'
import { DocumentLinks } from '@features/Documents/DocumentLinks'
import { useCapabilities } from '@hooks/useCapabilities'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import Info from 'lucide-react-native/icons/info'
import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { CheckoutButton } from './CheckoutButton'
import { useSubscriptionRefresh } from './hooks/useSubscriptionRefresh'
import { LapseBanner } from './LapseBanner'
import { PlanComparison } from './PlanComparison'
import { PlanPicker } from './PlanPicker'
import { RestoreButton } from './RestoreButton'

// On a shorter window the prices come first, so they are never out of sight under the checkout button.
const MIN_FULL_LAYOUT_HEIGHT = 780

const HEADLINES: Record<ProFeature, string> = {
  catches: 'Keep every catch you land',
  fishId: 'Identify 50 fish a month',
  forecast: 'See the whole week’s weather',
  offlineLakes: 'Take your lakes out of range',
  planner: 'Find the best hours to be on\u00A0the\u00A0water',
  zones: 'See where the fish hold'
}

type PaywallProps = {
  feature: ProFeature | undefined
  /** Renders into the parent's scroll view, with the purchase ahead of the comparison. */
  isInline?: boolean
}

/** The paywall without a header. Render it in the dark theme. */
export function Paywall({ feature, isInline }: PaywallProps): ReactNode {
  const { billing } = useDependencies()
  const user = useUser()
  const isConfigured = useCapabilities().data?.billing !== false
  const { fontScale, height } = useWindowDimensions()
  const isShortWindow = height / fontScale < MIN_FULL_LAYOUT_HEIGHT
  const [plan, setPlan] = useState<ProPlan>('pro_annual')
  // Prices are not kept across restarts, so an old one is never offered.
  const offersQuery = useQuery({
    enabled: isConfigured,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: billing.getOffers,
    queryKey: ['offers']
  })
  useSubscriptionRefresh()

  const footer = isConfigured && (
    <>
      {user ? (
        <CheckoutButton isDisabled={!offersQuery.data} plan={plan} />
      ) : (
        <Button label="Sign in to continue" onPress={() => router.navigate('/sign-in')} />
      )}
      <DocumentLinks
        leadingText="Renews until you cancel"
        links={[
          { documentName: 'terms', label: 'Terms' },
          { documentName: 'privacy', label: 'Privacy' }
        ]}
      />
    </>
  )

  const introduction = (
    <>
      <Row leading={<Logo size={34} />}>
        <AppText color="primary" variant="bodyStrong">
          Covewatch Pro
        </AppText>
      </Row>
      <AppText role="heading" variant="title">
        {feature ? HEADLINES[feature] : 'Get more from every day on\u00A0the\u00A0water'}
      </AppText>
      {!isConfigured && (
        <Banner
          description="Everything in the Free column still works."
          icon={Info}
          title="Pro isn’t available yet"
          tone="info"
        />
      )}
      <LapseBanner />
    </>
  )
  const planPicker = isConfigured && <PlanPicker offersQuery={offersQuery} onChange={setPlan} value={plan} />

  if (isInline) {
    return (
      <>
        {introduction}
        {planPicker}
        {footer}
        <PlanComparison />
        <RestoreButton label="Restore purchase" />
      </>
    )
  }

  return (
    <ScrollBody contentStyle={styles.content} footer={footer}>
      {introduction}
      {isShortWindow && planPicker}
      <PlanComparison />
      {!isShortWindow && planPicker}
    </ScrollBody>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: 0 }
})

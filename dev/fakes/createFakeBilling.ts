import type { BillingContext } from '@/types/services'
import type { Billing } from '@domain/services/Billing'
import { createHostedCheckoutBilling, type OpenHostedPage } from '@infrastructure/billing/createHostedCheckoutBilling'
import { setDevSubscription } from '../setDevSubscription'
import type { SimulationStore } from './createSimulationStore'

/** Ends each checkout with the dev menu's `checkoutOutcome`, without a page. Manage opens the dev server's page. */
export function createFakeBilling(
  simulationStore: SimulationStore,
  { api, apiUrl, getToken }: BillingContext,
  openHostedPage: OpenHostedPage
): Billing {
  const hostedBilling = createHostedCheckoutBilling(api, openHostedPage)

  return {
    ...hostedBilling,
    purchase: async plan => {
      const { checkoutOutcome } = simulationStore.getState()
      await api.POST('/v1/billing/checkout-sessions', { body: { plan } })
      if (checkoutOutcome === 'paid') {
        await setDevSubscription(apiUrl, getToken(), { plan, status: 'active' })
      }

      return { isCheckoutCompleted: checkoutOutcome !== 'canceled' }
    }
  }
}

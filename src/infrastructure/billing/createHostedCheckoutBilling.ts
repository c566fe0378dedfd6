import { BILLING_RETURN_URL } from '@constants/billing'
import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import type { Billing } from '@domain/services/Billing'

/** Resolves to the URL that the page redirected to, or to null when the user closed it. */
export type OpenHostedPage = (url: string, returnUrl: string) => Promise<string | null>

export function createHostedCheckoutBilling(api: ApiClient, openHostedPage: OpenHostedPage): Billing {
  const getStatus: Billing['getStatus'] = () => getResponseData(api.GET('/v1/me/subscription'))

  return {
    getOffers: async () => (await getResponseData(api.GET('/v1/billing/offers'))).items,
    getStatus,
    openManagePage: async () => {
      const { url } = await getResponseData(api.POST('/v1/billing/portal-sessions'))
      await openHostedPage(url, BILLING_RETURN_URL)

      return getStatus()
    },
    purchase: async plan => {
      const { url } = await getResponseData(api.POST('/v1/billing/checkout-sessions', { body: { plan } }))
      const redirectUrl = await openHostedPage(url, BILLING_RETURN_URL)
      const isCheckoutCompleted = redirectUrl !== null && new URL(redirectUrl).searchParams.get('result') === 'success'

      return { isCheckoutCompleted }
    },
    // A subscription belongs to the account, not to the phone, so there is no receipt to send.
    restore: getStatus
  }
}

import { getAnnualSavingPercent, getProStatus, type Subscription } from '../Subscription'

const activeSubscription: Subscription = {
  cancelAtPeriodEnd: false,
  currentPeriodEnd: '2027-06-01T00:00:00Z',
  isPro: true,
  plan: 'pro_monthly',
  proUntil: '2027-06-04T00:00:00Z',
  status: 'active'
}

describe('getProStatus', () => {
  it.each([
    ['2027-06-04T00:00:00Z', 'pro'],
    ['2027-06-04T00:00:01Z', 'lapsed']
  ])('rates a cached subscription at %s as %s', (timestamp, expectedStatus) => {
    expect(getProStatus(activeSubscription, new Date(timestamp))).toBe(expectedStatus)
  })

  it.each([
    ['none', 'free'],
    ['past_due', 'lapsed'],
    ['canceled', 'lapsed'],
    ['expired', 'lapsed']
  ] as const)('rates the status %s without entitlement as %s', (status, expectedStatus) => {
    expect(getProStatus({ ...activeSubscription, isPro: false, status }, new Date(0))).toBe(expectedStatus)
  })
})

describe('getAnnualSavingPercent', () => {
  it.each([
    [3999, 33],
    [6999, 0]
  ])('rates %i cents a year against 499 a month as %i percent', (priceCents, expectedPercent) => {
    const savingPercent = getAnnualSavingPercent([
      { currency: 'USD', plan: 'pro_monthly', priceCents: 499 },
      { currency: 'USD', plan: 'pro_annual', priceCents }
    ])

    expect(savingPercent).toBe(expectedPercent)
  })
})

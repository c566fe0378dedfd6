/** The checkout and manage pages redirect here when they are done. */
export const BILLING_RETURN_URL = 'covewatch://billing-return'

import { BILLING_RETURN_URL } from '@constants/billing'

/** Android also delivers the checkout's redirect as a deep link, which must not leave the paywall. */
export function redirectSystemPath({ initial, path }: { initial: boolean; path: string }): string | null {
  if (!path.startsWith(BILLING_RETURN_URL)) {
    return path
  }

  return initial ? '/' : null
}

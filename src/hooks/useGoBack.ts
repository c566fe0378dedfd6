import { useRouter } from 'expo-router'
import { useHomeHref } from './useHomeHref'

/** Falls back to the home screen for a screen that a deep link opened with no history. */
export function useGoBack(): () => void {
  const router = useRouter()
  const homeHref = useHomeHref()

  return () => (router.canGoBack() ? router.back() : router.replace(homeHref))
}

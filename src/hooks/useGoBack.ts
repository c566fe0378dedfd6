import { useRouter } from 'expo-router'

/** Falls back to the map for a screen that a deep link opened with no history. */
export function useGoBack(): () => void {
  const router = useRouter()

  return () => (router.canGoBack() ? router.back() : router.replace('/'))
}

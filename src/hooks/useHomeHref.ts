import type { Href } from 'expo-router'
import { useSetting } from './useSetting'

/** The router ignores a navigation to the map until onboarding is done. */
export function useHomeHref(): Href {
  return useSetting('onboardingStep') === 'done' ? '/' : '/onboarding'
}

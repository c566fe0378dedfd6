import type { NativeStackNavigationOptions } from 'expo-router'
import { useReducedMotion } from 'react-native-reanimated'

/** Every screen draws its own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false }

/** A natively presented modal would cover the toasts on iOS, so a modal screen is a card that slides up. */
export function useModalOptions(): NativeStackNavigationOptions {
  // react-native-screens runs this slide itself on iOS, and ignores Reduce Motion.
  return { animation: useReducedMotion() ? 'fade' : 'slide_from_bottom', gestureEnabled: false }
}

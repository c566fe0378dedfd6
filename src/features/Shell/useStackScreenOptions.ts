import { useTheme } from '@hooks/useTheme'
import type { NativeStackNavigationOptions } from 'expo-router'

// A natively presented modal would cover the toasts on iOS, so modal screens are cards that slide up.
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false }

/** Every screen draws its own header. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme()

  return { contentStyle: { backgroundColor: colors.canvas }, headerShown: false }
}

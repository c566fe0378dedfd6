import { useTheme } from '@hooks/useTheme'
import type { NativeStackNavigationOptions } from 'expo-router'

/** Every screen draws its own header. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme()

  return { contentStyle: { backgroundColor: colors.canvas }, headerShown: false }
}

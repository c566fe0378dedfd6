import { useTheme } from '@hooks/useTheme'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'

type NavigationThemeProviderProps = { children: ReactNode }

/** Colors the navigators' own backgrounds, which show during a transition and are light by default. */
export function NavigationThemeProvider({ children }: NavigationThemeProviderProps): ReactNode {
  const { colors, name } = useTheme()
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } }}>
      {children}
    </ThemeProvider>
  )
}

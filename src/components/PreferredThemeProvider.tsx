import { DARK_THEME, LIGHT_THEME } from '@constants/theme'
import { useSetting } from '@hooks/useSetting'
import { ThemeContext } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'

type PreferredThemeProviderProps = { children: ReactNode }

export function PreferredThemeProvider({ children }: PreferredThemeProviderProps): ReactNode {
  const preference = useSetting('themePreference')
  const systemScheme = useColorScheme()
  const scheme = preference === 'system' ? systemScheme : preference

  return <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
}

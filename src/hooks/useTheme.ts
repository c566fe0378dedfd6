import { LIGHT_THEME, type Theme } from '@constants/theme'
import { createContext, use, useMemo } from 'react'

export const ThemeContext = createContext<Theme>(LIGHT_THEME)

export function useTheme(): Theme {
  return use(ThemeContext)
}

export function useStyles<Styles>(buildStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme()

  return useMemo(() => buildStyles(theme), [buildStyles, theme])
}

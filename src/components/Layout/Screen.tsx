import type { ColorName } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type ScreenProps = {
  background?: ColorName
  children: ReactNode
  /** Set when the content under the status bar is dark in the light theme too. */
  hasDarkTop?: boolean
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean
}

export function Screen({ background = 'canvas', children, hasDarkTop, isFullBleed }: ScreenProps): ReactNode {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()

  return (
    <View
      style={[styles.screen, { backgroundColor: theme.colors[background], paddingTop: isFullBleed ? 0 : insets.top }]}
    >
      {isFocused && <StatusBar style={hasDarkTop || theme.name === 'dark' ? 'light' : 'dark'} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
})

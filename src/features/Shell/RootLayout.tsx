import { ToastHost } from '@components/States/ToastHost'
import { FONT_FAMILY } from '@constants/theme'
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold'
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium'
import { Barlow_500Medium_Italic } from '@expo-google-fonts/barlow/500Medium_Italic'
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold'
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold'
import { useDependencies } from '@hooks/useDependencies'
import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'
import { AppLifecycle } from './AppLifecycle'
import { NavigationThemeProvider } from './NavigationThemeProvider'
import { RootStack } from './RootStack'

const FONT_SOURCES = {
  [FONT_FAMILY.bold]: Barlow_700Bold,
  [FONT_FAMILY.figure]: BarlowSemiCondensed_600SemiBold,
  [FONT_FAMILY.italic]: Barlow_500Medium_Italic,
  [FONT_FAMILY.medium]: Barlow_500Medium,
  [FONT_FAMILY.semibold]: Barlow_600SemiBold
}

export function RootLayout(): ReactNode {
  const { errorReporter } = useDependencies()
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (fontError) {
      errorReporter.captureError(fontError)
    }
    if (isReady) {
      hideSplashScreen()
    }
  }, [errorReporter, fontError, isReady])

  if (!isReady) {
    return null
  }

  return (
    <NavigationThemeProvider>
      <RootStack />
      <AppLifecycle />
      <ToastHost />
    </NavigationThemeProvider>
  )
}

import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android'
  const handlePress = useEffectEvent(onPress)

  useEffect(() => {
    if (!isActive) {
      return undefined
    }

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()

      return true
    })

    return () => subscription.remove()
  }, [isActive])
}

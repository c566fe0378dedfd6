import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { DARK_THEME, SPACING } from '@constants/theme'
import type { ProFeature } from '@domain/entities/Subscription'
import { useGoBack } from '@hooks/useGoBack'
import { useProAccess } from '@hooks/useProAccess'
import { ThemeContext } from '@hooks/useTheme'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Paywall } from './Paywall'
import { RestoreButton } from './RestoreButton'

type PaywallScreenProps = { feature: ProFeature | undefined }

export function PaywallScreen({ feature }: PaywallScreenProps): ReactNode {
  const { isPro } = useProAccess()
  const isFocused = useIsFocused()
  const closeScreen = useEffectEvent(useGoBack())

  useEffect(() => {
    if (isPro && isFocused) {
      closeScreen()
    }
  }, [isFocused, isPro])

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen>
        <ScreenHeader isModal trailing={<RestoreButton label="Restore" style={styles.restoreButton} />} />
        <Paywall feature={feature} />
      </Screen>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  restoreButton: { marginRight: -SPACING.md }
})

import { EmptyState } from '@components/States/EmptyState'
import { useDependencies } from '@hooks/useDependencies'
import { useTheme } from '@hooks/useTheme'
import type { ErrorBoundaryProps } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import { useEffect, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { errorReporter } = useDependencies()
  const { colors } = useTheme()

  useEffect(() => {
    errorReporter.captureError(error)
    hideSplashScreen()
  }, [error, errorReporter])

  return (
    <ScrollView contentContainerStyle={styles.content} style={{ backgroundColor: colors.canvas }}>
      <EmptyState
        action={{ label: 'Try again', onPress: retry }}
        description="Covewatch ran into a problem. Your reports are safe on this phone."
        icon={LifeBuoy}
        title="Something went wrong"
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' }
})

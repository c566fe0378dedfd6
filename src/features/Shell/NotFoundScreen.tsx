import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { EmptyState } from '@components/States/EmptyState'
import { router } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactNode } from 'react'

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        action={{ label: 'Open the map', onPress: () => router.dismissTo('/') }}
        description="That link doesn’t lead anywhere in Covewatch."
        icon={Compass}
        title="Page not found"
      />
    </Screen>
  )
}

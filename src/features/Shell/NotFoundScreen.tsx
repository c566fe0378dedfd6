import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { EmptyState } from '@components/States/EmptyState'
import { useHomeHref } from '@hooks/useHomeHref'
import { router } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactNode } from 'react'

export function NotFoundScreen(): ReactNode {
  const homeHref = useHomeHref()

  return (
    <Screen>
      <ScreenHeader />
      <ScrollBody>
        <EmptyState
          action={{ label: 'Open the map', onPress: () => router.dismissTo(homeHref) }}
          description="That link doesn’t lead anywhere in Covewatch."
          icon={Compass}
          title="Page not found"
        />
      </ScrollBody>
    </Screen>
  )
}

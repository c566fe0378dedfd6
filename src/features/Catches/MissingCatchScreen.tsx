import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { EmptyState } from '@components/States/EmptyState'
import { router } from 'expo-router'
import FishOff from 'lucide-react-native/icons/fish-off'
import type { ReactNode } from 'react'
import { useCatchSync } from './hooks/useCatchSync'
import { LogDownloadState } from './Log/LogDownloadState'

export function MissingCatchScreen(): ReactNode {
  const sync = useCatchSync()

  return (
    <Screen background="surface">
      <ScreenHeader title="Catch" />
      <ScrollBody>
        {sync.isDownloaded ? (
          <EmptyState
            action={{ label: 'Open your log', onPress: () => router.dismissTo('/catches') }}
            description="It has been deleted, or belongs to another account."
            icon={FishOff}
            title="This catch isn’t in your log"
          />
        ) : (
          <LogDownloadState sync={sync} />
        )}
      </ScrollBody>
    </Screen>
  )
}

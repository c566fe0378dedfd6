import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Badge } from '@components/States/Badge'
import { EmptyState } from '@components/States/EmptyState'
import { useCapabilities } from '@hooks/useCapabilities'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { router } from 'expo-router'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import type { ReactNode } from 'react'
import { FishIdResult } from './FishIdResult'
import { useFishIdQuota } from './hooks/useFishIds'
import { useIdentification } from './hooks/useIdentification'
import { PhotoStep } from './PhotoStep'
import { SubmitStep } from './SubmitStep'

export function FishIdScreen(): ReactNode {
  const isConfigured = useCapabilities().data?.fishId !== false
  const quota = useFishIdQuota()
  const isNarrow = useIsNarrowWindow()
  const isLargeText = useIsLargeText()
  const periodSuffix = isNarrow || isLargeText ? '' : ' this month'

  return (
    <Screen>
      <ScreenHeader
        title="Identify fish"
        trailing={
          isConfigured &&
          quota && <Badge label={`${quota.remaining} of ${quota.limit} left${periodSuffix}`} tone="neutral" />
        }
      />
      {isConfigured ? (
        <IdentificationSteps />
      ) : (
        <ScrollBody>
          <EmptyState
            action={{ label: 'Log a catch', onPress: () => router.replace('/catches/new') }}
            description="You can still log your catch and choose the species yourself."
            icon={ScanSearch}
            title="Fish ID isn’t available yet"
          />
        </ScrollBody>
      )}
    </Screen>
  )
}

function IdentificationSteps(): ReactNode {
  const identification = useIdentification()
  const { fishId, photo, setPhoto } = identification
  if (!photo) {
    return <PhotoStep onPick={setPhoto} />
  }

  return fishId ? (
    <FishIdResult fishId={fishId} onRestart={() => setPhoto(null)} photo={photo} />
  ) : (
    <SubmitStep identification={identification} photo={photo} />
  )
}

import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { getFishIdPhoto } from '@domain/entities/FishId'
import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { FishIdResult } from './FishIdResult'
import { useRecentFishIds } from './hooks/useFishIds'

type RecentFishIdScreenProps = { fishIdId: string }

export function RecentFishIdScreen({ fishIdId }: RecentFishIdScreenProps): ReactNode {
  const fishId = useRecentFishIds().data?.find(({ id }) => id === fishIdId)
  if (!fishId) {
    return <Redirect href="/fish-id" />
  }

  return (
    <Screen>
      <ScreenHeader title="Fish ID" />
      <FishIdResult fishId={fishId} photo={getFishIdPhoto(fishId)} />
    </Screen>
  )
}

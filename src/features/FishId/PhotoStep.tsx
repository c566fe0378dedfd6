import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { PhotoSourceButtons } from '@components/Photos/PhotoSourceButtons'
import type { LocalPhoto } from '@domain/entities/Photo'
import { FishArtwork } from '@features/Catches/FishArtwork'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AvailabilityBanner } from './AvailabilityBanner'
import { RecentFishIds } from './RecentFishIds'

type PhotoStepProps = { onPick: (photo: LocalPhoto) => void }

export function PhotoStep({ onPick }: PhotoStepProps): ReactNode {
  return (
    <ScrollBody footer={<PhotoSourceButtons onPick={onPick} />}>
      <AvailabilityBanner />
      <Card>
        <FishArtwork iconSize={96} style={styles.artwork} />
        <View>
          <AppText variant="heading">What did you catch?</AppText>
          <AppText color="textMuted">
            Photograph one fish from the side, in good light, with its fins and tail in view.
          </AppText>
        </View>
      </Card>
      <RecentFishIds />
    </ScrollBody>
  )
}

const styles = StyleSheet.create({
  artwork: { aspectRatio: 2 }
})

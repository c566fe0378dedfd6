import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { PhotoImage } from '@components/Photos/PhotoImage'
import { PhotoSourceSheet } from '@components/Photos/PhotoSourceSheet'
import { Badge } from '@components/States/Badge'
import { RADIUS, SPACING } from '@constants/theme'
import type { Photo } from '@domain/entities/Photo'
import { releasePhoto } from '@domain/useCases/queue/releasePhoto'
import { useDependencies } from '@hooks/useDependencies'
import { useTheme } from '@hooks/useTheme'
import Camera from 'lucide-react-native/icons/camera'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { WaterBackground } from '../FishArtwork'
import { usePhotoRecovery } from '@hooks/usePhotoRecovery'
import type { CatchFormControl } from './useCatchForm'

type CatchPhotoFieldProps = { control: CatchFormControl; userId: string }

export function CatchPhotoField({ control, userId }: CatchPhotoFieldProps): ReactNode {
  const dependencies = useDependencies()
  const { colors } = useTheme()
  const { onChange: setPhoto, value: photo } = useController({ control, name: 'photo' }).field
  const { onChange: setIsPicking, value: isPicking } = useController({ control, name: 'isPickingPhoto' }).field

  function changePhoto(nextPhoto: Photo | null): void {
    setPhoto(nextPhoto)
    setIsPicking(false)
    releasePhoto(dependencies, userId, photo)
  }

  usePhotoRecovery(isPicking, changePhoto)

  return (
    <>
      <Touchable aria-label={photo ? 'Change photo' : 'Add photo'} onPress={() => setIsPicking(true)}>
        {photo ? (
          <>
            <PhotoImage label="Attached photo" photo={photo} style={styles.photo} />
            <View style={styles.badge}>
              <Badge icon={Camera} label="Change" tone="info" />
            </View>
          </>
        ) : (
          <WaterBackground style={styles.emptyPhoto}>
            <Camera color={colors.primary} size={32} />
            <AppText variant="bodyStrong">Add photo</AppText>
          </WaterBackground>
        )}
      </Touchable>
      {isPicking && (
        <PhotoSourceSheet
          onClose={() => setIsPicking(false)}
          onPick={changePhoto}
          onRemove={photo ? () => changePhoto(null) : undefined}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  badge: { bottom: SPACING.sm, position: 'absolute', right: SPACING.sm },
  emptyPhoto: { borderRadius: RADIUS.card, minHeight: 120 },
  photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.card }
})

import { AppText } from '@components/AppText'
import { PhotoField } from '@components/Photos/PhotoField'
import { PhotoImage } from '@components/Photos/PhotoImage'
import { Badge } from '@components/States/Badge'
import { RADIUS, SPACING } from '@constants/theme'
import type { Photo } from '@domain/entities/Photo'
import { useTheme } from '@hooks/useTheme'
import Camera from 'lucide-react-native/icons/camera'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { WaterBackground } from '../WaterBackground'
import type { CatchFormControl } from './useCatchForm'

type CatchPhotoFieldProps = { control: CatchFormControl; displayedPhoto: Photo | null }

export function CatchPhotoField({ control, displayedPhoto }: CatchPhotoFieldProps): ReactNode {
  const { colors } = useTheme()
  const { field: photoField } = useController({ control, name: 'photo' })
  const { field: isPickingField } = useController({ control, name: 'isPickingPhoto' })

  return (
    <PhotoField isPickingField={isPickingField} photoField={photoField}>
      {displayedPhoto ? (
        <>
          <PhotoImage label="Attached photo" photo={displayedPhoto} style={styles.photo} />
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
    </PhotoField>
  )
}

const styles = StyleSheet.create({
  badge: { bottom: SPACING.sm, position: 'absolute', right: SPACING.sm },
  emptyPhoto: { borderRadius: RADIUS.card, minHeight: 120 },
  photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.card }
})

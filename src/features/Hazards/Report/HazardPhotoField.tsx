import { AppText } from '@components/AppText'
import { PhotoField } from '@components/Photos/PhotoField'
import { PhotoImage } from '@components/Photos/PhotoImage'
import { RADIUS, SPACING, type Theme } from '@constants/theme'
import type { Photo } from '@domain/entities/Photo'
import { useStyles, useTheme } from '@hooks/useTheme'
import Camera from 'lucide-react-native/icons/camera'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import type { HazardFormControl } from './useHazardForm'

type HazardPhotoFieldProps = { control: HazardFormControl; displayedPhoto: Photo | null }

export function HazardPhotoField({ control, displayedPhoto }: HazardPhotoFieldProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const { field: photoField } = useController({ control, name: 'photo' })
  const { field: isPickingField } = useController({ control, name: 'isPickingPhoto' })

  return (
    <PhotoField isPickingField={isPickingField} photoField={photoField}>
      {displayedPhoto ? (
        <PhotoImage label="Attached photo" photo={displayedPhoto} style={styles.tile} />
      ) : (
        <View style={[styles.tile, styles.emptyTile]}>
          <Camera color={colors.primary} size={26} />
          <AppText color="primary" isCentered isCompact variant="captionStrong">
            Add photo
          </AppText>
        </View>
      )}
    </PhotoField>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    emptyTile: {
      alignItems: 'center',
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      borderStyle: 'dashed',
      borderWidth: 1,
      gap: SPACING.xs,
      justifyContent: 'center'
    },
    tile: { minHeight: 103, width: 96 }
  })

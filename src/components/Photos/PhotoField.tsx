import { RADIUS, SPACING, type Theme } from '@constants/theme'
import type { Photo } from '@domain/entities/Photo'
import { usePhotoRecovery } from '@hooks/usePhotoRecovery'
import { useStyles, useTheme } from '@hooks/useTheme'
import Camera from 'lucide-react-native/icons/camera'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'
import { PhotoImage } from './PhotoImage'
import { PhotoSourceSheet } from './PhotoSourceSheet'

type PhotoFieldProps = {
  /** Stored with the draft: true on mount means that the app was ended during a pick. */
  isPicking: boolean
  onChange: (photo: Photo | null) => void
  onPickingChange: (isPicking: boolean) => void
  value: Photo | null
}

export function PhotoField({ isPicking, onChange, onPickingChange, value }: PhotoFieldProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)

  function changePhoto(photo: Photo | null): void {
    onPickingChange(false)
    onChange(photo)
  }

  usePhotoRecovery(isPicking, changePhoto)

  return (
    <>
      {value ? (
        <Touchable aria-label="Change photo" onPress={() => onPickingChange(true)}>
          <PhotoImage label="Attached photo" photo={value} style={styles.tile} />
        </Touchable>
      ) : (
        <Touchable onPress={() => onPickingChange(true)} style={[styles.tile, styles.emptyTile]}>
          <Camera color={colors.primary} size={26} />
          <AppText color="primary" isCentered variant="captionStrong">
            Add photo
          </AppText>
        </Touchable>
      )}
      {isPicking && (
        <PhotoSourceSheet
          onClose={() => onPickingChange(false)}
          onPick={changePhoto}
          onRemove={value ? () => changePhoto(null) : undefined}
        />
      )}
    </>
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

import { RADIUS, SPACING, type Theme } from '@constants/theme'
import type { Photo } from '@domain/entities/Photo'
import { useStyles, useTheme } from '@hooks/useTheme'
import Camera from 'lucide-react-native/icons/camera'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'
import { PhotoImage } from './PhotoImage'
import { PhotoSourceSheet } from './PhotoSourceSheet'

type PhotoFieldProps = {
  onChange: (photo: Photo | null) => void
  value: Photo | null
}

export function PhotoField({ onChange, value }: PhotoFieldProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function changePhoto(photo: Photo | null): void {
    setIsSheetOpen(false)
    onChange(photo)
  }

  return (
    <>
      {value ? (
        <Touchable aria-label="Change photo" onPress={() => setIsSheetOpen(true)}>
          <PhotoImage label="Attached photo" photo={value} style={styles.tile} />
        </Touchable>
      ) : (
        <Touchable onPress={() => setIsSheetOpen(true)} style={[styles.tile, styles.emptyTile]}>
          <Camera color={colors.primary} size={26} />
          <AppText color="primary" isCentered variant="captionStrong">
            Add photo
          </AppText>
        </Touchable>
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          onClose={() => setIsSheetOpen(false)}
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

import { DARK_THEME, SPACING } from '@constants/theme'
import type { Photo } from '@domain/entities/Photo'
import { ThemeContext } from '@hooks/useTheme'
import { StatusBar } from 'expo-status-bar'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '../Buttons/IconButton'
import { Touchable } from '../Buttons/Touchable'
import { ScreenModal } from '../Sheets/ScreenModal'
import { PhotoImage } from './PhotoImage'

type ExpandablePhotoProps = {
  fallback?: Photo | null
  label: string
  photo: Photo
  style: StyleProp<ViewStyle>
  /** Shown in place of `photo` until it is expanded. */
  thumbnail?: Photo | null
}

export function ExpandablePhoto({ fallback, label, photo, style, thumbnail }: ExpandablePhotoProps): ReactNode {
  const insets = useSafeAreaInsets()
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <>
      <Touchable aria-label="View photo full screen" onPress={() => setIsExpanded(true)}>
        <PhotoImage fallback={fallback} label={label} photo={thumbnail ?? photo} style={style} />
      </Touchable>
      {isExpanded && (
        <ScreenModal onClose={() => setIsExpanded(false)}>
          <ThemeContext value={DARK_THEME}>
            <StatusBar style="light" />
            <PhotoImage
              contentFit="contain"
              fallback={fallback}
              label={label}
              photo={photo}
              style={styles.fullScreenPhoto}
            />
            <IconButton
              icon={X}
              isFloating
              label="Close photo"
              onPress={() => setIsExpanded(false)}
              style={[styles.closeButton, { top: insets.top + SPACING.sm }]}
            />
          </ThemeContext>
        </ScreenModal>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  closeButton: { left: SPACING.lg, position: 'absolute' },
  fullScreenPhoto: { borderRadius: 0, flex: 1 }
})

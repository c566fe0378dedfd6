import { RADIUS, type Theme } from '@constants/theme'
import type { Photo } from '@domain/entities/Photo'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useStyles, useTheme } from '@hooks/useTheme'
import { Image } from 'expo-image'
import isEqual from 'lodash/isEqual'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'

type LoadAttempt = { isOnline: boolean; token: string | null; uri: string }

type PhotoImageProps = {
  contentFit?: 'cover' | 'contain'
  /** Shown when `photo` cannot be loaded, such as a thumbnail that is still cached. */
  fallback?: Photo | null
  label: string
  photo: Photo
  style: StyleProp<ViewStyle>
}

export function PhotoImage({ contentFit = 'cover', fallback, label, photo, style }: PhotoImageProps): ReactNode {
  const { apiUrl, photoStorage, sessionRepository } = useDependencies()
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const token = useStore(sessionRepository, state => state.token)
  const isOnline = useIsOnline()
  const [failedAttempt, setFailedAttempt] = useState<LoadAttempt>()

  const uri = photo.kind === 'local' ? photoStorage.getPhotoUri(photo.path) : apiUrl + photo.url
  const isPrivate = photo.kind === 'uploaded' && photo.isPrivate
  const attempt = { isOnline, token, uri }

  // A change of connectivity or a sign-in loads the image again.
  if (isEqual(attempt, failedAttempt)) {
    return fallback ? (
      <PhotoImage contentFit={contentFit} label={label} photo={fallback} style={style} />
    ) : (
      <View accessible aria-label="Photo unavailable" role="img" style={[styles.frame, styles.unavailable, style]}>
        <ImageOff color={colors.textMuted} size={24} />
      </View>
    )
  }

  return (
    <View style={[styles.frame, style]}>
      <Image
        accessibilityLabel={label}
        accessible
        cachePolicy="memory-disk"
        contentFit={contentFit}
        onError={() => setFailedAttempt(attempt)}
        recyclingKey={uri}
        source={{ headers: isPrivate && token ? { Authorization: `Bearer ${token}` } : undefined, uri }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      backgroundColor: colors.canvas,
      borderRadius: RADIUS.control,
      justifyContent: 'center',
      overflow: 'hidden'
    },
    unavailable: { backgroundColor: colors.border }
  })

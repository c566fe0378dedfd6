import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { Badge } from '@components/States/Badge'
import { FLOATING_SHADOW, RADIUS, SPACING, type Theme } from '@constants/theme'
import type { LocalCatch } from '@domain/entities/Catch'
import { formatCatchSize, formatCatchTileCaption } from '@domain/formatting/formatCatch'
import { UPLOAD_STATE_LABELS } from '@domain/formatting/formatHazard'
import { useStyles } from '@hooks/useTheme'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CatchThumbnail } from '../CatchThumbnail'
import { PersonalBestBadge } from '../PersonalBestBadge'

type CatchTileProps = { isFullWidth: boolean; isPersonalBest: boolean; loggedCatch: LocalCatch; now: Date }

export function CatchTile({ isFullWidth, isPersonalBest, loggedCatch, now }: CatchTileProps): ReactNode {
  const styles = useStyles(buildStyles)
  const { id, lengthIn, speciesName, uploadState, weightLb } = loggedCatch
  const isMeasured = lengthIn !== null || weightLb !== null

  return (
    <Touchable onPress={() => router.navigate(`/catches/${id}`)} style={styles.tile}>
      <CatchThumbnail iconSize={60} loggedCatch={loggedCatch} style={[styles.photo, isFullWidth && styles.widePhoto]} />
      <View style={styles.caption}>
        <AppText numberOfLines={2} variant="bodyStrong">
          {speciesName}
        </AppText>
        <AppText color={isMeasured ? 'text' : 'textMuted'} variant={isMeasured ? 'captionStrong' : 'caption'}>
          {formatCatchSize(loggedCatch)}
        </AppText>
        <AppText color="textMuted" numberOfLines={2} variant="caption">
          {formatCatchTileCaption(loggedCatch, now)}
        </AppText>
      </View>
      {(uploadState || isPersonalBest) && (
        <View style={styles.badge}>
          {uploadState ? (
            <Badge label={UPLOAD_STATE_LABELS[uploadState]} tone={uploadState === 'failed' ? 'danger' : 'info'} />
          ) : (
            <PersonalBestBadge />
          )}
        </View>
      )}
    </Touchable>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: { borderRadius: 6, boxShadow: FLOATING_SHADOW, left: SPACING.sm, position: 'absolute', top: SPACING.sm },
    caption: { padding: 10 },
    photo: { aspectRatio: 1.15, borderRadius: 0 },
    tile: { backgroundColor: colors.surface, borderRadius: RADIUS.card, flex: 1, overflow: 'hidden' },
    widePhoto: { aspectRatio: 2 }
  })

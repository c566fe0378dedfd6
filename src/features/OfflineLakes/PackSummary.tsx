import { AppText } from '@components/AppText'
import { Row } from '@components/Layout/Row'
import { Badge } from '@components/States/Badge'
import { ProgressBar } from '@components/States/ProgressBar'
import { SPACING } from '@constants/theme'
import { isPackStale, type PackState } from '@domain/entities/OfflineLake'
import { formatPackFailure, formatPackProgress, formatPackSummary } from '@domain/formatting/formatOfflineLake'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useNow } from '@hooks/useNow'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { LakeThumbnail } from './LakeThumbnail'

const THUMBNAIL_SIZE = 60
const NARROW_THUMBNAIL_SIZE = 46

type PackSummaryProps = { description?: string; lakeId: string; state: PackState; title: string }

export function PackSummary({ description, lakeId, state, title }: PackSummaryProps): ReactNode {
  const now = useNow()
  const isLargeText = useIsLargeText()
  const thumbnailSize = useIsNarrowWindow() ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE
  const { download, failure, offlineLake } = state
  const idleText = offlineLake ? formatPackSummary(offlineLake, now) : description
  const statusText = download ? formatPackProgress(download) : idleText

  return (
    <Row leading={!isLargeText && <LakeThumbnail lakeId={lakeId} size={thumbnailSize} />}>
      <AppText variant="bodyStrong">{title}</AppText>
      {statusText && (
        <AppText color="textMuted" variant="caption">
          {statusText}
        </AppText>
      )}
      {failure && (
        <AppText color="textMuted" variant="caption">
          <AppText color="danger" variant="caption">
            {formatPackFailure(failure, offlineLake !== undefined)}
          </AppText>
          {offlineLake && ' Your saved copy still works.'}
        </AppText>
      )}
      {download && (
        <View style={styles.progress}>
          <ProgressBar ratio={download.totalBytes ? download.receivedBytes / download.totalBytes : 0} />
        </View>
      )}
      {!download && offlineLake && isPackStale(offlineLake, now) && (
        <View style={styles.badge}>
          <Badge label="Stale" tone="warning" />
        </View>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  progress: { marginTop: SPACING.sm }
})

import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { IconTile } from '@components/IconTile'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { UPLOAD_STATE_COLORS } from '@components/States/tones'
import { SPACING } from '@constants/theme'
import { getUploadState } from '@domain/entities/applyRecordActions'
import type { PendingAction } from '@domain/entities/PendingAction'
import { UPLOAD_STATE_LABELS } from '@domain/formatting/formatHazard'
import { retryAction } from '@domain/useCases/queue/retryActions'
import { useDependencies } from '@hooks/useDependencies'
import { formatAge } from '@utils/formatAge'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useActionDescription } from './useActionDescription'

type UploadCardProps = { action: PendingAction; now: Date; onDiscard: () => void }

export function UploadCard({ action, now, onDiscard }: UploadCardProps): ReactNode {
  const dependencies = useDependencies()
  const { editHref, icon, note, title } = useActionDescription(action)
  const uploadState = getUploadState(action)
  const isFailed = uploadState === 'failed'
  // The server is likely to reject the same payload again.
  const isEditPrimary = action.error?.kind === 'rejected' && editHref !== undefined

  return (
    <Card style={styles.card}>
      <Row leading={<IconTile icon={icon} tone={isFailed ? 'danger' : 'info'} />}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText color="textMuted" variant="caption">
          <AppText color={UPLOAD_STATE_COLORS[uploadState]} variant="captionStrong">
            {UPLOAD_STATE_LABELS[uploadState]}
          </AppText>
          {` · saved ${formatAge(action.createdAt, now)}`}
        </AppText>
      </Row>
      {note && <AppText numberOfLines={2}>{note}</AppText>}
      {action.error && (
        <AppText color={isFailed ? 'danger' : 'textMuted'} variant="caption">
          {isFailed ? action.error.message : 'The last try didn’t go through. Covewatch will try again.'}
        </AppText>
      )}
      <ButtonRow>
        {action.error && (
          <Button
            label="Retry"
            onPress={() => retryAction(dependencies, action)}
            variant={isEditPrimary ? 'secondary' : 'primary'}
          />
        )}
        {editHref && (
          <Button
            label="Edit"
            onPress={() => router.navigate(editHref)}
            variant={isEditPrimary ? 'primary' : 'secondary'}
          />
        )}
        <Button label="Discard" onPress={onDiscard} variant="secondary" />
      </ButtonRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm }
})

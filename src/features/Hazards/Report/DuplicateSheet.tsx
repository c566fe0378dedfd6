import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Card } from '@components/Layout/Card'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { SPACING, type Theme } from '@constants/theme'
import type { LocalHazard } from '@domain/entities/Hazard'
import type { Position } from '@domain/entities/Position'
import { useNow } from '@hooks/useNow'
import { useStyles } from '@hooks/useTheme'
import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { HazardRow } from '../HazardRow'

type DuplicateSheetProps = {
  /** Whether the new report has a note, a depth or a photo. */
  hasDetails: boolean
  hazard: LocalHazard
  isOwn: boolean
  onClose: () => void
  onConfirm: () => void
  onEdit: () => void
  onReport: () => void
  position: Position
}

export function DuplicateSheet({
  hasDetails,
  hazard,
  isOwn,
  onClose,
  onConfirm,
  onEdit,
  onReport,
  position
}: DuplicateSheetProps): ReactNode {
  const styles = useStyles(buildStyles)
  const now = useNow()

  return (
    <ModalSheet onClose={onClose} title="Is this the same hazard?">
      <AppText color="textMuted">
        {isOwn
          ? 'You’ve already reported one right here. You can edit that report instead.'
          : 'One is already on the map right here. Confirming it tells other boaters that it’s still there.'}
      </AppText>
      <Card style={styles.card}>
        <HazardRow hazard={hazard} now={now} onOpen={onClose} origin={position} />
        {hazard.note && (
          <AppText numberOfLines={3} style={styles.note}>
            {hazard.note}
          </AppText>
        )}
      </Card>
      {isOwn ? (
        <Button icon={Pencil} label="Edit my report" onPress={onEdit} />
      ) : (
        <Button icon={Check} label="Confirm it instead" onPress={onConfirm} />
      )}
      <Button label="Report anyway" onPress={onReport} variant="secondary" />
      {hasDetails && (
        <AppText color="textMuted" isCentered variant="caption">
          Your note, depth and photo are kept only if you report anyway.
        </AppText>
      )}
    </ModalSheet>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { backgroundColor: colors.canvas, gap: 0, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
    note: { marginBottom: SPACING.sm }
  })

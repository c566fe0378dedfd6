import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import type { LocalHazard } from '@domain/entities/Hazard'
import type { Position } from '@domain/entities/Position'
import { DistanceLabel } from '@features/Map/Nearby/DistanceLabel'
import { useNow } from '@hooks/useNow'
import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { HazardRow } from '../HazardRow'

type DuplicateSheetProps = {
  hazard: LocalHazard
  isOwn: boolean
  onClose: () => void
  onConfirm: () => void
  onReport: () => void
  position: Position
}

export function DuplicateSheet({
  hazard,
  isOwn,
  onClose,
  onConfirm,
  onReport,
  position
}: DuplicateSheetProps): ReactNode {
  const now = useNow()

  function editOwnReport(): void {
    onClose()
    router.navigate(`/hazards/${hazard.id}/edit`)
  }

  return (
    <ModalSheet onClose={onClose} title="Is this the same hazard?">
      <AppText color="textMuted">
        {isOwn
          ? 'You’ve already reported one right here. You can edit that report instead.'
          : 'One is already on the map right here. Confirming it tells other boaters that it’s still there.'}
      </AppText>
      <HazardRow hazard={hazard} now={now} onOpen={onClose} trailing={<DistanceLabel from={position} to={hazard} />} />
      {hazard.note && <AppText numberOfLines={3}>{hazard.note}</AppText>}
      {isOwn ? (
        <Button icon={Pencil} label="Edit my report" onPress={editOwnReport} />
      ) : (
        <Button icon={Check} label="Confirm it instead" onPress={onConfirm} />
      )}
      <Button label="Report anyway" onPress={onReport} variant="secondary" />
    </ModalSheet>
  )
}

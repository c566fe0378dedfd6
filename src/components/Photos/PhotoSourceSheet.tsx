import type { LocalPhoto } from '@domain/entities/Photo'
import type { ReactNode } from 'react'
import { Button } from '../Buttons/Button'
import { ModalSheet } from '../Sheets/ModalSheet'
import { PhotoSourceButtons } from './PhotoSourceButtons'

type PhotoSourceSheetProps = {
  onClose: () => void
  onPick: (photo: LocalPhoto) => void
  onRemove?: () => void
}

// The sheet stays open under the system picker: iOS cannot present one while a modal is being dismissed.
export function PhotoSourceSheet({ onClose, onPick, onRemove }: PhotoSourceSheetProps): ReactNode {
  return (
    <ModalSheet onClose={onClose} title={onRemove ? 'Change photo' : 'Add a photo'}>
      <PhotoSourceButtons onPick={onPick} />
      {onRemove && <Button label="Remove photo" onPress={onRemove} variant="plain" />}
    </ModalSheet>
  )
}

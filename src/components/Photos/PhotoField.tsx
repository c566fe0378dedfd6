import type { Photo } from '@domain/entities/Photo'
import { releasePhoto } from '@domain/useCases/queue/releasePhoto'
import { useDependencies } from '@hooks/useDependencies'
import { usePhotoRecovery } from '@hooks/usePhotoRecovery'
import { useUser } from '@hooks/useSession'
import type { ReactNode } from 'react'
import { Button } from '../Buttons/Button'
import { Touchable } from '../Buttons/Touchable'
import { ModalSheet } from '../Sheets/ModalSheet'
import { PhotoSourceButtons } from './PhotoSourceButtons'

type Field<Value> = { onChange: (value: Value) => void; value: Value }

type PhotoFieldProps = {
  /** The photo, or a placeholder without one. */
  children: ReactNode
  /** Stored with the draft: true on mount means that the app was ended during a pick. */
  isPickingField: Field<boolean>
  photoField: Field<Photo | null>
}

/** Adds, replaces or removes a form's photo, and deletes the file of the previous one. */
export function PhotoField({ children, isPickingField, photoField }: PhotoFieldProps): ReactNode {
  const dependencies = useDependencies()
  const user = useUser()
  const photo = photoField.value

  function changePhoto(nextPhoto: Photo | null): void {
    photoField.onChange(nextPhoto)
    isPickingField.onChange(false)
    releasePhoto(dependencies, user?.id, photo)
  }

  usePhotoRecovery(isPickingField.value, changePhoto)

  // The sheet stays open under the system picker: iOS cannot present one while a modal is being dismissed.
  return (
    <>
      <Touchable aria-label={photo ? 'Change photo' : 'Add photo'} onPress={() => isPickingField.onChange(true)}>
        {children}
      </Touchable>
      {isPickingField.value && (
        <ModalSheet onClose={() => isPickingField.onChange(false)} title={photo ? 'Change photo' : 'Add a photo'}>
          <PhotoSourceButtons onPick={changePhoto} />
          {photo && <Button label="Remove photo" onPress={() => changePhoto(null)} variant="plain" />}
        </ModalSheet>
      )}
    </>
  )
}

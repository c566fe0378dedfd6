import type { LocalPhoto } from '@domain/entities/Photo'
import { useEffect, useEffectEvent } from 'react'
import { useDependencies } from './useDependencies'
import { useToast } from './useToast'

/** If `isEnabled` on mount, passes `onRecover` the photo of a pick during which Android ended the app. */
export function usePhotoRecovery(isEnabled: boolean, onRecover: (photo: LocalPhoto) => void): void {
  const { photoPicker, photoStorage } = useDependencies()
  const { showError } = useToast()

  const recoverPhoto = useEffectEvent(async () => {
    if (!isEnabled) {
      return
    }

    try {
      const result = await photoPicker.recoverPhoto()
      if (result.status === 'picked') {
        onRecover({ kind: 'local', path: await photoStorage.savePhoto(result.uri) })
      }
    } catch (error) {
      showError(error)
    }
  })

  useEffect(() => {
    void recoverPhoto()
  }, [])
}

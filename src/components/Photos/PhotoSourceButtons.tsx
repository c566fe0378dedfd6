import type { LocalPhoto } from '@domain/entities/Photo'
import type { PhotoSource } from '@domain/services/PhotoPicker'
import { useDependencies } from '@hooks/useDependencies'
import { useToast } from '@hooks/useToast'
import { useMutation } from '@tanstack/react-query'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import type { ReactNode } from 'react'
import { Button } from '../Buttons/Button'
import { Banner } from '../States/Banner'
import { ErrorBanner } from '../States/ErrorBanner'

const DENIED_TEXTS: Record<PhotoSource, { description: string; title: string }> = {
  camera: { description: 'Turn it on to take a photo.', title: 'Camera access is off' },
  gallery: { description: 'Turn it on to choose one.', title: 'Photo access is off' }
}

type PhotoSourceButtonsProps = { onPick: (photo: LocalPhoto) => void }

/** The caller owns the stored file that `onPick` receives. */
export function PhotoSourceButtons({ onPick }: PhotoSourceButtonsProps): ReactNode {
  const { openAppSettings, photoPicker, photoStorage } = useDependencies()
  const { showError } = useToast()
  const pickMutation = useMutation({
    mutationFn: async (source: PhotoSource) => {
      const result = await photoPicker.pickPhoto(source)
      if (result.status === 'picked') {
        onPick({ kind: 'local', path: await photoStorage.savePhoto(result.uri) })
      }

      return result.status
    }
  })
  const activeSource = pickMutation.isPending ? pickMutation.variables : null

  return (
    <>
      {pickMutation.data === 'denied' && (
        <Banner
          {...DENIED_TEXTS[pickMutation.variables]}
          action={{ label: 'Open Settings', onPress: () => openAppSettings().catch(showError) }}
          icon={Camera}
          tone="info"
        />
      )}
      <ErrorBanner error={pickMutation.error} />
      <Button
        icon={Camera}
        isDisabled={activeSource === 'gallery'}
        isLoading={activeSource === 'camera'}
        label="Take a photo"
        onPress={() => pickMutation.mutate('camera')}
      />
      <Button
        icon={Images}
        isDisabled={activeSource === 'camera'}
        isLoading={activeSource === 'gallery'}
        label="Choose from gallery"
        onPress={() => pickMutation.mutate('gallery')}
        variant="secondary"
      />
    </>
  )
}

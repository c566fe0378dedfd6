import type { FishId } from '@domain/entities/FishId'
import type { LocalPhoto } from '@domain/entities/Photo'
import { hasErrorCode } from '@domain/entities/RequestError'
import { getResponseData } from '@domain/services/ApiClient'
import { createPhotoUpload } from '@domain/services/createPhotoUpload'
import { usePhotoRecovery } from '@hooks/usePhotoRecovery'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { FISH_ID_QUERY_KEY } from './useFishIds'

/** A retry of the same photo sends the same `clientId`, so a lost response uses no second ID. */
type FishIdRequest = { clientId: string; photo: LocalPhoto }

export type Identification = {
  error: Error | null
  fishId: FishId | undefined
  isPending: boolean
  photo: LocalPhoto | undefined
  setPhoto: (photo: LocalPhoto | null) => void
  submitPhoto: () => void
}

export function useIdentification(): Identification {
  const { api, catchDraftRepository, createUuid, hazardDraftRepository, photoStorage, queryClient } = useDependencies()
  const { isPro, openPaywall } = useProAccess()
  const lake = useChosenLake()
  const [request, setRequest] = useState<FishIdRequest | null>(null)
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: async ({ clientId, photo }: FishIdRequest) => {
      const upload = await createPhotoUpload(photoStorage, photo.path)

      return getResponseData(
        api.POST('/v1/fish-ids', { ...upload, body: { ...upload.body, clientId, lakeId: lake?.id } })
      )
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: FISH_ID_QUERY_KEY })
  })

  // The server keeps its own copy, which a catch reuses.
  useEffect(() => (request ? () => photoStorage.deletePhoto(request.photo.path) : undefined), [photoStorage, request])

  function setPhoto(photo: LocalPhoto | null): void {
    reset()
    setRequest(photo && { clientId: createUuid(), photo })
  }

  // A photo can be recovered only once, so one that a form was picking is left for that form.
  const drafts = [...catchDraftRepository.listDrafts(), ...hazardDraftRepository.listDrafts()]
  usePhotoRecovery(!drafts.some(draft => draft.values.isPickingPhoto), setPhoto)

  function handleError(requestError: Error): void {
    if (!isPro && hasErrorCode(requestError, 'fish_id_quota_reached')) {
      reset()
      openPaywall('fishId')
    }
  }

  return {
    error,
    fishId: data,
    isPending,
    photo: request?.photo,
    setPhoto,
    submitPhoto: () => request && mutate(request, { onError: handleError })
  }
}

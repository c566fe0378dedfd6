import { buildPendingAction } from '@domain/__tests__/builders'
import uniqueId from 'lodash/uniqueId'
import { createDataUriPhotoStorage, JPEG_DATA_URI_PREFIX } from '../../../../dev/fakes/createDataUriPhotoStorage'
import { createMemoryStorage } from '../../../../dev/fakes/createMemoryStorage'
import { deleteUnusedPhotos } from '../deleteUnusedPhotos'
import { CATCH_DRAFT, HAZARD_DRAFT } from './expectedStoredData'
import { openStores } from './fixtureStores'

/** No user is signed in. */
async function buildDependenciesWithPhoto() {
  const storage = createMemoryStorage()
  const photoStorage = createDataUriPhotoStorage(storage, uniqueId)
  const path = await photoStorage.savePhoto(JPEG_DATA_URI_PREFIX)

  return { dependencies: { ...openStores(storage), photoStorage }, path }
}

it('deletes a photo that nothing refers to', async () => {
  const { dependencies } = await buildDependenciesWithPhoto()

  deleteUnusedPhotos(dependencies)

  expect(dependencies.photoStorage.listPhotoPaths()).toEqual([])
})

it('keeps the photo of a signed-out user’s pending action', async () => {
  const { dependencies, path } = await buildDependenciesWithPhoto()
  const action = buildPendingAction({ kind: 'uploadHazardPhoto', payload: { photoPath: path }, recordId: 'a1' })
  dependencies.pendingActionRepository.saveActions(action.userId, [action])

  deleteUnusedPhotos(dependencies)

  expect(dependencies.photoStorage.listPhotoPaths()).toEqual([path])
})

it('keeps the photo of a hazard draft', async () => {
  const { dependencies, path } = await buildDependenciesWithPhoto()
  dependencies.hazardDraftRepository.saveDraft({
    ...HAZARD_DRAFT,
    values: { ...HAZARD_DRAFT.values, photo: { kind: 'local', path } }
  })

  deleteUnusedPhotos(dependencies)

  expect(dependencies.photoStorage.listPhotoPaths()).toEqual([path])
})

it('keeps the photo of a catch draft', async () => {
  const { dependencies, path } = await buildDependenciesWithPhoto()
  dependencies.catchDraftRepository.saveDraft({
    ...CATCH_DRAFT,
    values: { ...CATCH_DRAFT.values, photo: { kind: 'local', path } }
  })

  deleteUnusedPhotos(dependencies)

  expect(dependencies.photoStorage.listPhotoPaths()).toEqual([path])
})

it('keeps a photo that the backup of an unreadable queue refers to', async () => {
  const { dependencies, path } = await buildDependenciesWithPhoto()
  dependencies.storage.set('unreadable.pendingActions.0', `{"photoPath":"${path}`)

  deleteUnusedPhotos(dependencies)

  expect(dependencies.photoStorage.listPhotoPaths()).toEqual([path])
})

it('reports a failed deletion instead of throwing it', async () => {
  const { dependencies } = await buildDependenciesWithPhoto()
  jest.spyOn(dependencies.photoStorage, 'deletePhoto').mockImplementation(() => {
    throw new Error('Permission denied')
  })

  deleteUnusedPhotos(dependencies)

  expect(dependencies.errorReporter.captureError).toHaveBeenCalledWith(new Error('Permission denied'))
})

import { createHazardEditDraft } from '@domain/entities/HazardDraft'
import {
  buildCreateRequest,
  buildHazard,
  buildHazardFields,
  buildPendingAction,
  USER_ID
} from '../../../__tests__/builders'
import { buildQueueDependencies } from '../../../__tests__/fakes'
import { editHazard } from '../editHazard'

const fields = buildHazardFields({ note: 'Edited' })
const photoAction = buildPendingAction({ kind: 'uploadHazardPhoto', payload: { photoPath: 'old.jpg' }, recordId: 'a1' })
const draft = createHazardEditDraft(buildHazard())
const pendingPhotoDraft = createHazardEditDraft({ ...buildHazard(), pendingPhotoPath: 'old.jpg' })
const uploadedPhotoDraft = createHazardEditDraft(buildHazard({ photoUrl: '/photo' }))

describe('editHazard', () => {
  it('rewrites a create that was never sent', () => {
    const dependencies = buildQueueDependencies({ actions: [buildPendingAction()] })

    editHazard(dependencies, USER_ID, draft, { fields, photo: null })

    expect(dependencies.listActions()).toMatchObject([{ kind: 'createHazard', payload: { fields } }])
  })

  it('follows a create that was sent with an update', () => {
    const dependencies = buildQueueDependencies({
      actions: [buildPendingAction(buildCreateRequest(), { wasSent: true })]
    })

    editHazard(dependencies, USER_ID, draft, { fields, photo: null })

    expect(dependencies.listActions()).toMatchObject([{ kind: 'createHazard' }, { kind: 'updateHazard' }])
  })

  it('makes a rejected create pending again', () => {
    const error = { kind: 'rejected', message: 'Place the hazard on the water' } as const
    const dependencies = buildQueueDependencies({ actions: [buildPendingAction(buildCreateRequest(), { error })] })

    editHazard(dependencies, USER_ID, draft, { fields, photo: null })

    expect(dependencies.listActions()).toMatchObject([{ error: null }])
  })

  it('queues the removal of an uploaded photo', () => {
    const dependencies = buildQueueDependencies()

    editHazard(dependencies, USER_ID, uploadedPhotoDraft, { fields, photo: null })

    expect(dependencies.listActions()).toMatchObject([{ kind: 'updateHazard' }, { kind: 'deleteHazardPhoto' }])
  })

  it('deletes the file of a replaced pending photo', () => {
    const dependencies = buildQueueDependencies({ actions: [photoAction] })

    editHazard(dependencies, USER_ID, pendingPhotoDraft, { fields, photo: { kind: 'local', path: 'new.jpg' } })

    expect(dependencies.photoStorage.deletePhoto.mock.calls).toEqual([['old.jpg']])
  })

  it('keeps the file of an unchanged pending photo', () => {
    const dependencies = buildQueueDependencies({ actions: [photoAction] })

    editHazard(dependencies, USER_ID, pendingPhotoDraft, { fields, photo: { kind: 'local', path: 'old.jpg' } })

    expect(dependencies.photoStorage.deletePhoto).not.toHaveBeenCalled()
  })

  it('does not upload an unchanged photo again that was uploaded after the draft was created', () => {
    const dependencies = buildQueueDependencies()

    editHazard(dependencies, USER_ID, pendingPhotoDraft, { fields, photo: pendingPhotoDraft.values.photo })

    expect(dependencies.listActions()).toMatchObject([{ kind: 'updateHazard' }])
  })

  it('queues the removal of a photo that was uploaded after the draft was created', () => {
    const dependencies = buildQueueDependencies()

    editHazard(dependencies, USER_ID, pendingPhotoDraft, { fields, photo: null })

    expect(dependencies.listActions()).toMatchObject([{ kind: 'updateHazard' }, { kind: 'deleteHazardPhoto' }])
  })

  it('keeps an unchanged uploaded photo', () => {
    const dependencies = buildQueueDependencies()

    editHazard(dependencies, USER_ID, uploadedPhotoDraft, { fields, photo: uploadedPhotoDraft.values.photo })

    expect(dependencies.listActions()).toMatchObject([{ kind: 'updateHazard' }])
  })
})

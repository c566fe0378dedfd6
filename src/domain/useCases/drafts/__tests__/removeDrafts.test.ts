import { buildHazard, buildPendingAction, USER_ID } from '@domain/__tests__/builders'
import { buildQueueDependencies } from '@domain/__tests__/fakes'
import { createHazardEditDraft } from '@domain/entities/HazardDraft'
import type { PendingAction } from '@domain/entities/PendingAction'
import { deleteHazard } from '../../hazards/deleteHazard'
import { discardAction } from '../../queue/discardAction'
import { removeDrafts } from '../removeDrafts'

const OWN_DRAFT = createHazardEditDraft({ ...buildHazard({ authorId: USER_ID }), pendingPhotoPath: 'own.jpg' })
const OTHER_USER_DRAFT = createHazardEditDraft(buildHazard({ authorId: 'user-2', id: 'b1' }))

function buildDependencies(actions: PendingAction[] = []) {
  const dependencies = buildQueueDependencies({ actions })
  dependencies.hazardDraftRepository.saveDraft(OWN_DRAFT)
  dependencies.hazardDraftRepository.saveDraft(OTHER_USER_DRAFT)

  return dependencies
}

describe('the photo file of a removed draft', () => {
  it('is deleted', () => {
    const dependencies = buildDependencies()

    removeDrafts(dependencies, USER_ID, dependencies.hazardDraftRepository, () => true)

    expect(dependencies.photoStorage.deletePhoto.mock.calls).toEqual([['own.jpg']])
  })

  it('is kept for a pending upload', () => {
    const dependencies = buildDependencies([
      buildPendingAction({ kind: 'uploadHazardPhoto', payload: { photoPath: 'own.jpg' }, recordId: OWN_DRAFT.id })
    ])

    removeDrafts(dependencies, USER_ID, dependencies.hazardDraftRepository, () => true)

    expect(dependencies.photoStorage.deletePhoto).not.toHaveBeenCalled()
  })
})

describe('a hazard draft', () => {
  it('is removed with its hazard', () => {
    const dependencies = buildDependencies()

    deleteHazard(dependencies, USER_ID, OWN_DRAFT.id)

    expect(dependencies.hazardDraftRepository.listDrafts()).toEqual([OTHER_USER_DRAFT])
  })

  it('is removed with its discarded report', () => {
    const dependencies = buildDependencies([buildPendingAction()])

    discardAction(dependencies, buildPendingAction())

    expect(dependencies.hazardDraftRepository.listDrafts()).toEqual([OTHER_USER_DRAFT])
  })
})

import { buildHazard, USER_ID } from '@domain/__tests__/builders'
import { buildQueueDependencies } from '@domain/__tests__/fakes'
import { createHazardEditDraft } from '@domain/entities/HazardDraft'
import type { ApiClient } from '@domain/services/ApiClient'
import createClient from 'openapi-fetch'
import { deleteAccount } from '../deleteAccount'

const OWN_DRAFT = createHazardEditDraft(buildHazard({ authorId: USER_ID }))
const OTHER_USER_DRAFT = createHazardEditDraft(buildHazard({ authorId: 'user-2', id: 'b1' }))

function buildDependencies() {
  const api: ApiClient = { ...createClient(), DELETE: jest.fn() }

  return {
    ...buildQueueDependencies(),
    api,
    clearPrivateCaches: jest.fn(),
    deleteUnusedPhotos: jest.fn(),
    removeInputBackups: jest.fn()
  }
}

it('removes the hazard drafts of that user only', async () => {
  const dependencies = buildDependencies()
  dependencies.hazardDraftRepository.saveDraft(OWN_DRAFT)
  dependencies.hazardDraftRepository.saveDraft(OTHER_USER_DRAFT)

  await deleteAccount(dependencies, USER_ID)

  expect(dependencies.hazardDraftRepository.listDrafts()).toEqual([OTHER_USER_DRAFT])
})

it('deletes the unused photo files', async () => {
  const dependencies = buildDependencies()

  await deleteAccount(dependencies, USER_ID)

  expect(dependencies.deleteUnusedPhotos).toHaveBeenCalledTimes(1)
})

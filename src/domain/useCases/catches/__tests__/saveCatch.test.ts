import { applyCatchActions } from '@domain/entities/applyCatchActions'
import { createEditDraft } from '@domain/entities/CatchDraft'
import { buildPendingAction, USER_ID } from '../../../__tests__/builders'
import { buildCatch, buildFishId } from '../../../__tests__/catchBuilders'
import { buildQueueDependencies } from '../../../__tests__/fakes'
import { saveCatch } from '../saveCatch'

const FIELDS = buildCatch()
const EDIT_DRAFT = createEditDraft(buildCatch({ photoUrl: '/f1/full' }), USER_ID)
const LOCAL_PHOTO = { kind: 'local', path: 'photos/1.jpg' } as const

it('uploads a photo that replaced the one of the fish ID', () => {
  const dependencies = buildQueueDependencies()
  const draft = { ...EDIT_DRAFT, fishId: buildFishId(), savedValues: null }

  saveCatch(dependencies, { catches: [], isDownloaded: true }, draft, { fields: FIELDS, photo: LOCAL_PHOTO })

  expect(dependencies.listActions()).toMatchObject([
    { kind: 'createCatch', payload: { fishId: null } },
    { kind: 'uploadCatchPhoto' }
  ])
})

it.each([
  [false, ['createCatch']],
  [true, ['createCatch', 'updateCatch', 'deleteCatchPhoto']]
])('removes the fish ID photo of a pending create with wasSent %p through %j', (wasSent, expectedKinds) => {
  const actions = [
    buildPendingAction(
      { kind: 'createCatch', payload: { fields: FIELDS, fishId: buildFishId() }, recordId: 'c1' },
      { wasSent }
    )
  ]
  const dependencies = buildQueueDependencies({ actions })

  saveCatch(dependencies, { catches: applyCatchActions([], actions), isDownloaded: true }, EDIT_DRAFT, {
    fields: FIELDS,
    photo: null
  })

  expect(dependencies.listActions().map(({ kind }) => kind)).toEqual(expectedKinds)
})

it('does not queue a photo again that finished uploading during the edit', () => {
  const dependencies = buildQueueDependencies()
  const draft = createEditDraft({ ...buildCatch(), pendingPhotoPath: LOCAL_PHOTO.path }, USER_ID)
  const log = { catches: [buildCatch({ photoUrl: '/c1/full' })], isDownloaded: true }

  saveCatch(dependencies, log, draft, { fields: FIELDS, photo: LOCAL_PHOTO })

  expect(dependencies.listActions()).toMatchObject([{ kind: 'updateCatch' }])
})

it('saves the edit of a catch that was deleted meanwhile under a new id', () => {
  const dependencies = buildQueueDependencies()

  saveCatch(dependencies, { catches: [], isDownloaded: true }, EDIT_DRAFT, { fields: FIELDS, photo: null })

  expect(dependencies.listActions()).toMatchObject([
    { kind: 'createCatch', recordId: expect.not.stringMatching(/^c1$/) }
  ])
})

it('saves an edit as an update while the log is not downloaded', () => {
  const dependencies = buildQueueDependencies()

  saveCatch(dependencies, { catches: [], isDownloaded: false }, EDIT_DRAFT, {
    fields: FIELDS,
    photo: EDIT_DRAFT.values.photo
  })

  expect(dependencies.listActions()).toMatchObject([{ kind: 'updateCatch', recordId: 'c1' }])
})

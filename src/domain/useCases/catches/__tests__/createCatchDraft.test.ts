import { listGridCells } from '@domain/entities/GridCell'
import { getBoundsAround } from '@domain/entities/Position'
import { createLakeStore } from '@stores/lakeStore'
import { createMemoryStorage } from '../../../../../dev/fakes/createMemoryStorage'
import { buildBoundary, buildLake, NOW, offsetPosition, ORIGIN, USER_ID } from '../../../__tests__/builders'
import { buildFix } from '@domain/__tests__/locationBuilders'
import { buildFishId } from '../../../__tests__/catchBuilders'
import { createCatchDraft, createDraftFromFishId } from '../createCatchDraft'

const FIX = buildFix()
const CONTEXT = { chosenLake: undefined, fix: FIX, userId: USER_ID }

function buildDependencies() {
  const lakeRepository = createLakeStore(createMemoryStorage(), jest.fn())
  lakeRepository.saveLakes(
    [buildLake()],
    listGridCells(getBoundsAround(ORIGIN, 5000)).map(({ id }) => id)
  )
  lakeRepository.saveBoundary('lake-1', buildBoundary())

  return { createUuid: () => 'c1', lakeRepository, now: () => NOW }
}

it('prefills the lake and the position on the water', () => {
  expect(createCatchDraft(buildDependencies(), CONTEXT).values).toMatchObject({
    lake: { id: 'lake-1' },
    position: ORIGIN
  })
})

it.each([
  ['on land', { position: offsetPosition({ northMeters: 3000 }) }],
  ['stale', { timestampMs: NOW.getTime() - 60_000 }]
])('leaves out a fix that is %s', (_description, changes) => {
  expect(createCatchDraft(buildDependencies(), { ...CONTEXT, fix: { ...FIX, ...changes } }).values.position).toBeNull()
})

it('does not give an earlier fish ID the current position', () => {
  const fishId = buildFishId({ createdAt: '2027-05-01T10:00:00.000Z' })

  expect(createDraftFromFishId(buildDependencies(), CONTEXT, fishId, 'Sauger').values).toMatchObject({
    caughtAt: fishId.createdAt,
    position: null
  })
})

it('caps the time of a fish ID at the clock of the phone', () => {
  const fishId = buildFishId({ createdAt: '2027-06-01T12:05:00Z' })

  expect(createDraftFromFishId(buildDependencies(), CONTEXT, fishId, 'Sauger').values.caughtAt).toBe(NOW.toISOString())
})

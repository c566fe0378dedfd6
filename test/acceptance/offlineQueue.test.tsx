import { screen, waitFor } from '@testing-library/react-native'
import { LAND_POSITION, LOON_POND_POSITION } from '../../dev/demoPositions'
import {
  attachPhoto,
  enterText,
  getNearbyList,
  pressButton,
  signIn,
  startReport,
  submitReport,
  waitForEmptyLake
} from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

const PHOTO_ROUTE = /^PUT .+\/photo$/
const ROCK_WITH_PHOTO = { photoUrl: expect.any(String), type: 'rock' }

async function reportWithPhotoOffline() {
  const user = await backend.createUser()
  const testContext = await createTestContext({ user })
  await waitForEmptyLake()
  await testContext.updateSimulation({ isOnline: false })
  await startReport('Rock')
  await attachPhoto()
  await submitReport()

  return { testContext, user }
}

async function openRefusedReport() {
  const user = await backend.createUser()
  const testContext = await createTestContext({ isOnline: false, position: LAND_POSITION, user })
  await screen.findByLabelText('Your position')
  await startReport('Rock')
  await submitReport()
  await testContext.updateSimulation({ isOnline: true })
  await pressButton('Review')

  return user
}

describe('acceptance check 7: offline report', () => {
  it('shows "Pending upload" in airplane mode, then uploads exactly once on reconnect', async () => {
    const { testContext, user } = await reportWithPhotoOffline()
    expect(getNearbyList().getByText('Pending upload')).toBeOnTheScreen()

    await testContext.updateSimulation({ isOnline: true })
    await screen.findByLabelText('Rock pin, Active')

    expect(testContext.countRequests('POST /v1/hazards')).toBe(1)
    expect(await user.listOwnHazards()).toMatchObject([ROCK_WITH_PHOTO])
  })
})

describe('an edit of a pending report', () => {
  it('shows the photo that was uploaded before the edit is restored', async () => {
    const { testContext } = await reportWithPhotoOffline()
    await (await findMap('hazard-map')).pressMarker(/^Rock pin/)
    await pressButton('Edit')
    await enterText('Note', 'Sandbar')
    await testContext.restartApp()
    await testContext.updateSimulation({ isOnline: true })
    await screen.findByLabelText('Rock pin, Active')

    await pressButton('Finish')

    expect(await screen.findByLabelText('Attached photo')).toHaveProp('source', [
      expect.objectContaining({ uri: expect.stringMatching(/^http/) })
    ])
  })
})

describe('exactly one hazard with its photo results', () => {
  it('when the response is lost after the commit', async () => {
    const { testContext, user } = await reportWithPhotoOffline()
    const responseDropped = testContext.dropNextResponse('POST /v1/hazards')

    await testContext.updateSimulation({ isOnline: true })
    await responseDropped
    await screen.findByLabelText('Rock pin, Active')

    expect(await user.listOwnHazards()).toMatchObject([ROCK_WITH_PHOTO])
  })

  it('when the app restarts during the photo upload', async () => {
    const { testContext, user } = await reportWithPhotoOffline()
    const responseDropped = testContext.dropNextResponse(PHOTO_ROUTE)
    await testContext.updateSimulation({ isOnline: true })
    await responseDropped

    await testContext.restartApp()
    await screen.findByLabelText('Rock pin, Active')

    expect(await user.listOwnHazards()).toMatchObject([ROCK_WITH_PHOTO])
  })

  it('after hours offline', async () => {
    const { testContext, user } = await reportWithPhotoOffline()
    testContext.advanceClock(9 * 3_600_000)
    await testContext.restartApp()
    await screen.findByLabelText('Rock pin, Pending upload')

    await testContext.updateSimulation({ isOnline: true })
    await screen.findByLabelText('Rock pin, Active')

    expect(await user.listOwnHazards()).toMatchObject([ROCK_WITH_PHOTO])
  })

  it('when the session expires with a full queue', async () => {
    const { testContext, user } = await reportWithPhotoOffline()
    const { email } = user.session.user
    await user.api.DELETE('/v1/auth/sessions/current')

    await testContext.updateSimulation({ isOnline: true })
    await screen.findByText('Sign in again')
    await signIn(email)
    await screen.findByLabelText('Rock pin, Active')

    expect(await (await backend.createUser({ email })).listOwnHazards()).toMatchObject([ROCK_WITH_PHOTO])
  })
})

describe('a refused upload', () => {
  it('shows the server’s reason', async () => {
    await openRefusedReport()

    expect(await screen.findByText('Place the hazard on the water')).toBeOnTheScreen()
  })

  it('is sent once the user has corrected it', async () => {
    const user = await openRefusedReport()

    await pressButton('Edit')
    await (await findMap('position-map')).dragMarker('Hazard position', LOON_POND_POSITION)
    await pressButton('Save changes')
    await screen.findByText('Everything is uploaded')

    expect(await user.listOwnHazards()).toMatchObject([LOON_POND_POSITION])
  })

  it('can be discarded', async () => {
    await openRefusedReport()

    await pressButton('Discard')
    await pressButton('Discard upload')

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen()
  })

  it('leaves the report intact when only its photo is refused', async () => {
    const user = await backend.createUser()
    const testContext = await createTestContext({ user })
    testContext.mocks.pickPhoto.mockResolvedValue({ status: 'picked', uri: 'data:image/jpeg;base64,bm90IGFuIGltYWdl' })
    await waitForEmptyLake()

    await startReport('Rock')
    await attachPhoto()
    await submitReport()
    await screen.findByText('1 item not uploaded')

    expect(await user.listOwnHazards()).toMatchObject([{ photoUrl: null, type: 'rock' }])
  })

  it('is sent again on Retry', async () => {
    const { testContext, user } = await reportWithPhotoOffline()
    const removeInterceptor = testContext.interceptRequests(
      PHOTO_ROUTE,
      async () => new Response(null, { status: 413 })
    )
    await testContext.updateSimulation({ isOnline: true })
    await pressButton('Review')
    removeInterceptor()

    await pressButton('Retry')

    await waitFor(async () => expect(await user.listOwnHazards()).toMatchObject([ROCK_WITH_PHOTO]))
  })
})

import { screen, waitFor } from '@testing-library/react-native'
import type { DeviceOptions } from '../support/seedDeviceStorage'
import { enterText, pressButton, pressRadio } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { TEST_PHOTO_URI } from './support/createTestServices'

async function openFishId(options: DeviceOptions = {}) {
  const user = options.user ?? (await backend.createUser())
  const testContext = await createTestContext({ ...options, url: '/catches', user })
  await pressButton('Identify fish')

  return { testContext, user }
}

async function submitPhoto() {
  await pressButton('Take a photo')
  await pressButton('Identify')
}

describe('acceptance check 4: free fish ID limit', () => {
  it('opens the paywall for a 4th photo without calling the identifier', async () => {
    const user = await backend.createUser()
    await user.spendFishIds(3)
    const callCount = await backend.countIdentifierCalls()
    await openFishId({ user })
    await screen.findByText('0 of 3 left this month')

    await submitPhoto()

    expect(await screen.findByText('Identify 50 fish a month')).toBeOnTheScreen()
    expect(await backend.countIdentifierCalls()).toBe(callCount)
  })
})

describe('Fish ID', () => {
  it('tells a Pro user at the limit that the quota resets on the 1st', async () => {
    const user = await backend.createUser({ plan: 'pro_monthly' })
    await user.spendFishIds(50)
    await openFishId({ user })

    await submitPhoto()

    expect(await screen.findByText(/all 50 fish IDs this month. Your quota resets on the 1st/)).toBeOnTheScreen()
  })

  it('saves a chosen alternative as a catch without uploading the photo again', async () => {
    const { testContext, user } = await openFishId()

    await submitPhoto()
    await pressRadio('Spotted bass')
    await pressButton('Save as catch')
    await pressButton('Save catch')

    await waitFor(async () =>
      expect(await user.listCatches()).toMatchObject([{ photoUrl: expect.any(String), speciesName: 'Spotted bass' }])
    )
    expect(testContext.countRequests(/^PUT .*photo$/)).toBe(0)
  })

  it('asks before discarding a photo that has no ID', async () => {
    await openFishId()
    await pressButton('Take a photo')
    await screen.findByLabelText('Photo to identify')

    await pressButton('Back')
    await pressButton('Keep photo')

    expect(screen.getByLabelText('Photo to identify')).toBeOnTheScreen()
  })

  it('recovers the photo after the app is killed behind the camera', async () => {
    const { testContext } = await openFishId()
    await screen.findByText('What did you catch?')
    testContext.mocks.recoverPhoto.mockResolvedValueOnce({ status: 'picked', uri: TEST_PHOTO_URI })

    await testContext.restartApp('/fish-id')

    expect(await screen.findByLabelText('Photo to identify')).toBeOnTheScreen()
  })

  it('deletes an unsubmitted photo after the app is killed', async () => {
    const { testContext } = await openFishId()
    await pressButton('Take a photo')
    await screen.findByLabelText('Photo to identify')

    await testContext.restartApp('/fish-id')
    await screen.findByText('What did you catch?')

    expect(testContext.listStoredValues()).not.toContain(TEST_PHOTO_URI)
  })

  it('reopens a recent ID', async () => {
    const user = await backend.createUser()
    await user.identifyFish()
    await openFishId({ user })

    await pressButton('Largemouth bass')

    expect(await screen.findAllByRole('radio')).toHaveLength(4)
  })

  it('uses one ID for a failure and its retry', async () => {
    await backend.setIdentifier('unavailable')
    await openFishId()
    await submitPhoto()
    await screen.findByText(/We couldn’t check that photo/)

    await backend.setIdentifier('none')
    await pressButton('Try again')

    expect(await screen.findByText('2 of 3 left this month')).toBeOnTheScreen()
  })

  it('does not call the identifier again for a retry after a lost response', async () => {
    const { testContext } = await openFishId()
    const callCount = await backend.countIdentifierCalls()
    void testContext.dropNextResponse('POST /v1/fish-ids')

    await submitPhoto()
    await pressButton('Try again')

    await screen.findByText('87%')
    expect(await backend.countIdentifierCalls()).toBe(callCount + 1)
  })

  it('says when the photo has no fish', async () => {
    await backend.setIdentifier('no_fish')
    await openFishId()

    await submitPhoto()

    expect(await screen.findByText('No fish found')).toBeOnTheScreen()
  })

  it('logs the photo as a catch when there is no signal', async () => {
    const { testContext, user } = await openFishId({ isOnline: false })

    await pressButton('Take a photo')
    await pressButton('Log it without an ID')
    await enterText('Species', 'Walleye')
    await pressButton('Save catch')
    await screen.findByText('Pending upload')
    await testContext.updateSimulation({ isOnline: true })

    await waitFor(async () => expect(await user.listCatches()).toMatchObject([{ photoUrl: expect.any(String) }]))
  })
})

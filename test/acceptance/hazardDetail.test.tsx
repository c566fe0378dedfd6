import { getHazardMarkerImage } from '@constants/markerImages'
import { act, screen, waitFor } from '@testing-library/react-native'
import dayjs from 'dayjs'
import { voteAsNewUsers } from '../support/voteAsNewUsers'
import { enterText, pressButton, pressRadio, pressTab, waitForLabelRemoval } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { TEST_PHOTO_URI } from './support/createTestServices'
import { findMap } from './support/findMap'

async function createReport() {
  const author = await backend.createUser()
  const { id } = await author.reportHazard({ note: 'Ledge' })

  return { author, hazardId: id, url: `/hazards/${id}` }
}

async function openDetailFromPin() {
  const testContext = await createTestContext({ user: await backend.createUser() })
  await (await findMap('hazard-map')).pressMarker(/^Rock pin/)

  return testContext
}

describe('acceptance check 2: hazard hidden by flags', () => {
  it('disappears from the map and appears in the Moderation queue when three different users flag it', async () => {
    const { hazardId } = await createReport()
    await createTestContext({ user: await backend.createUser({ role: 'moderator' }) })
    await screen.findByLabelText('Rock pin, Active')

    await act(() => voteAsNewUsers(backend, hazardId, 'flag', 3))
    await waitFor(() => expect(screen.queryByLabelText(/^Rock pin/)).not.toBeOnTheScreen())
    await pressTab('Profile')
    await pressButton('Moderation')

    expect(await screen.findByText('Rock · Loon Pond')).toBeOnTheScreen()
  })
})

describe('acceptance check 3: hazard marked gone', () => {
  it('has the status gone and a greyed pin when three users mark it gone and none confirmed it', async () => {
    const { author, hazardId } = await createReport()
    await voteAsNewUsers(backend, hazardId, 'gone', 2)
    await openDetailFromPin()

    await pressButton('Mark gone')
    await pressButton('Yes, it’s gone')
    await pressButton('Back')

    const pin = await screen.findByLabelText('Rock pin, Gone')
    expect(pin.props.marker.image).toBe(getHazardMarkerImage('rock', 'gone'))
    expect(await author.getHazard(hazardId)).toMatchObject({ confirmCount: 0, goneCount: 3, status: 'gone' })
  })
})

describe('hazard detail', () => {
  it('removes the hazard from the map of the user who casts the third flag', async () => {
    await voteAsNewUsers(backend, (await createReport()).hazardId, 'flag', 2)
    await openDetailFromPin()

    await pressButton('Flag')
    await pressButton('Flag report')
    await pressButton('Go back')

    expect((await findMap('hazard-map')).queryMarker(/^Rock pin/)).not.toBeOnTheScreen()
  })

  it('revives a gone hazard on a confirm', async () => {
    const { author, hazardId } = await createReport()
    await voteAsNewUsers(backend, hazardId, 'gone', 3)
    await openDetailFromPin()

    await pressButton('Confirm')

    await waitFor(async () => expect(await author.getHazard(hazardId)).toMatchObject({ status: 'active' }))
  })

  it('dates a confirmation from when it was cast, not from its upload', async () => {
    const author = await backend.createUser()
    const { id } = await author.reportHazard({ observedAt: dayjs().subtract(1, 'day').toISOString() })
    const testContext = await openDetailFromPin()
    testContext.advanceClock(-3 * 3_600_000)

    await pressButton(/^Confirm/)

    await waitFor(async () => expect(dayjs().diff((await author.getHazard(id)).lastConfirmedAt, 'hour')).toBe(3))
  })

  it('disables a vote that the user has already cast', async () => {
    const { hazardId, url } = await createReport()
    const user = await backend.createUser()
    await user.voteOnHazard(hazardId, 'confirm')

    await createTestContext({ url, user })

    expect(await screen.findByRole('button', { name: 'Confirmed' })).toBeDisabled()
  })

  it('leads a guest’s vote to sign-in', async () => {
    await createTestContext({ url: (await createReport()).url })

    await pressButton('Confirm')

    expect(await screen.findByText('What’s your email?')).toBeOnTheScreen()
  })

  it('shares the coordinates', async () => {
    const testContext = await createTestContext({ url: (await createReport()).url })

    await pressButton('Share hazard')

    expect(testContext.mocks.shareText).toHaveBeenCalledWith(expect.stringContaining("33° 03.000' N, 101° 18.000' W"))
  })
})

describe('hazard detail for the author', () => {
  it('offers no votes', async () => {
    const { author, url } = await createReport()

    await createTestContext({ url, user: author })
    await screen.findByRole('button', { name: 'Edit' })

    expect(screen.queryByRole('button', { name: /Confirm|Mark gone|Flag/ })).not.toBeOnTheScreen()
  })

  it('saves an edit', async () => {
    const { author, url } = await createReport()
    await createTestContext({ url, user: author })

    await pressButton('Edit')
    await pressRadio('Shallow')
    await enterText('Note', 'Sandbar')
    await pressButton('Save changes')

    await waitFor(async () =>
      expect(await author.listOwnHazards()).toMatchObject([{ note: 'Sandbar', type: 'shallow' }])
    )
  })

  it('deletes the report', async () => {
    const { author, url } = await createReport()
    await createTestContext({ url, user: author })

    await pressButton('Delete')
    await pressButton('Delete report')

    await waitFor(async () => expect(await author.listOwnHazards()).toEqual([]))
  })

  it('shows a hidden report as under review', async () => {
    const { author, hazardId, url } = await createReport()
    await voteAsNewUsers(backend, hazardId, 'flag', 3)

    await createTestContext({ url, user: author })

    expect(await screen.findByText('Under review')).toBeOnTheScreen()
  })

  it('does not open the edit form for another user', async () => {
    await createTestContext({ url: `${(await createReport()).url}/edit`, user: await backend.createUser() })

    expect(await screen.findByText('Page not found')).toBeOnTheScreen()
  })
})

describe('an edit during which the app is ended', () => {
  async function startEdit() {
    const { author, url } = await createReport()
    const testContext = await createTestContext({ url: `${url}/edit`, user: author })
    await enterText('Note', 'Sandbar')

    return { author, testContext }
  }

  it('can be saved with its input and the photo that the camera took', async () => {
    const { author, testContext } = await startEdit()
    await pressButton('Add photo')
    testContext.mocks.recoverPhoto.mockResolvedValue({ status: 'picked', uri: TEST_PHOTO_URI })

    await testContext.restartApp()
    await pressButton('Finish')
    await screen.findByRole('button', { name: 'Change photo' })
    await pressButton('Save changes')

    await waitFor(async () =>
      expect(await author.listOwnHazards()).toMatchObject([{ note: 'Sandbar', photoUrl: expect.any(String) }])
    )
  })

  it('leaves nothing stored once the user discards it', async () => {
    const { testContext } = await startEdit()

    await testContext.restartApp()
    await pressButton('Finish')
    await pressButton('Close')
    await pressButton('Discard changes')
    await waitForLabelRemoval('Note')

    expect(testContext.listStoredValues().join()).not.toContain('Sandbar')
  })
})

import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import dayjs from 'dayjs'
import assert from 'node:assert'
import { LAND_POSITION, LOON_POND_POSITION } from '../../dev/demoPositions'
import {
  attachPhoto,
  enterText,
  pressButton,
  pressRadio,
  pressTab,
  waitForEmptyLake,
  waitForTextRemoval
} from './support/actions'
import { backend } from './support/backend'
import { openLog, saveCatch, startCatch } from './support/catchActions'
import { createTestContext } from './support/createTestContext'
import { TEST_PHOTO_URI } from './support/createTestServices'
import { findMap } from './support/findMap'

describe('Log Catch', () => {
  it('uploads an offline catch once, with its photo and position, after a double tap and a restart', async () => {
    const user = await backend.createUser()
    const testContext = await createTestContext({ user })
    await waitForEmptyLake()
    await testContext.updateSimulation({ isOnline: false })
    await pressTab('Catches')

    await startCatch()
    await attachPhoto()
    const saveButton = screen.getByRole('button', { name: 'Save catch' })
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
    await screen.findByText('Pending upload')
    await testContext.restartApp('/catches')
    await screen.findByText('Pending upload')
    await testContext.updateSimulation({ isOnline: true })
    await waitForTextRemoval('Pending upload')

    expect(await user.listCatches()).toMatchObject([
      { ...LOON_POND_POSITION, lakeName: 'Loon Pond', photoUrl: expect.any(String), speciesName: 'Walleye' }
    ])
  })

  it('saves a suggested species, a chosen lake, a position on the map and an earlier time', async () => {
    const user = await backend.createUser()
    await createTestContext({ position: LAND_POSITION, url: '/catches', user })

    await startCatch('largem')
    await pressButton('Largemouth bass')
    await pressButton('Time')
    await enterText('Date and time', '2025-05-04T11:30:00Z')
    await pressButton('Lake')
    await enterText('Lake name', 'Loon')
    await pressButton(/Loon Pond/)
    await pressButton('Position')
    const map = await findMap('catch-position-map')
    map.pressAt(LOON_POND_POSITION)
    await pressButton('Use this position')
    await saveCatch()

    await waitFor(async () =>
      expect(await user.listCatches()).toMatchObject([
        {
          caughtAt: '2025-05-04T11:30:00Z',
          lakeName: 'Loon Pond',
          lat: expect.closeTo(LOON_POND_POSITION.lat, 5),
          speciesName: 'Largemouth bass'
        }
      ])
    )
  })

  it('shows each error beside its field and keeps the input', async () => {
    await openLog(await backend.createUser())

    await startCatch()
    await enterText('Length in inches', '101')
    await pressButton('Time')
    await enterText('Date and time', dayjs().add(1, 'hour').toISOString())
    await pressButton('Save catch')

    expect(await screen.findByText('Enter 0 to 100 inches')).toBeOnTheScreen()
    expect(await screen.findByText('Choose a time that isn’t in the future')).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Walleye')).toBeOnTheScreen()
  })

  it('restores the form and the photo after the app is killed behind the camera', async () => {
    const testContext = await openLog(await backend.createUser())
    testContext.mocks.pickPhoto.mockResolvedValue({ status: 'canceled' })
    testContext.mocks.recoverPhoto.mockResolvedValue({ status: 'picked', uri: TEST_PHOTO_URI })
    await startCatch()
    await pressButton('Add photo')
    await pressButton('Take a photo')

    await testContext.restartApp('/catches')
    await pressButton('Finish')

    expect(await screen.findByLabelText('Attached photo')).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Walleye')).toBeOnTheScreen()
  })

  it('restores an edit after the app is killed', async () => {
    const user = await backend.createUser()
    const { id } = await user.logCatch()
    const testContext = await createTestContext({ url: `/catches/${id}/edit`, user })
    await enterText('Weight in pounds', '4.5')

    await testContext.restartApp('/catches')
    await pressButton('Finish')

    expect(await screen.findByLabelText('Weight in pounds')).toHaveDisplayValue('4.5')
  })

  it('suggests only the user’s and the lake’s fish before anything is typed', async () => {
    const user = await backend.createUser()
    await user.logCatch({ speciesName: 'Walleye' })
    await createTestContext({ url: '/catches/new', user })

    await screen.findByRole('button', { name: 'Walleye' })
    await screen.findByRole('button', { name: 'Redear sunfish' })

    expect(screen.queryByText('Alabama bass')).not.toBeOnTheScreen()
  })

  it('leaves no draft after a save', async () => {
    await openLog(await backend.createUser())

    await startCatch()
    await saveCatch()

    await screen.findByText('1 / 25')
    expect(screen.queryByText('You have an unfinished catch')).not.toBeOnTheScreen()
  })
})

describe('an offline edit of a catch that another device changes', () => {
  async function queueEdit() {
    const user = await backend.createUser()
    const { id } = await user.logCatch({ speciesName: 'Walleye' })
    const testContext = await openLog(user)
    await testContext.updateSimulation({ isOnline: false })
    await pressButton('Walleye')
    await pressButton('Edit')
    await enterText('Weight in pounds', '4.5')
    await attachPhoto()
    await saveCatch('Save changes')
    await screen.findByText('Saved on your phone until it’s sent')

    return { params: { path: { catch_id: id } }, testContext, user }
  }

  it('keeps the fields that the other device changed', async () => {
    const { params, testContext, user } = await queueEdit()
    await user.api.PATCH('/v1/catches/{catch_id}', { body: { note: 'Jig' }, params })

    await testContext.updateSimulation({ isOnline: true })
    await waitForTextRemoval('Saved on your phone until it’s sent')

    expect(await user.listCatches()).toMatchObject([{ note: 'Jig', weightLb: 4.5 }])
  })

  it('stays as not uploaded after a deletion, and can be saved as a new catch with its photo', async () => {
    const { params, testContext, user } = await queueEdit()
    await user.api.DELETE('/v1/catches/{catch_id}', { params })
    await testContext.restartApp('/profile')
    await testContext.updateSimulation({ isOnline: true })

    await pressButton('2 not uploaded')
    const [editButton] = await screen.findAllByRole('button', { name: 'Edit' })
    assert(editButton, 'Expected an Edit button')
    fireEvent.press(editButton)
    await saveCatch('Save changes')
    await waitForTextRemoval('Not uploaded')

    await waitFor(async () =>
      expect(await user.listCatches()).toMatchObject([
        { photoUrl: expect.any(String), speciesName: 'Walleye', weightLb: 4.5 }
      ])
    )
  })
})

describe('the log without a signal', () => {
  async function restartOffline() {
    const user = await backend.createUser()
    await user.logCatch({ speciesName: 'Walleye', weightLb: 3 })
    await user.logCatch({ note: '=1+1', speciesName: 'Walleye', weightLb: 6 })
    await user.logCatch({ speciesName: 'Bluegill' })
    const testContext = await openLog(user)
    await testContext.updateSimulation({ isOnline: false })
    await testContext.restartApp('/catches')
    await screen.findByText('Couldn’t refresh')

    return { testContext, user }
  }

  it('filters by species', async () => {
    await restartOffline()

    await pressButton('All species')
    await pressRadio('Bluegill')

    await waitForTextRemoval('Walleye')
    expect(screen.getByText('Not measured')).toBeOnTheScreen()
  })

  it('lists personal bests', async () => {
    await restartOffline()

    await pressButton('Bests')

    expect(await screen.findByRole('button', { name: 'Best of 2 catches' })).toHaveTextContent(/6 lb/)
  })

  it('shows an error in place of personal bests before the first download', async () => {
    await createTestContext({ isOnline: false, url: '/catches/bests', user: await backend.createUser() })

    expect(await screen.findByText('No connection')).toBeOnTheScreen()
  })

  it('exports a CSV file in which a formula stays text', async () => {
    const { testContext } = await restartOffline()

    await pressButton('Export log as CSV')

    expect(testContext.mocks.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ content: expect.stringContaining("Walleye,,6,,,,'=1+1"), mimeType: 'text/csv' })
    )
  })

  it('deletes a catch at once and on the server after a reconnect', async () => {
    const { testContext, user } = await restartOffline()

    await pressButton('Bluegill')
    await pressButton('Delete')
    await pressButton('Delete catch')
    await screen.findByText('2 / 25')
    await testContext.updateSimulation({ isOnline: true })

    await waitFor(async () => expect(await user.listCatches()).toHaveLength(2))
  })

  it('removes the log and cached photos at sign-out', async () => {
    const { testContext } = await restartOffline()

    await pressTab('Profile')
    await pressButton('Sign out')
    await pressButton('Yes, sign out')

    await waitFor(() => expect(testContext.mocks.clearFileCaches).toHaveBeenCalled())
    expect(testContext.listStoredValues().join()).not.toContain('=1+1')
  })
})

it('loads only a thumbnail in the grid', async () => {
  const user = await backend.createUser()
  await user.uploadCatchPhoto((await user.logCatch()).id)

  await openLog(user)

  expect((await screen.findByLabelText('Photo')).props.source).toMatchObject([
    { uri: expect.stringContaining('size=thumbnail') }
  ])
})

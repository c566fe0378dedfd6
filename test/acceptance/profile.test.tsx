import { screen, waitFor } from '@testing-library/react-native'
import {
  enterText,
  pressButton,
  pressTab,
  pressRadio,
  signIn,
  startReport,
  submitReport,
  waitForEmptyLake
} from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'

async function openProfileWithReport() {
  const user = await backend.createUser()
  const hazard = await user.reportHazard()
  await createTestContext({ url: '/profile', user })

  return { hazard, user }
}

async function startSignOutWithPendingReport() {
  const testContext = await createTestContext({ user: await backend.createUser() })
  await waitForEmptyLake()
  await testContext.updateSimulation({ isOnline: false })
  await startReport()
  await submitReport()
  await pressTab('Profile')
  await pressButton('Sign out')

  return testContext
}

describe('profile', () => {
  it('changes the display name', async () => {
    const { hazard, user } = await openProfileWithReport()

    await pressButton('Edit display name')
    await enterText('Display name', 'Renamed boater')
    await pressButton('Save name')
    await screen.findByText('Renamed boater')

    expect(await user.getHazard(hazard.id)).toMatchObject({ authorName: 'Renamed boater' })
  })

  it('lists the user’s reports', async () => {
    await openProfileWithReport()

    await pressButton('My reports')

    expect(await screen.findByText('Rock · Loon Pond')).toBeOnTheScreen()
  })

  it('switches distances to feet and miles', async () => {
    await openProfileWithReport()

    await pressButton('Settings')
    await pressRadio('Feet and miles')
    await pressButton('Back')
    await pressTab('Map')

    expect(await screen.findByText('1 within 3.1 mi')).toBeOnTheScreen()
  })

  it('keeps the reports of a deleted account, without their author', async () => {
    const { hazard } = await openProfileWithReport()

    await pressButton('Delete account')
    await pressButton('Delete my account')
    await pressButton('Delete for good')
    await screen.findByText('You’re browsing as a guest')

    expect(await (await backend.createUser()).getHazard(hazard.id)).toMatchObject({ authorId: null, status: 'active' })
  })
})

describe('sign-out', () => {
  it('revokes the session', async () => {
    const { user } = await openProfileWithReport()

    await pressButton('Sign out')
    await pressButton('Yes, sign out')

    await waitFor(() => expect(user.api.GET('/v1/me')).rejects.toThrow('status 401'))
  })

  it('states the number of pending uploads', async () => {
    await startSignOutWithPendingReport()

    expect(await screen.findByText(/^You have 1 upload waiting/)).toBeOnTheScreen()
  })

  it('keeps pending uploads away from the next user', async () => {
    const nextUser = await backend.createUser()
    const testContext = await startSignOutWithPendingReport()
    await pressButton('Yes, sign out')
    await testContext.updateSimulation({ isOnline: true })

    await pressButton('Sign in')
    await signIn(nextUser.session.user.email)
    await pressButton('Uploads')
    await screen.findByText('Everything is uploaded')

    expect(testContext.countRequests('POST /v1/hazards')).toBe(0)
  })
})

import { screen } from '@testing-library/react-native'
import { voteAsNewUsers } from '../support/voteAsNewUsers'
import { pressButton, pressRadio } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'

async function openQueueWithFlags(flagCount: number) {
  const author = await backend.createUser()
  await voteAsNewUsers(backend, (await author.reportHazard()).id, 'flag', flagCount)
  await createTestContext({ url: '/moderation', user: await backend.createUser({ role: 'moderator' }) })

  return author
}

describe('moderation', () => {
  it('hides a flagged report', async () => {
    const author = await openQueueWithFlags(1)

    await pressButton('Hide')
    await pressButton('Hide report')
    await screen.findByText('Nothing to review')

    expect(await author.listOwnHazards()).toMatchObject([{ status: 'hidden' }])
  })

  it('undoes an automatic hide on Dismiss', async () => {
    const author = await openQueueWithFlags(3)

    await pressButton('Dismiss')
    await screen.findByText('Nothing to review')

    expect(await author.listOwnHazards()).toMatchObject([{ flagCount: 0, status: 'active' }])
  })

  it('restores a report from the hidden list', async () => {
    const author = await openQueueWithFlags(3)

    await pressRadio('Hidden')
    await pressButton('Restore')
    await screen.findByText('Nothing is hidden')

    expect(await author.listOwnHazards()).toMatchObject([{ status: 'active' }])
  })

  it('is not listed in the profile of another user', async () => {
    await createTestContext({ url: '/profile', user: await backend.createUser() })
    await screen.findByText('My reports')

    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen()
  })

  it('sends another user’s deep link to the map', async () => {
    await createTestContext({ url: '/moderation', user: await backend.createUser() })

    expect(await screen.findByText('Hazards near you')).toBeOnTheScreen()
  })
})

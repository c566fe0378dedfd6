import { screen, waitFor } from '@testing-library/react-native'
import { enterText, pressButton, pressTab } from './support/actions'
import { backend } from './support/backend'
import { openLog, saveCatch, startCatch } from './support/catchActions'

describe('acceptance check 5: free catch limit', () => {
  it('blocks the 26th catch with the paywall, and the counter shows "25 / 25"', async () => {
    const user = await backend.createUser()
    await user.logCatches(25)
    await openLog(user)

    await startCatch()
    await pressButton('Save catch')
    expect(await screen.findByText('Keep every catch you land')).toBeOnTheScreen()
    await pressButton('Close')
    await pressButton('Close')
    await pressButton('Discard catch')

    expect(await screen.findByText('25 / 25')).toBeOnTheScreen()
    expect(await user.listCatches()).toHaveLength(25)
  })
})

describe('catch limit', () => {
  it('counts a pending catch', async () => {
    const user = await backend.createUser()
    await user.logCatches(24)
    const testContext = await openLog(user)
    await testContext.updateSimulation({ isOnline: false })

    await startCatch()
    await saveCatch()

    expect(await screen.findByText('25 / 25')).toBeOnTheScreen()
    expect(screen.getByText('Your log is full')).toBeOnTheScreen()
  })

  it('keeps the form through a purchase and then saves the 26th catch', async () => {
    const user = await backend.createUser()
    await user.logCatches(25)
    await openLog(user)

    await startCatch()
    await pressButton('Save catch')
    await screen.findByRole('radio', { name: /Annual/ })
    await pressButton('Continue with Annual')
    await saveCatch()

    await waitFor(async () => expect(await user.listCatches()).toHaveLength(26))
  })

  it('keeps a queued catch that the server refuses', async () => {
    const user = await backend.createUser()
    const testContext = await openLog(user)
    await testContext.updateSimulation({ isOnline: false })
    await startCatch()
    await saveCatch()

    await user.logCatches(25)
    await testContext.updateSimulation({ isOnline: true })
    await screen.findByText('26 / 25')
    await pressTab('Profile')
    await pressButton('1 not uploaded')

    expect(await screen.findByText('Walleye catch')).toBeOnTheScreen()
  })

  it('lets a lapsed user edit a log that is over the limit', async () => {
    const user = await backend.createUser({ plan: 'pro_monthly' })
    await user.logCatches(26)
    await user.logCatch({ speciesName: 'Walleye' })
    await user.setSubscription({ status: 'expired' })
    await openLog(user)
    await screen.findByText('27 / 25')

    await pressButton('Walleye')
    await pressButton('Edit')
    await enterText('Weight in pounds', '4,5')
    await saveCatch('Save changes')

    await waitFor(async () => expect((await user.listCatches())[0]).toMatchObject({ weightLb: 4.5 }))
  })
})

import { screen, waitFor } from '@testing-library/react-native'
import { OSPREY_LAKE_POSITION, PELICAN_RESERVOIR_POSITION } from '../../dev/demoPositions'
import { enterText, pressButton, pressTab, signIn, waitForTextRemoval } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

/** Osprey Lake has one marina, without prices. */
async function openOspreyMarinas() {
  const user = await backend.createUser()
  const testContext = await createTestContext({ position: OSPREY_LAKE_POSITION, url: '/lake?tab=marinas', user })
  await screen.findByText('Osprey Cove Marina')

  return testContext
}

async function submitPrice(priceText: string): Promise<void> {
  await enterText('Price per gallon', priceText)
  await pressButton('Submit price')
}

async function reportPrice(priceText: string): Promise<void> {
  await pressButton('Report fuel price')
  await submitPrice(priceText)
  await waitForTextRemoval('Which fuel?')
}

describe('acceptance check 10: fuel price validation', () => {
  it('shows a validation error for a price of 0.50', async () => {
    await openOspreyMarinas()

    await pressButton('Report fuel price')
    await submitPrice('0.50')

    expect(await screen.findByText('Enter a price between $1.00 and $15.00')).toBeOnTheScreen()
  })
})

describe('fuel reports', () => {
  it('uploads an offline report once, although the first response is lost', async () => {
    const testContext = await openOspreyMarinas()
    await testContext.updateSimulation({ isOnline: false })
    await reportPrice('$4,59')
    await screen.findByText(/^Pending upload/)

    const responseLoss = testContext.dropNextResponse(/^POST .+\/fuel-reports$/)
    await testContext.updateSimulation({ isOnline: true })
    await responseLoss
    await testContext.restartApp('/uploads')
    await screen.findByText('Everything is uploaded')

    expect(await backend.listFuelReports('Osprey Lake')).toMatchObject([{ fuelType: 'regular', pricePerGal: 4.59 }])
  })

  it('replaces a queued report that is edited', async () => {
    const testContext = await openOspreyMarinas()
    await testContext.updateSimulation({ isOnline: false })
    await reportPrice('5.49')

    await pressTab('Profile')
    await pressButton(/^Uploads/)
    await pressButton('Edit')
    await submitPrice('4.59')
    await screen.findByText('Regular at $4.59/gal')
    await testContext.updateSimulation({ isOnline: true })
    await screen.findByText('Everything is uploaded')

    expect(await backend.listFuelReports('Osprey Lake')).toMatchObject([{ pricePerGal: 4.59 }])
  })

  it('refuses a second report of one fuel within 6 hours', async () => {
    await openOspreyMarinas()
    await reportPrice('4.59')
    await screen.findByText('Just now')

    await pressButton('Report fuel price')
    await submitPrice('4.69')

    expect(await screen.findByText(/once every 6 hours/)).toBeOnTheScreen()
  })

  it('keeps a guest’s price through sign-in', async () => {
    const { session } = await backend.createUser()
    await createTestContext({ position: OSPREY_LAKE_POSITION, url: '/lake?tab=marinas' })
    await pressButton('Report fuel price')
    await enterText('Price per gallon', '4.59')

    await pressButton('Sign in to submit')
    await signIn(session.user.email)
    await screen.findByRole('button', { name: 'Submit price' })

    expect(screen.getByLabelText('Price per gallon')).toHaveDisplayValue('4.59')
  })

  it('flags a price from a marina’s pin', async () => {
    await createTestContext({ position: PELICAN_RESERVOIR_POSITION, user: await backend.createUser() })
    await screen.findByText('Pelican Reservoir')
    const map = await findMap('hazard-map')
    map.panTo(PELICAN_RESERVOIR_POSITION, 12)

    await map.pressMarker('Marina pin, Pelican Harbor')
    await pressButton(/^Regular/)
    await pressButton('Flag Regular at $4.399/gal')
    await pressButton('Flag price')

    await waitFor(async () =>
      expect(await backend.listFuelReports('Pelican Reservoir')).toMatchObject([{ flagCount: 1 }])
    )
  })

  it('lets a moderator hide a flagged price', async () => {
    const moderator = await backend.createUser({ role: 'moderator' })
    const reports = await backend.listFuelReports('Pelican Reservoir')
    await Promise.all(reports.map(report => moderator.flagFuelReport(report.id)))
    await createTestContext({ url: '/moderation', user: moderator })

    await pressButton('Hide')
    await pressButton('Hide report')
    await screen.findByText('Nothing to review')

    expect(await backend.listFuelReports('Pelican Reservoir')).toEqual([])
  })
})

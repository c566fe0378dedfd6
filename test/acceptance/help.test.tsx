import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { HERON_RESERVOIR_POSITION } from '../../dev/demoPositions'
import { pressButton, waitForEmptyLake } from './support/actions'
import { createTestContext } from './support/createTestContext'
import { startTrip } from './support/underway'

describe('help sheet', () => {
  it('shows the position, the lake and the nearest marina offline', async () => {
    const testContext = await createTestContext({ position: HERON_RESERVOIR_POSITION })
    await screen.findByText(/^No hazards reported here/)
    await waitFor(() => expect(testContext.listStoredValues().some(value => value.includes('fuelReports'))).toBe(true))
    await testContext.updateSimulation({ isOnline: false })
    await testContext.restartApp()

    await pressButton('SOS, get help')

    expect(await screen.findByText("32° 48.510' N 101° 35.202' W")).toBeOnTheScreen()
    expect(await screen.findByText('Demo lake · Texas')).toBeOnTheScreen()
    expect(await screen.findByText(/^Nearest marina/)).toBeOnTheScreen()
  })

  it('labels an old position with its age', async () => {
    const testContext = await createTestContext()
    await waitForEmptyLake()
    await testContext.updateSimulation({ hasGpsSignal: false })
    testContext.advanceClock(120_000)

    await pressButton('SOS, get help')

    expect(await screen.findByText('Your last known position · 2 minutes ago')).toBeOnTheScreen()
  })

  it('calls 911 without a position', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined)
    await createTestContext({ locationPermission: 'denied' })
    await pressButton('SOS, get help')

    await pressButton('Call 911')

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:911')
  })

  it('says when the call does not start', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'))
    await createTestContext()
    await pressButton('SOS, get help')

    await pressButton('Call 911')

    expect(await screen.findByText(/^The call didn’t start/)).toBeOnTheScreen()
  })

  it('shares the position from Underway', async () => {
    const { mocks } = await startTrip({ position: { lat: 33.05, lng: -101.3 } })
    await pressButton('SOS, get help')

    await pressButton('Share position')

    expect(mocks.shareText).toHaveBeenCalledWith(expect.stringContaining('(33.05000, -101.30000), GPS ±5 m\nLoon Pond'))
  })
})

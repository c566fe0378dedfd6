import { screen, within } from '@testing-library/react-native'
import { HERON_RESERVOIR_POSITION, OSPREY_LAKE_POSITION } from '../../dev/demoPositions'
import { pressButton } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'

const HOUR_MS = 3_600_000
const FORECAST_TIME_PATTERN = /^Forecast from \w{3} \d+, \d+:\d\d [AP]M$/

async function reportStumpOnHeron(ageDays: number): Promise<string> {
  const author = await backend.createUser()
  const observedAt = new Date(Date.now() - ageDays * 24 * HOUR_MS).toISOString()
  const { id } = await author.reportHazard({ ...HERON_RESERVOIR_POSITION, depthFt: 2, observedAt, type: 'stump' })

  return `/hazards/${id}`
}

describe('acceptance check 11: weather outage', () => {
  it('shows the cached forecast with its timestamp', async () => {
    await backend.getForecast('Loon Pond')
    await backend.setProvider('weather', { cacheAgeMinutes: 130, failureMode: 'unavailable' })

    await createTestContext({ url: '/lake?tab=conditions' })

    expect(await screen.findByText(FORECAST_TIME_PATTERN)).toBeOnTheScreen()
    expect(screen.getByText(/^2 hours ago/)).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Now: /)).toBeOnTheScreen()
  })
})

describe('conditions', () => {
  it('refers to official sources during an outage with nothing cached', async () => {
    await backend.setProvider('weather', { failureMode: 'unavailable' })

    await createTestContext({ url: '/lake' })

    expect(await screen.findByText('Forecast unavailable – check official sources')).toBeOnTheScreen()
  })

  it('opens from the weather caution on the map', async () => {
    await createTestContext({ position: HERON_RESERVOIR_POSITION })
    await pressButton(/^Thunderstorms possible from/)

    await pressButton('View')

    expect(await screen.findByLabelText(/^Now: /)).toBeOnTheScreen()
  })

  it('drops the hours that passed without a signal', async () => {
    const testContext = await createTestContext({ url: '/lake' })
    await screen.findByLabelText(/^Now: /)

    await testContext.updateSimulation({ isOnline: false })
    testContext.advanceClock(5 * HOUR_MS)
    await testContext.setAppState('active')
    await screen.findByText(FORECAST_TIME_PATTERN)

    expect(within(screen.getByTestId('hourly-forecast')).getAllByLabelText(/: /).length).toBeLessThanOrEqual(19)
  })

  it('shows the week after a purchase from the locked card', async () => {
    await createTestContext({ url: '/lake', user: await backend.createUser() })

    await pressButton(/^7-day forecast/)
    await screen.findByText('See the whole week’s weather')
    await screen.findByRole('radio', { name: /Annual/ })
    await pressButton('Continue with Annual')

    expect(await screen.findByLabelText('Today, hour by hour')).toBeOnTheScreen()
  })

  it('keeps only the basic forecast when Pro lapses offline', async () => {
    const user = await backend.createUser()
    await user.setSubscription({
      currentPeriodEnd: new Date(Date.now() - 71 * HOUR_MS).toISOString(),
      status: 'past_due'
    })
    const testContext = await createTestContext({ url: '/lake', user })
    await screen.findByLabelText('Today, hour by hour')

    await testContext.updateSimulation({ isOnline: false })
    testContext.advanceClock(2 * HOUR_MS)
    await testContext.setAppState('active')
    await screen.findByRole('button', { name: /Unlock with Pro/ })

    expect(screen.queryByText('Pressure')).not.toBeOnTheScreen()
    expect(await screen.findByLabelText(/^Now: /)).toBeOnTheScreen()
  })
})

describe('lake level', () => {
  it('labels a reading older than 48 hours', async () => {
    await createTestContext({ position: OSPREY_LAKE_POSITION })

    await pressButton(/^Level outdated/)

    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen()
  })

  it('estimates today’s depth of a hazard', async () => {
    await createTestContext({ url: await reportStumpOnHeron(8) })

    expect(await screen.findByText(/^It was 2 ft under then, so about 0\.6 ft under now/)).toBeOnTheScreen()
  })

  it('warns on Mark gone after the lake has risen', async () => {
    await createTestContext({ url: await reportStumpOnHeron(60) })

    await pressButton('Mark gone')

    expect(await screen.findByText('The hazard may be covered by water, not gone.')).toBeOnTheScreen()
  })
})

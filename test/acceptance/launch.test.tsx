import { screen } from '@testing-library/react-native'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'

describe('launch', () => {
  it('shows the safety notice on the first launch', async () => {
    await createTestContext({ isOnboarded: false })

    expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen()
  })

  it('opens the map on the lake at the user’s position', async () => {
    await createTestContext()

    expect(await screen.findByText('Loon Pond')).toBeOnTheScreen()
  })

  it('shows a pin for a hazard that another boater reported', async () => {
    const author = await backend.createUser()
    await author.reportHazard({ type: 'stump' })

    await createTestContext()

    const map = await findMap('hazard-map')
    expect(await map.findMarker(/^Stump pin/)).toBeOnTheScreen()
  })

  it('shows the stored hazards after a restart without a connection', async () => {
    const author = await backend.createUser()
    await author.reportHazard({ type: 'stump' })
    const testContext = await createTestContext()
    await screen.findByLabelText(/^Stump pin/)

    await testContext.updateSimulation({ isOnline: false })
    await testContext.restartApp()

    expect(await screen.findByLabelText(/^Stump pin/)).toBeOnTheScreen()
  })
})

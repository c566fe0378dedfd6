import { screen, waitFor } from '@testing-library/react-native'
import { pressButton } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'

async function exportHazards(): Promise<void> {
  await pressButton('Download or export')
  await pressButton(/^Export hazards/)
}

describe('GPX export', () => {
  it('passes a guest the lake’s hazards through the share sheet', async () => {
    const author = await backend.createUser()
    await author.reportHazard({ note: 'Piñon root < 2 ft & sharp' })
    const { mocks } = await createTestContext({ url: '/lake' })

    await exportHazards()

    await waitFor(() => expect(mocks.shareFile).toHaveBeenCalledTimes(1))
    expect(mocks.shareFile.mock.lastCall).toMatchObject([
      { content: expect.stringContaining('Piñon root &lt; 2 ft &amp; sharp'), name: 'loon-pond-hazards.gpx' }
    ])
  })

  it('shares no file for a lake without hazards', async () => {
    const { mocks } = await createTestContext({ url: '/lake' })

    await exportHazards()

    expect(await screen.findByText('Nothing to export')).toBeOnTheScreen()
    expect(mocks.shareFile).not.toHaveBeenCalled()
  })

  it('shares no truncated file', async () => {
    const { interceptRequests, mocks } = await createTestContext({ url: '/lake' })
    interceptRequests(/hazards\.gpx$/, async () => new Response('<gpx><wpt lat="33.05" lon="-101.3"></wpt>'))

    await exportHazards()

    expect(await screen.findByText(/^Can’t reach Covewatch/)).toBeOnTheScreen()
    expect(mocks.shareFile).not.toHaveBeenCalled()
  })
})

import { listVertices } from '@domain/curation/zoneOutline'
import type { Position } from '@domain/entities/Position'
import { getResponseData } from '@domain/services/ApiClient'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { KINGFISHER_LAKE_POSITION, LAND_POSITION } from '../../dev/demoPositions'
import { enterText, pressButton, pressRadio, pressTab, waitForTextRemoval } from './support/actions'
import { backend } from './support/backend'
import { createTestContext } from './support/createTestContext'
import { findMap } from './support/findMap'
import { runTeardownCallbacks } from './support/teardown'

async function openCuration(lakeName = 'Kingfisher Lake') {
  const user = await backend.createUser({ role: 'moderator' })
  const path = { lake_id: (await backend.getLake(lakeName)).id }
  const testContext = await createTestContext({ url: `/moderation/lakes/${path.lake_id}`, user })

  return {
    ...testContext,
    api: user.api,
    getCuration: () => getResponseData(user.api.GET('/v1/moderation/lakes/{lake_id}', { params: { path } })),
    params: { path }
  }
}

async function navigateToCuration(): Promise<void> {
  await pressTab('Profile')
  await pressButton('Moderation')
  await pressButton('Curate a lake')
  await enterText('Lake name', 'Kingfisher')
  await pressButton(/^Kingfisher Lake/)
  await screen.findByText('Curate lake')
}

async function leaveCuration(): Promise<void> {
  await pressButton('Back')
  await screen.findByText('Choose a lake to curate')
  await pressButton('Back')
  await screen.findByText('Curate a lake')
  await pressButton('Back')
}

async function submitForm(label: string): Promise<void> {
  await pressButton(label)
  await screen.findByText('Curate lake')
}

async function pressCheckbox(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('checkbox', { name }))
}

async function drawTriangle({ lat, lng }: Position) {
  await pressButton(/^Draw a zone/)
  const map = await findMap('outline-map')
  map.pressAt({ lat: lat - 0.003, lng: lng - 0.004 })
  map.pressAt({ lat: lat - 0.003, lng: lng + 0.004 })
  map.pressAt({ lat: lat + 0.003, lng })
  await map.findMarker('Corner 3')

  return map
}

describe('lake curation', () => {
  it('shows a Pro user the fish and zone of a lake that a moderator has made supported', async () => {
    await createTestContext({ user: await backend.createUser({ role: 'moderator' }) })
    await navigateToCuration()
    await screen.findByText('Not supported')
    await pressButton(/^Known fish/)
    await enterText('Search fish', 'wall')
    await pressCheckbox('Walleye')
    await enterText('Search fish', 'bluegill')
    await pressCheckbox('Bluegill')
    await submitForm('Save fish list')
    await drawTriangle(KINGFISHER_LAKE_POSITION)
    await pressButton('Next')
    await enterText('Name', 'Gravel Hump')
    await pressCheckbox('Walleye')
    await submitForm('Save zone')
    await pressButton(/^Details/)
    await pressRadio('Supported')
    await submitForm('Save details')
    // Closes the moderator's app.
    await runTeardownCallbacks()

    const user = await backend.createUser({ plan: 'pro_annual' })
    await createTestContext({ position: KINGFISHER_LAKE_POSITION, url: '/lake?tab=fishing', user })

    expect(await screen.findByText('Bluegill')).toBeOnTheScreen()
    await pressButton(/^Gravel Hump/)
    await pressButton('Show on map')
    const map = await findMap('hazard-map')
    await waitFor(() => expect(map.listPolygons()).toHaveLength(1))
  })

  it('shows a new marina on the moderator’s own Lake tab at once', async () => {
    const user = await backend.createUser({ role: 'moderator' })
    await createTestContext({ position: KINGFISHER_LAKE_POSITION, url: '/lake?tab=marinas', user })
    await screen.findByText(/^No marinas/)
    await navigateToCuration()

    await pressButton(/^Add a marina/)
    const map = await findMap('marina-map')
    map.pressAt(KINGFISHER_LAKE_POSITION)
    await pressButton('Next')
    await enterText('Name', 'Halcyon Dock')
    await submitForm('Save marina')
    await leaveCuration()
    await pressTab('Lake')

    expect(await screen.findByText('Halcyon Dock')).toBeOnTheScreen()
  })

  it('shows a gauge’s reading with its offset before saving', async () => {
    const { getCuration } = await openCuration()

    await pressButton(/^Gauge/)
    await enterText('USGS site number', 'demo 0001')
    await enterText('Offset (optional)', '-1,5')
    await pressButton('Test gauge')

    expect(await screen.findByText('398.3 ft')).toBeOnTheScreen()
    expect(await getCuration()).toMatchObject({ gauge: null })
  })

  it('shows the level of a saved gauge once the server has loaded it', async () => {
    await openCuration()

    await pressButton(/^Gauge/)
    await enterText('USGS site number', 'DEMO-0001')
    await pressButton('Test gauge')
    await submitForm('Save gauge')

    expect(await screen.findByText(/^Latest 399.8 ft/)).toBeOnTheScreen()
  })

  it('keeps a manual level through a failed save', async () => {
    const { updateSimulation } = await openCuration()
    await pressButton(/^Enter a level/)
    await enterText('Lake level', '512,3')
    await enterText('Measured by', 'Dam office')
    await enterText('When (optional)', '2.5')
    await updateSimulation({ isOnline: false })
    await pressButton('Save level')
    await screen.findByText(/^Can’t reach Covewatch/)

    await updateSimulation({ isOnline: true })
    await submitForm('Save level')

    expect(screen.getByText('Latest 512.3 ft, 2 hours ago')).toBeOnTheScreen()
  })

  it('asks before discarding input', async () => {
    await openCuration()
    await pressButton(/^Approaches and baits/)
    await enterText('Bait 1', 'Jig')

    await pressButton('Close')
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Bait 1')).toHaveDisplayValue('Jig')
  })

  it('saves the water clarity', async () => {
    const { getCuration } = await openCuration()

    await pressButton(/^Water clarity/)
    await pressRadio(/^Muddy/)
    await submitForm('Save clarity')

    expect(await getCuration()).toMatchObject({ clarity: 'muddy' })
  })

  it('keeps a detail that another moderator changed while the form was open', async () => {
    const { api, getCuration, params } = await openCuration()
    await pressButton(/^Details/)
    await pressRadio('Supported')
    await api.PATCH('/v1/moderation/lakes/{lake_id}', { body: { normalPoolFt: 512 }, params })

    await submitForm('Save details')

    expect(await getCuration()).toMatchObject({ normalPoolFt: 512, supported: true })
  })

  it('keeps the chosen sensor when a gauge is saved again', async () => {
    const { api, getCuration, interceptRequests, params, restartApp } = await openCuration('Heron Reservoir')
    const { latestLevel } = await getCuration()
    const body = { parameterCode: '62614', siteId: 'DEMO-0001', timeSeriesId: 'series-b' }
    await api.PUT('/v1/moderation/lakes/{lake_id}/gauge', { body, params })
    const testResult = { latest: latestLevel, message: null, outcome: 'ok', series: [] }
    await restartApp(`/moderation/lakes/${params.path.lake_id}`)
    interceptRequests(/gauge-tests$/, async () => new Response(JSON.stringify(testResult)))

    await pressButton(/^Gauge/)
    await pressButton('Test gauge')
    await submitForm('Save gauge')

    expect(await getCuration()).toMatchObject({ gauge: { timeSeriesId: 'series-b' } })
  })

  it('creates one zone when a save is retried after a lost response', async () => {
    const { dropNextResponse, getCuration } = await openCuration()
    await drawTriangle(KINGFISHER_LAKE_POSITION)
    await pressButton('Next')
    await enterText('Name', 'Gravel Hump')
    void dropNextResponse(/^POST .*\/zones$/)
    await pressButton('Save zone')
    await screen.findByText(/^Can’t reach Covewatch/)

    await submitForm('Save zone')

    expect((await getCuration()).zones).toHaveLength(1)
  })

  it('creates one marina when a save is retried after a lost response', async () => {
    const { dropNextResponse, getCuration } = await openCuration()
    await pressButton(/^Add a marina/)
    const map = await findMap('marina-map')
    map.pressAt(KINGFISHER_LAKE_POSITION)
    await pressButton('Next')
    await enterText('Name', 'Halcyon Dock')
    void dropNextResponse(/^POST .*\/marinas$/)
    await pressButton('Save marina')
    await screen.findByText(/^Can’t reach Covewatch/)

    await submitForm('Save marina')

    expect((await getCuration()).marinas).toHaveLength(1)
  })

  it('withdraws a depth chart', async () => {
    const { getCuration } = await openCuration('Heron Reservoir')

    await pressButton(/^Depth chart/)
    await pressButton('Withdraw')
    await pressButton('Withdraw chart')
    await screen.findByText('Chart withdrawn')

    expect(await getCuration()).toMatchObject({ depthChart: { isPublished: false } })
  })

  it('deletes a marina', async () => {
    const { getCuration } = await openCuration('Pelican Reservoir')

    await pressButton(/^Pelican Harbor/)
    await pressButton('Delete this marina')
    await submitForm('Delete marina')

    expect(await getCuration()).toMatchObject({ marinas: [] })
  })

  it('saves a moved corner of an existing zone', async () => {
    const { getCuration } = await openCuration()
    await drawTriangle(KINGFISHER_LAKE_POSITION)
    await pressButton('Next')
    await enterText('Name', 'Gravel Hump')
    await submitForm('Save zone')

    await pressButton(/^Gravel Hump/)
    await pressButton('Edit outline')
    const map = await findMap('outline-map')
    await map.pressMarker('Corner 3')
    map.pressAt(KINGFISHER_LAKE_POSITION)
    await pressButton('Next')
    await submitForm('Save zone')

    const { zones } = await getCuration()
    expect(zones.map(zone => listVertices(zone.polygon)[2])).toEqual([KINGFISHER_LAKE_POSITION])
  })

  it('explains why a zone on land is refused', async () => {
    await openCuration()
    await drawTriangle(LAND_POSITION)
    await pressButton('Next')
    await enterText('Name', 'Dry Flat')

    await pressButton('Save zone')

    expect(await screen.findByText(/^This outline misses the lake/)).toBeOnTheScreen()
  })

  it('restores a deleted corner at its dragged position on Undo', async () => {
    await openCuration()
    const map = await drawTriangle(KINGFISHER_LAKE_POSITION)
    await map.dragMarker('Corner 3', KINGFISHER_LAKE_POSITION)
    await map.pressMarker('Corner 3')
    await pressButton('Delete corner')
    await waitForTextRemoval(/^3 corners/)

    await pressButton('Undo')

    expect(map.listMarkers()[2]?.position).toEqual(KINGFISHER_LAKE_POSITION)
  })
})

import { buildOfflineLake, TILE_URL_TEMPLATE } from '@domain/__tests__/packBuilders'
import { buildContourLine, findContoursInView, listDepthLayers } from '../DepthLayer'

const NEW_CHART = { tileUrlTemplate: '/chart-2/{z}/{x}/{y}.png' }
const INPUTS = {
  chart: { tileUrlTemplate: TILE_URL_TEMPLATE },
  isServerReachable: true,
  offlineLake: buildOfflineLake(),
  zoom: 16
}

describe('listDepthLayers', () => {
  it.each([
    [['packTiles'], 'a current pack, although the server is reachable', {}],
    [['packTiles'], 'a replaced chart without a signal', { chart: NEW_CHART, isServerReachable: false }],
    [['serverTiles'], 'a replaced chart', { chart: NEW_CHART }],
    [['serverTiles'], 'no pack', { offlineLake: undefined }],
    [['serverTiles', 'packContours'], 'a zoom past the pack’s', { zoom: 16.1 }],
    [['packContours'], 'a zoom past the pack’s without a signal', { isServerReachable: false, zoom: 16.1 }],
    [[], 'a withdrawn chart', { chart: null, isServerReachable: false }],
    [['unavailable'], 'no pack and no signal', { isServerReachable: false, offlineLake: undefined }]
  ])('lists %j for %s', (expectedKinds, _name, overrides) => {
    expect(listDepthLayers({ ...INPUTS, ...overrides }).map(layer => layer.kind)).toEqual(expectedKinds)
  })
})

describe('findContoursInView', () => {
  it.each([
    ['keeps a line that crosses the view without a vertex in it', 0, 1],
    ['drops a distant line', 20, 0]
  ])('%s', (_description, lat, expectedCount) => {
    const line = buildContourLine({ coordinates: [-9, 9].map(lng => [lng, lat]), depthFt: 5 }, 'line-1')

    expect(findContoursInView([line], { east: 1, north: 1, south: -1, west: -1 })).toHaveLength(expectedCount)
  })
})

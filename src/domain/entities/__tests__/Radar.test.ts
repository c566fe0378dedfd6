import { listRadarProbeTiles } from '../Radar'

describe('listRadarProbeTiles', () => {
  it('probes one zoom 8 tile for a close view', () => {
    const bounds = { east: 0.2, north: 0.2, south: 0.1, west: 0.1 }

    expect(listRadarProbeTiles({ bounds, zoom: 14 })).toEqual([{ x: 128, y: 127, z: 8 }])
  })

  it('probes each tile that the viewport crosses', () => {
    const bounds = { east: 0.1, north: 0.1, south: -0.1, west: -0.1 }

    expect(listRadarProbeTiles({ bounds, zoom: 11 })).toHaveLength(4)
  })
})

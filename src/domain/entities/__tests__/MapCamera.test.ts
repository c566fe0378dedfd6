import { MAX_MAP_ZOOM } from '@constants/map'
import { getCameraForBounds } from '../MapCamera'

const size = { height: 256, width: 256 }

describe('getCameraForBounds', () => {
  it('fits the width of wide bounds', () => {
    expect(getCameraForBounds({ east: 360 / 1024, north: 0.01, south: -0.01, west: 0 }, size).zoom).toBeCloseTo(10)
  })

  it('allows for the Mercator stretch of tall bounds', () => {
    const bounds = { east: 0.01, north: 60 + 180 / 1024, south: 60 - 180 / 1024, west: 0 }

    expect(getCameraForBounds(bounds, size).zoom).toBeCloseTo(9)
  })

  it('uses the highest zoom for a single point', () => {
    expect(getCameraForBounds({ east: 1, north: 1, south: 1, west: 1 }, size).zoom).toBe(MAX_MAP_ZOOM)
  })
})

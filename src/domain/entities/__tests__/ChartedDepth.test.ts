import { buildLake, NOW } from '@domain/__tests__/builders'
import { addHours, buildReading } from '@domain/__tests__/conditionBuilders'
import range from 'lodash/range'
import { findChartedLakes, getLevelOffsetFt } from '../ChartedDepth'

describe('getLevelOffsetFt', () => {
  it('is the current level less the reference level', () => {
    expect(getLevelOffsetFt(403, buildReading({ levelFt: 399.8 }), NOW)).toBe(-3.2)
  })

  it.each([
    [410, 10],
    [410.1, null],
    [357, -43]
  ])('adds at most 10 ft and subtracts any amount: a level of %p ft gives %p', (levelFt, expectedOffsetFt) => {
    expect(getLevelOffsetFt(400, buildReading({ levelFt }), NOW)).toBe(expectedOffsetFt)
  })

  it('is null for a stale reading', () => {
    expect(getLevelOffsetFt(403, buildReading(), addHours(49))).toBeNull()
  })

  it('is null without a reference level', () => {
    expect(getLevelOffsetFt(null, buildReading(), NOW)).toBeNull()
  })
})

describe('findChartedLakes', () => {
  const viewport = { bounds: buildLake().bounds, zoom: 12 }
  const lakes = range(8).map(index => buildLake({ areaAcres: index, bathymetryTileUrl: '/tiles', id: `lake-${index}` }))

  it('omits a lake without a chart', () => {
    expect(findChartedLakes([buildLake({ bathymetryTileUrl: null })], viewport, null)).toEqual([])
  })

  it('keeps the chosen lake and the five largest', () => {
    expect(findChartedLakes(lakes, viewport, 'lake-0').map(lake => lake.areaAcres)).toEqual([0, 7, 6, 5, 4, 3])
  })

  it('finds none at a regional zoom', () => {
    expect(findChartedLakes(lakes, { ...viewport, zoom: 8 }, null)).toEqual([])
  })
})

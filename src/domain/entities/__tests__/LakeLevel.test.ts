import { NOW } from '@domain/__tests__/builders'
import { addHours, buildReading } from '@domain/__tests__/conditionBuilders'
import { canRiseHideHazard, getLevelChange } from '../LakeLevel'

const HAZARD = { depthFt: 2, levelFtAtDepth: 401.2, levelFtAtReport: 401.2 }

describe('getLevelChange', () => {
  it('makes a hazard shallower when the lake falls', () => {
    expect(getLevelChange(HAZARD, buildReading({ levelFt: 399.8 }), NOW)).toMatchObject({
      changeFt: -1.4,
      estimatedDepthFt: 0.6
    })
  })

  it.each([
    [48, 0.6],
    [48.01, null]
  ])('with a reading %d hours old estimates %s', (ageHours, expected) => {
    expect(getLevelChange(HAZARD, buildReading(), addHours(ageHours))?.estimatedDepthFt).toBe(expected)
  })

  it('estimates an edited depth from the level at the time of the edit', () => {
    const hazard = { depthFt: 5, levelFtAtDepth: 404, levelFtAtReport: 400 }

    expect(getLevelChange(hazard, buildReading({ levelFt: 404 }), NOW)?.estimatedDepthFt).toBe(5)
  })

  it('has no estimate without a reported depth', () => {
    expect(getLevelChange({ ...HAZARD, depthFt: null }, buildReading(), NOW)?.estimatedDepthFt).toBeNull()
  })

  it('is null without the level at the time of the report', () => {
    expect(getLevelChange({ depthFt: 2 }, buildReading(), NOW)).toBeNull()
  })
})

describe('canRiseHideHazard', () => {
  it.each([
    [0.99, false],
    [1, true],
    [-2, false]
  ])('for a change of %d ft is %s', (changeFt, expected) => {
    expect(canRiseHideHazard({ changeFt, estimatedDepthFt: null, isStale: false, reading: buildReading() })).toBe(
      expected
    )
  })
})

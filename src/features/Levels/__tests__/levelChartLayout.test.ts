import { NOW } from '@domain/__tests__/builders'
import { buildLocalTime } from '@domain/__tests__/conditionBuilders'
import type { LevelPoint } from '@domain/entities/LakeLevel'
import { buildLevelChartLayout, findNearestPointIndex } from '../levelChartLayout'

// Without its insets the plot is 300 wide, which is 10 for each day.
const CHART = { height: 100, normalPoolFt: 403, now: NOW, width: 312 }

function buildPoints(agesDays: number[]): LevelPoint[] {
  return agesDays.map(ageDays => ({ levelFt: 400, readAt: buildLocalTime(-24 * ageDays) }))
}

describe('buildLevelChartLayout', () => {
  it('ends the line of a stalled gauge before the end of the axis', () => {
    expect(buildLevelChartLayout({ ...CHART, points: buildPoints([15]) }).linePoints).toMatchObject([{ x: 156 }])
  })

  it('leaves a gap only between readings that are over 48 hours apart', () => {
    const { chartPoints, linePoints } = buildLevelChartLayout({ ...CHART, points: buildPoints([5, 2, 0]) })

    expect(linePoints).toEqual([chartPoints[0], null, chartPoints[1], chartPoints[2]])
  })
})

describe('findNearestPointIndex', () => {
  it('chooses by time among unevenly spaced readings', () => {
    expect(findNearestPointIndex(buildPoints([25, 2, 1, 0]), 0.5, NOW)).toBe(0)
  })
})

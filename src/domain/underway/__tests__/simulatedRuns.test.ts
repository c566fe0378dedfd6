import times from 'lodash/times'
import { simulateRun } from './simulateRun'

const RUN_COUNT = 60
const FIRST_SEED = 902_117_443
const SEED_STEP = 104_729

describe.each([5, 15, 30, 50, 70])('simulated runs at %d mph', speedMph => {
  const results = times(RUN_COUNT, runIndex =>
    simulateRun(speedMph, FIRST_SEED + (speedMph * RUN_COUNT + runIndex) * SEED_STEP)
  )

  it('announces every hazard within 15 m of the track at least 10 s ahead', () => {
    const leadTimesSeconds = results.flatMap(result => result.leadTimesSeconds)

    expect(leadTimesSeconds.length).toBeGreaterThan(10)
    expect(Math.min(...leadTimesSeconds)).toBeGreaterThanOrEqual(10)
  })

  it('gives under 5% of its warnings for hazards passed more than 100 m away', () => {
    const passDistancesMeters = results.flatMap(result => result.passDistancesMeters)
    const distantCount = passDistancesMeters.filter(distanceMeters => distanceMeters > 100).length

    expect(distantCount / passDistancesMeters.length).toBeLessThan(0.05)
  })
})

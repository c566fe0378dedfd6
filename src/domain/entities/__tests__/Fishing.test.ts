import { NOW } from '@domain/__tests__/builders'
import { addHours, buildLocalTime } from '@domain/__tests__/conditionBuilders'
import { buildFishingOutlook, buildFishingWindow } from '@domain/__tests__/fishingBuilders'
import { getRemainingFishingOutlook, listChartHours } from '../Fishing'

describe('getRemainingFishingOutlook', () => {
  it('starts at the hour that contains now', () => {
    const outlook = getRemainingFishingOutlook(buildFishingOutlook(), addHours(5.5), true)

    expect(outlook?.hours[0].start).toEqual(buildLocalTime(5))
  })

  it('is null once the last hour has ended', () => {
    expect(getRemainingFishingOutlook(buildFishingOutlook(), addHours(65), true)).toBeNull()
  })

  it('drops a window that has ended', () => {
    const outlook = buildFishingOutlook({ windows: [buildFishingWindow(0, 2)] })

    expect(getRemainingFishingOutlook(outlook, addHours(4), true)?.windows).toEqual([])
  })

  it('keeps a window in progress', () => {
    const outlook = buildFishingOutlook({ windows: [buildFishingWindow(3, 6)] })

    expect(getRemainingFishingOutlook(outlook, addHours(4), true)?.windows).toEqual([buildFishingWindow(3, 6)])
  })

  it('limits a cached Pro outlook to 24 hours after a lapse', () => {
    expect(getRemainingFishingOutlook(buildFishingOutlook(), NOW, false)?.hours).toHaveLength(24)
  })

  it('drops a cached window beyond 24 hours after a lapse', () => {
    const outlook = buildFishingOutlook({ windows: [buildFishingWindow(24, 26)] })

    expect(getRemainingFishingOutlook(outlook, NOW, false)?.windows).toEqual([])
  })
})

describe('listChartHours', () => {
  const { hours } = buildFishingOutlook()

  it('runs past midnight for the current date', () => {
    expect(listChartHours(hours, '2027-06-01')).toEqual(hours.slice(0, 24))
  })

  it('runs from midnight to midnight at the lake for a later date', () => {
    expect(listChartHours(hours, '2027-06-02')).toEqual(hours.slice(17, 41))
  })
})

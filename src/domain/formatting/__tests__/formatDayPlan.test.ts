import { NOW } from '@domain/__tests__/builders'
import { buildCaution } from '@domain/__tests__/conditionBuilders'
import { buildBestWindow, buildComparison, buildDayPlan, buildTimeRange } from '@domain/__tests__/fishingBuilders'
import { formatBestWindow, formatPlanShareText } from '../formatDayPlan'

describe('formatBestWindow', () => {
  it.each([
    { bestWindow: buildBestWindow(), headline: '9 AM – 3 PM' },
    { bestWindow: buildBestWindow(buildTimeRange(17, 41)), headline: 'All day' },
    { bestWindow: buildBestWindow(buildTimeRange(-1, 8)), headline: 'Now – 3 PM' },
    { bestWindow: buildBestWindow(buildTimeRange(-3, 0)), headline: 'Already over' },
    { bestWindow: null, headline: 'None this day' }
  ])('has the headline "$headline"', ({ bestWindow, headline }) => {
    expect(formatBestWindow(bestWindow, NOW).headline).toBe(headline)
  })

  it.each([
    { daylight: buildTimeRange(2, 8), detail: 'All of it in daylight' },
    { daylight: buildTimeRange(2.5, 8), detail: 'In daylight: 9:30 AM – 3 PM' },
    { daylight: null, detail: 'All of it after dark' }
  ])('names the daylight part as "$detail"', ({ daylight, detail }) => {
    expect(formatBestWindow(buildBestWindow({ daylight }), NOW).detail).toBe(detail)
  })
})

describe('formatPlanShareText', () => {
  it('puts the caution ahead of the latest window', () => {
    const comparison = buildComparison({
      cautions: [buildCaution('thunder', 5, 7)],
      currentBestWindow: buildBestWindow(buildTimeRange(2, 5))
    })

    expect(formatPlanShareText(buildDayPlan({ comparison, notes: 'North ramp' }), NOW).split('\n')).toEqual([
      'Test Lake, Tuesday, Jun 1',
      'Caution: Thunderstorms possible from 12 PM',
      'Best window: 9 AM – 12 PM',
      'Forecast from Jun 1, 7:00 AM',
      'Notes: North ramp',
      expect.stringContaining('Check official sources')
    ])
  })

  it('labels the saved window when there is no forecast to compare', () => {
    expect(formatPlanShareText(buildDayPlan({ comparison: null }), NOW)).toContain(
      'Best window when saved: 9 AM – 3 PM'
    )
  })
})

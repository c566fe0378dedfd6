import { NOW } from '@domain/__tests__/builders'
import { addHours, buildCaution, buildLocalTime } from '@domain/__tests__/conditionBuilders'
import { buildDayOutlook, buildDayPlan } from '@domain/__tests__/fishingBuilders'
import {
  getRemainingComparison,
  getRemainingDayOutlook,
  listSelectableDates,
  planFormSchema,
  sortPlans
} from '../DayPlan'

it.each([
  { expectedDate: '2027-06-01', hoursFromNow: 16.9 },
  { expectedDate: '2027-06-02', hoursFromNow: 17 }
])('offers $expectedDate first, $hoursFromNow hours after 7 AM at the lake', ({ expectedDate, hoursFromNow }) => {
  expect(listSelectableDates(buildDayOutlook(), addHours(hoursFromNow))[0]).toBe(expectedDate)
})

describe('getRemainingDayOutlook', () => {
  it('drops the hours that have ended', () => {
    expect(getRemainingDayOutlook(buildDayOutlook(), addHours(3))?.hours[0]?.start).toEqual(buildLocalTime(3))
  })

  it('is null once the day has ended', () => {
    expect(getRemainingDayOutlook(buildDayOutlook(), addHours(17))).toBeNull()
  })

  it('keeps a caution that is more than 12 hours ahead', () => {
    const cautions = [buildCaution('thunder', 15, 16)]

    expect(getRemainingDayOutlook(buildDayOutlook({ cautions }), NOW)?.cautions).toEqual(cautions)
  })
})

it('drops the comparison of a cached plan when its day ends', () => {
  expect(getRemainingComparison(buildDayPlan(), addHours(17))).toBeNull()
})

it('sorts upcoming plans earliest first, ahead of past plans', () => {
  const plans = [
    buildDayPlan({ date: '2027-06-02', dayEnd: buildLocalTime(41) }),
    buildDayPlan({ date: '2027-05-30', dayEnd: buildLocalTime(-31) }),
    buildDayPlan({ date: '2027-05-31', dayEnd: buildLocalTime(-7) }),
    buildDayPlan({ date: '2027-06-01' })
  ]

  expect(sortPlans(plans, NOW).map(plan => plan.date)).toEqual(['2027-06-01', '2027-06-02', '2027-05-31', '2027-05-30'])
})

it.each([
  { codePointCount: 1000, isValid: true },
  { codePointCount: 1001, isValid: false }
])('gives isValid $isValid for notes of $codePointCount code points', ({ codePointCount, isValid }) => {
  expect(planFormSchema.safeParse({ notes: '🎣'.repeat(codePointCount) }).success).toBe(isValid)
})

import { buildLocalTime } from '@domain/__tests__/conditionBuilders'
import { formatHour } from '@domain/formatting/formatLocalTime'
import range from 'lodash/range'
import { getHourlyPoints, getRunBounds, listAxisLabels } from '../hourlyGeometry'

const FRAME = { domain: { max: 10, min: 0 }, height: 40, width: 100 }
const FULL_DAY_HOUR_STARTS = range(17, 41).map(buildLocalTime)

describe('getHourlyPoints', () => {
  it('tells an unknown value from zero', () => {
    expect(getHourlyPoints([0, null], FRAME)).toEqual([{ x: 25, y: 40 }, null])
  })
})

describe('getRunBounds', () => {
  it('ends before the hour at endIndex', () => {
    expect(getRunBounds({ endIndex: 9, startIndex: 6 }, 24, 240)).toEqual({ left: 60, width: 30 })
  })
})

describe('listAxisLabels', () => {
  it('replaces the label next to the selected hour', () => {
    const labels = listAxisLabels(FULL_DAY_HOUR_STARTS, 7, 326)

    expect(labels.map(({ start }) => formatHour(start))).toEqual(['12 AM', '7 AM', '12 PM', '6 PM'])
  })
})

import type { ChartedDepth } from '@domain/entities/ChartedDepth'
import { formatChartedDepth } from '../formatChartedDepth'

const DEPTH: ChartedDepth = { coverage: 'surveyed', maxDepthFt: 10, minDepthFt: 5, referenceLevelFt: 403 }

it.each([
  { figure: '5–10 ft', offsetFt: null, suffix: 'charted' },
  { figure: '5–10 ft', offsetFt: 0, suffix: 'today' },
  { figure: '1–7 ft', offsetFt: -3.2, suffix: 'today' },
  { figure: '6–12 ft', offsetFt: 1.9, suffix: 'today' },
  { figure: '0–4 ft', offsetFt: -6, suffix: 'today, may be dry' },
  { figure: 'Likely dry', offsetFt: -10, suffix: 'today' }
])('gives "$figure $suffix" for a level offset of $offsetFt ft', ({ offsetFt, ...expectedText }) => {
  expect(formatChartedDepth(DEPTH, offsetFt)).toMatchObject(expectedText)
})

it('keeps the charted range beside the adjusted one', () => {
  expect(formatChartedDepth(DEPTH, -3.2).detail).toBe('Charted 5–10 ft · lake 3.2 ft lower')
})

it('gives no depth for unsurveyed water', () => {
  expect(formatChartedDepth({ ...DEPTH, coverage: 'unsurveyed', maxDepthFt: null, minDepthFt: null }, 2).figure).toBe(
    'Not surveyed'
  )
})

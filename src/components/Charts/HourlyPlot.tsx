import type { ColorName } from '@constants/theme'
import type { ReactNode } from 'react'
import { Svg } from 'react-native-svg'
import { createScale, type ChartPoint, type Domain } from './chartGeometry'
import { ChartBar, ChartDot, ChartLine, ChartRule, PLOT_INSET } from './ChartMarks'

const BAR_WIDTH_RATIO = 0.78
const MAX_BAR_WIDTH = 28

export type HourlySeries = {
  /** Overrides `color` for each bar. */
  barColors?: ColorName[]
  color: ColorName
  mark: 'line' | 'dashedLine' | 'area' | 'bars'
  /** One per hour. Null is unknown and leaves a gap. */
  values: (number | null)[]
}

type PlotFrame = { domain: Domain; height: number; width: number }

type HourlyPlotProps = PlotFrame & { hourCount: number; selectedIndex: number; series: HourlySeries[] }

export function HourlyPlot({ domain, height, hourCount, selectedIndex, series, width }: HourlyPlotProps): ReactNode {
  const frame = { domain, height, width }
  const cursorX = getHourCenterX(selectedIndex, hourCount, width)

  return (
    <Svg height={height} width={width}>
      <ChartRule color="border" from={{ x: 0, y: height - 0.5 }} to={{ x: width, y: height - 0.5 }} />
      <ChartRule color="textMuted" from={{ x: cursorX, y: 0 }} to={{ x: cursorX, y: height }} />
      {series.map((item, index) =>
        item.mark === 'bars' ? (
          <BarSeries frame={frame} key={index} series={item} />
        ) : (
          <LineSeries frame={frame} key={index} selectedIndex={selectedIndex} series={item} />
        )
      )}
    </Svg>
  )
}

export function getHourCenterX(index: number, hourCount: number, width: number): number {
  return ((index + 0.5) * width) / hourCount
}

export function getHourlyPoints(
  values: (number | null)[],
  { domain, height, width }: PlotFrame
): (ChartPoint | null)[] {
  // A scale that starts at zero starts on the baseline.
  const getY = createScale(domain, domain.min === 0 ? height : height - PLOT_INSET, PLOT_INSET)

  return values.map((value, index) =>
    value === null ? null : { x: getHourCenterX(index, values.length, width), y: getY(value) }
  )
}

type BarSeriesProps = { frame: PlotFrame; series: HourlySeries }

function BarSeries({ frame, series: { barColors, color, values } }: BarSeriesProps): ReactNode {
  const barWidth = Math.min((BAR_WIDTH_RATIO * frame.width) / values.length, MAX_BAR_WIDTH)

  return getHourlyPoints(values, frame).map(
    (top, index) =>
      top && (
        <ChartBar baselineY={frame.height} color={barColors?.[index] ?? color} key={index} top={top} width={barWidth} />
      )
  )
}

type LineSeriesProps = BarSeriesProps & { selectedIndex: number }

function LineSeries({ frame, selectedIndex, series: { color, mark, values } }: LineSeriesProps): ReactNode {
  const points = getHourlyPoints(values, frame)
  const selectedPoint = points[selectedIndex]

  return (
    <>
      <ChartLine
        baselineY={mark === 'area' ? frame.height : undefined}
        color={color}
        isDashed={mark === 'dashedLine'}
        points={points}
      />
      {selectedPoint && <ChartDot center={selectedPoint} color={color} />}
    </>
  )
}

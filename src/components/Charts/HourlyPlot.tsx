import type { ColorName } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { IndexRun } from '@utils/findIndexRuns'
import type { ReactNode } from 'react'
import { Rect, Svg } from 'react-native-svg'
import { ChartBar, ChartDot, ChartLine, ChartRule } from './ChartMarks'
import { getHourCenterX, getHourlyPoints, getRunBounds, type PlotFrame } from './hourlyGeometry'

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

/** Shades its hours behind the series. */
export type HourlyChartBand = IndexRun & { color: ColorName }

type HourlyPlotProps = PlotFrame & {
  bands: HourlyChartBand[]
  hourCount: number
  selectedIndex: number
  series: HourlySeries[]
}

export function HourlyPlot({
  bands,
  domain,
  height,
  hourCount,
  selectedIndex,
  series,
  width
}: HourlyPlotProps): ReactNode {
  const { colors } = useTheme()
  const frame = { domain, height, width }
  const cursorX = getHourCenterX(selectedIndex, hourCount, width)

  return (
    <Svg height={height} width={width}>
      {bands.map(band => {
        const bounds = getRunBounds(band, hourCount, width)

        return (
          <Rect fill={colors[band.color]} height={height} key={band.startIndex} width={bounds.width} x={bounds.left} />
        )
      })}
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

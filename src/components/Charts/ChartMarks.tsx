import type { ColorName } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { Circle, Line, Path, Rect } from 'react-native-svg'
import { buildAreaPath, buildLinePath, type ChartPoint } from './chartGeometry'

const DASH_PATTERN = [3, 5]
const MIN_BAR_HEIGHT = 2

type ChartLineProps = {
  /** Fills the area between the line and this y coordinate. */
  baselineY?: number
  color: ColorName
  isDashed?: boolean
  points: (ChartPoint | null)[]
}

export function ChartLine({ baselineY, color, isDashed, points }: ChartLineProps): ReactNode {
  const { colors } = useTheme()

  return (
    <>
      {baselineY !== undefined && <Path d={buildAreaPath(points, baselineY)} fill={colors[color]} fillOpacity={0.14} />}
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors[color]}
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        strokeLinecap="round"
        strokeWidth={isDashed ? 1.75 : 2.5}
      />
    </>
  )
}

type ChartBarProps = { baselineY: number; color: ColorName; top: ChartPoint; width: number }

/** A value of zero keeps a sliver, which tells it from an unknown value. */
export function ChartBar({ baselineY, color, top, width }: ChartBarProps): ReactNode {
  const { colors } = useTheme()
  const height = Math.max(baselineY - top.y, MIN_BAR_HEIGHT)

  return <Rect fill={colors[color]} height={height} rx={2} width={width} x={top.x - width / 2} y={baselineY - height} />
}

type ChartRuleProps = { color: ColorName; from: ChartPoint; isDashed?: boolean; to: ChartPoint }

export function ChartRule({ color, from, isDashed, to }: ChartRuleProps): ReactNode {
  const { colors } = useTheme()

  return (
    <Line
      stroke={colors[color]}
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      x1={from.x}
      x2={to.x}
      y1={from.y}
      y2={to.y}
    />
  )
}

type ChartDotProps = { center: ChartPoint; color: ColorName }

export function ChartDot({ center, color }: ChartDotProps): ReactNode {
  const { colors } = useTheme()

  return <Circle cx={center.x} cy={center.y} fill={colors[color]} r={4.5} stroke={colors.surface} strokeWidth={1.5} />
}

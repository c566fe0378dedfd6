import { createScale, getFittedDomain } from '@components/Charts/chartGeometry'
import { ChartLabel } from '@components/Charts/ChartLabel'
import { ChartDot, ChartLine, ChartRule, PLOT_INSET } from '@components/Charts/ChartMarks'
import { LEVEL_HISTORY_MS, type LevelPoint } from '@domain/entities/LakeLevel'
import { getTimestampMs } from '@domain/entities/LocalTime'
import { useLayoutSize } from '@hooks/useLayoutSize'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Svg } from 'react-native-svg'

const MIN_LEVEL_SPAN_FT = 2
const POOL_LABEL_HEIGHT = 18
const MAX_CONNECTED_INTERVAL_MS = 48 * 3_600_000

type LevelChartProps = {
  height: number
  isFilled?: boolean
  normalPoolFt: number | null
  now: Date
  points: LevelPoint[]
  selectedIndex: number
}

/** The time axis ends at `now`, so the line of a stalled gauge stops short, and an outage leaves a gap. */
export function LevelChart({ height, isFilled, normalPoolFt, now, points, selectedIndex }: LevelChartProps): ReactNode {
  const { onLayout, width } = useLayoutSize()
  const domain = getFittedDomain([normalPoolFt, ...points.map(point => point.levelFt)], MIN_LEVEL_SPAN_FT)
  // The label takes the side of the normal pool's line that the latest level leaves free.
  const isLabelAbove = normalPoolFt === null || (points.at(-1)?.levelFt ?? 0) <= normalPoolFt
  const getX = createScale(
    { max: now.getTime(), min: now.getTime() - LEVEL_HISTORY_MS },
    PLOT_INSET,
    width - PLOT_INSET
  )
  const getY = isLabelAbove
    ? createScale(domain, height - PLOT_INSET, POOL_LABEL_HEIGHT)
    : createScale(domain, height - POOL_LABEL_HEIGHT, PLOT_INSET)
  const getChartPoint = (point: LevelPoint) => ({ x: getX(getTimestampMs(point.readAt)), y: getY(point.levelFt) })
  const linePoints = points.flatMap((point, index) =>
    isAfterGap(point, points[index - 1]) ? [null, getChartPoint(point)] : [getChartPoint(point)]
  )
  const poolY = normalPoolFt === null ? null : getY(normalPoolFt)
  const selectedPoint = points[selectedIndex]

  return (
    <View onLayout={onLayout}>
      <Svg height={height} width={width}>
        {poolY !== null && (
          <ChartRule color="textMuted" from={{ x: 0, y: poolY }} isDashed to={{ x: width, y: poolY }} />
        )}
        <ChartLine baselineY={isFilled ? height : undefined} color="primary" points={linePoints} />
        {selectedPoint && <ChartDot center={getChartPoint(selectedPoint)} color="text" />}
      </Svg>
      {poolY !== null && (
        <ChartLabel
          maxFontSizeMultiplier={1}
          style={[styles.poolLabel, { top: isLabelAbove ? poolY - POOL_LABEL_HEIGHT : poolY + 2 }]}
        >
          Normal pool
        </ChartLabel>
      )}
    </View>
  )
}

function isAfterGap(point: LevelPoint, previous: LevelPoint | undefined): boolean {
  return (
    previous !== undefined && getTimestampMs(point.readAt) - getTimestampMs(previous.readAt) > MAX_CONNECTED_INTERVAL_MS
  )
}

const styles = StyleSheet.create({
  poolLabel: { position: 'absolute', right: 0 }
})

import { ChartLabel } from '@components/Charts/ChartLabel'
import { ChartDot, ChartLine, ChartRule } from '@components/Charts/ChartMarks'
import { useLayoutSize } from '@hooks/useLayoutSize'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Svg } from 'react-native-svg'
import { buildLevelChartLayout, type LevelChartInput } from './levelChartLayout'

type LevelChartProps = Omit<LevelChartInput, 'width'> & { isFilled?: boolean; selectedIndex: number }

export function LevelChart({ height, isFilled, normalPoolFt, now, points, selectedIndex }: LevelChartProps): ReactNode {
  const { onLayout, width } = useLayoutSize()
  const { chartPoints, linePoints, normalPool } = buildLevelChartLayout({ height, normalPoolFt, now, points, width })
  const selectedPoint = chartPoints[selectedIndex]

  return (
    <View onLayout={onLayout}>
      <Svg height={height} width={width}>
        {normalPool && (
          <ChartRule color="textMuted" from={{ x: 0, y: normalPool.y }} isDashed to={{ x: width, y: normalPool.y }} />
        )}
        <ChartLine baselineY={isFilled ? height : undefined} color="primary" points={linePoints} />
        {selectedPoint && <ChartDot center={selectedPoint} color="text" />}
      </Svg>
      {normalPool && (
        <ChartLabel maxFontSizeMultiplier={1} style={[styles.poolLabel, { top: normalPool.labelTop }]}>
          Normal pool
        </ChartLabel>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  poolLabel: { position: 'absolute', right: 0 }
})
